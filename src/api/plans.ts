import { doc, getDocFromServer } from 'firebase/firestore';

import {
    type ChangeCursor,
    type Plan,
    planSchema,
    type PlanWorkout,
    planWorkoutSchema,
} from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { parseDocument } from './documents';
import { type ChangeObserver, type ChangeSource, watchChanges } from './watch-changes';

function getPlanSource({ userId }: AccountApi): ChangeSource<Plan> {
    return {
        collectionPath: `users/${userId}/plans`,
        hasSingleOwner: true,
        timeField: 'updatedAt',
        schema: planSchema,
    };
}

function getPlanWorkoutSource({ userId }: AccountApi): ChangeSource<PlanWorkout> {
    return {
        collectionPath: `users/${userId}/planWorkouts`,
        hasSingleOwner: true,
        timeField: 'updatedAt',
        schema: planWorkoutSchema,
    };
}

/** Omits absent and invalid documents. */
async function downloadDocuments<Value>(
    api: AccountApi,
    { collectionPath, schema }: ChangeSource<Value>,
    ids: string[],
): Promise<Value[]> {
    const snapshots = await api.sendRequest(() =>
        Promise.all(ids.map((id) => getDocFromServer(doc(api.firestore, collectionPath, id)))),
    );
    return snapshots.flatMap((snapshot) => parseDocument(snapshot, schema) ?? []);
}

export function downloadPlans(api: AccountApi, planIds: string[]): Promise<Plan[]> {
    return downloadDocuments(api, getPlanSource(api), planIds);
}

export function downloadPlanWorkouts(
    api: AccountApi,
    planWorkoutIds: string[],
): Promise<PlanWorkout[]> {
    return downloadDocuments(api, getPlanWorkoutSource(api), planWorkoutIds);
}

export function watchPlans(
    api: AccountApi,
    cursor: ChangeCursor | null,
    observer: ChangeObserver<Plan>,
): Unsubscribe {
    return watchChanges(api, getPlanSource(api), cursor, observer);
}

export function watchPlanWorkouts(
    api: AccountApi,
    cursor: ChangeCursor | null,
    observer: ChangeObserver<PlanWorkout>,
): Unsubscribe {
    return watchChanges(api, getPlanWorkoutSource(api), cursor, observer);
}
