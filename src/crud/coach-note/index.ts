import { watchCoachNote } from '@/api';
import type { CoachNote } from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';
import { coachNoteRefusalFormat } from '@/storage/coach-note-refusals';
import { coachNoteFormat } from '@/storage/formats';
import { storeCoachNote } from '@/storage/workouts';
import { requestCoachNoteOperation } from '@/sync';
import { RestartingListener } from '@/sync/restarting-listener';

import type { AccountContext } from '../account-context';

export function getCoachNote({ storage }: AccountContext, workoutId: string): CoachNote | null {
    return storage.tryReadValue(coachNoteFormat, workoutId);
}

export function isCoachNoteQueued({ outbox }: AccountContext, workoutId: string): boolean {
    return outbox
        .listPayloads(requestCoachNoteOperation)
        .some((request) => request.workoutId === workoutId);
}

/** True from the server's refusal of a request until the next `requestCoachNote`. */
export function isCoachNoteRefused({ storage }: AccountContext, workoutId: string): boolean {
    return storage.hasValue(coachNoteRefusalFormat, workoutId);
}

/** Requests the first attempt, or the next one after a failure. */
export function requestCoachNote(account: AccountContext, workoutId: string): void {
    const attemptNumber = (getCoachNote(account, workoutId)?.attemptCount ?? 0) + 1;
    account.outbox.enqueueEntry(requestCoachNoteOperation, { workoutId, attemptNumber });
    account.storage.removeValue(coachNoteRefusalFormat, workoutId);
}

/** Copies the server's note to this device. `onMissing` runs if the server has none. */
export function syncCoachNote(
    { api, storage }: AccountContext,
    workoutId: string,
    onMissing: () => void,
): Unsubscribe {
    const listener = new RestartingListener(({ onError }) =>
        watchCoachNote(api, workoutId, {
            onValue: (note) => storeCoachNote(storage, note),
            onMissing,
            onError,
        }),
    );
    listener.startListening();
    return () => listener.stopListening();
}
