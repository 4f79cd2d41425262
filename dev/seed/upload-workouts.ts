import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, writeBatch } from 'firebase/firestore';

import { addSchemaVersion, addUpdatedAt } from '@/api/documents';
import { getWorkout } from '@/crud/workout';
import type { AccountSession } from '@/session';
import { trackFormat } from '@/storage/formats';
import { createWorkoutOperation } from '@/sync';

import type { EmulatorSettings } from '../emulator-settings';

/** The emulator does not apply the rules to requests with this token. */
const ADMIN_TOKEN = 'owner';

/**
 * Writes the workouts that are waiting in the outbox of `session`, in one batch. The outbox's own
 * transactions would take the emulator about a minute.
 */
export async function uploadWorkouts(
    session: AccountSession,
    { options, emulators }: EmulatorSettings,
): Promise<void> {
    const app = initializeApp(options, `seed-${session.userId}`);
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort, {
        mockUserToken: ADMIN_TOKEN,
    });

    const batch = writeBatch(firestore);
    for (const { workout, splitsByUnit } of session.outbox.listPayloads(createWorkoutOperation)) {
        const workoutRef = doc(firestore, 'workouts', workout.id);
        const editedWorkout = getWorkout(session, workout.id) ?? workout;
        const encodedTrack = session.storage.readValue(trackFormat, workout.id);

        batch.set(workoutRef, addSchemaVersion(addUpdatedAt(editedWorkout)));
        batch.set(doc(workoutRef, 'tracks', 'raw'), addSchemaVersion({ encodedTrack }));
        for (const [unit, splits] of Object.entries(splitsByUnit)) {
            batch.set(doc(workoutRef, 'splits', unit), addSchemaVersion({ splits }));
        }
    }
    await batch.commit().finally(() => deleteApp(app));
}
