import { doc } from 'firebase/firestore';

import { type CoachNote, coachNoteSchema } from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { type DocumentObserver, watchDocument } from './watch-document';

export function watchCoachNote(
    api: AccountApi,
    workoutId: string,
    observer: DocumentObserver<CoachNote>,
): Unsubscribe {
    const reference = doc(api.firestore, 'users', api.userId, 'coachNotes', workoutId);
    return watchDocument(reference, coachNoteSchema, observer);
}
