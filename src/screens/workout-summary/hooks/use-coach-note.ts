import { useEffect, useState } from 'react';

import {
    getCoachNote,
    isCoachNoteQueued,
    isCoachNoteRefused,
    requestCoachNote,
    syncCoachNote,
} from '@/crud/coach-note';
import { MAX_COACH_NOTE_ATTEMPT_COUNT } from '@/domain/schema';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-query';
import { useIsOnline } from '@/hooks/use-runtime';
import { useSession, useSyncState } from '@/hooks/use-session';
import { useEntitlementStatus } from '@/hooks/use-subscription';
import { coachNoteRefusalFormat } from '@/storage/coach-note-refusals';
import { coachNoteFormat } from '@/storage/formats';

export type CoachNoteState =
    'ready' | 'pending' | 'offline' | 'failed' | 'refused' | 'exhausted' | 'unrequested' | 'locked';

interface CoachNoteView {
    state: CoachNoteState;
    text: string;
    requestNote(): void;
}

export function useCoachNote(workoutId: string): CoachNoteView {
    const session = useSession();
    const isOnline = useIsOnline();
    const isSubscriber = useEntitlementStatus() === 'active';
    const isQueued = useSyncState(() => isCoachNoteQueued(session, workoutId));
    const [isMissingOnServer, setIsMissingOnServer] = useState(false);
    const note = useLocalQuery({
        queryKey: ['coachNote', workoutId],
        formats: [coachNoteFormat],
        readData: () => getCoachNote(session, workoutId),
    });
    const isRefused = useLocalQuery({
        queryKey: ['coachNoteRefusal', workoutId],
        formats: [coachNoteRefusalFormat],
        readData: () => isCoachNoteRefused(session, workoutId),
    });
    const { mutate: requestNote } = useLocalMutation(() => requestCoachNote(session, workoutId));
    const isReady = note?.status === 'ready';

    useEffect(() => {
        if (isReady || !isOnline) return;
        return syncCoachNote(session, workoutId, () => setIsMissingOnServer(true));
    }, [session, workoutId, isReady, isOnline]);

    function getState(): CoachNoteState {
        if (isReady) return 'ready';
        if (isQueued || note?.status === 'pending') return isOnline ? 'pending' : 'offline';
        if (!note && !isMissingOnServer && isOnline) return 'pending';
        if (note && note.attemptCount >= MAX_COACH_NOTE_ATTEMPT_COUNT) return 'exhausted';
        if (!isSubscriber) return 'locked';
        if (isRefused) return 'refused';
        return note ? 'failed' : 'unrequested';
    }

    return { state: getState(), text: note?.text ?? '', requestNote };
}
