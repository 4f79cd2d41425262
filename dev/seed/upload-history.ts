import { deleteApp, initializeApp } from 'firebase/app';
import {
    connectFirestoreEmulator,
    doc,
    type DocumentData,
    getFirestore,
    writeBatch,
} from 'firebase/firestore';

import { addSchemaVersion, addUpdatedAt } from '@/api/documents';
import { getWorkout } from '@/crud/workout';
import type { AccountSession } from '@/session';
import { trackFormat } from '@/storage/formats';
import { createWorkoutOperation } from '@/sync';

import type { EmulatorSettings } from '../emulator-settings';
import type { PlanHistory } from './plan-history';

/** The emulator does not apply the rules to requests with this token. */
const ADMIN_TOKEN = 'owner';

type SeedDocument = [path: string, fields: DocumentData];

function listWorkoutDocuments(session: AccountSession): SeedDocument[] {
    const documents: SeedDocument[] = [];
    for (const { workout, splitsByUnit } of session.outbox.listPayloads(createWorkoutOperation)) {
        const path = `workouts/${workout.id}`;
        const editedWorkout = getWorkout(session, workout.id) ?? workout;
        const encodedTrack = session.storage.readValue(trackFormat, workout.id);

        documents.push([path, addUpdatedAt(editedWorkout)]);
        documents.push([`${path}/tracks/raw`, { encodedTrack }]);
        for (const [unit, splits] of Object.entries(splitsByUnit)) {
            documents.push([`${path}/splits/${unit}`, { splits }]);
        }
    }
    return documents;
}

function listPlanDocuments({ entitlement, plan, planWorkouts }: PlanHistory): SeedDocument[] {
    const { userId } = plan;
    return [
        [`accounts/${userId}`, addUpdatedAt({ ...entitlement, userId })],
        [`users/${userId}/plans/${plan.id}`, addUpdatedAt(plan)],
        ...planWorkouts.map((day): SeedDocument => [
            `users/${userId}/planWorkouts/${day.id}`,
            addUpdatedAt(day),
        ]),
    ];
}

/**
 * Writes `planHistory` and the workouts that are waiting in the outbox of `session`, in one batch.
 * The outbox's own transactions would take the emulator about a minute.
 */
export async function uploadHistory(
    session: AccountSession,
    planHistory: PlanHistory | null,
    { options, emulators }: EmulatorSettings,
): Promise<void> {
    const app = initializeApp(options, `seed-${session.userId}`);
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort, {
        mockUserToken: ADMIN_TOKEN,
    });

    const planDocuments = planHistory ? listPlanDocuments(planHistory) : [];
    const batch = writeBatch(firestore);
    for (const [path, fields] of [...listWorkoutDocuments(session), ...planDocuments]) {
        batch.set(doc(firestore, path), addSchemaVersion(fields));
    }
    await batch.commit().finally(() => deleteApp(app));
}
