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

export type SeedDocument = [path: string, fields: DocumentData];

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

/** The documents of `planHistory` and of the workouts that are waiting in the outbox of `session`. */
export function listHistoryDocuments(
    session: AccountSession,
    planHistory: PlanHistory | null,
): SeedDocument[] {
    return [
        ...listWorkoutDocuments(session),
        ...(planHistory ? listPlanDocuments(planHistory) : []),
    ];
}

/**
 * Writes one batch, because the outbox's own transactions would take the emulator minutes. The last
 * document with a path replaces the earlier ones.
 */
export async function uploadDocuments(
    documents: SeedDocument[],
    { options, emulators }: EmulatorSettings,
): Promise<void> {
    const app = initializeApp(options, 'seed');
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort, {
        mockUserToken: ADMIN_TOKEN,
    });

    const batch = writeBatch(firestore);
    for (const [path, fields] of new Map(documents)) {
        batch.set(doc(firestore, path), addSchemaVersion(fields));
    }
    await batch.commit().finally(() => deleteApp(app));
}
