import { doc, type DocumentReference, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';

import {
    type ChangeCursor,
    type SplitsByUnit,
    type Workout,
    type WorkoutPatch,
    workoutSchema,
} from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { ApiError } from './api-error';
import { addSchemaVersion, addUpdatedAt, parseDocument } from './documents';
import { type ChangeObserver, watchChanges } from './watch-changes';

const trackDocumentSchema = z.object({ encodedTrack: z.string() });
const tombstoneSchema = workoutSchema.pick({ id: true });
const stravaStateSchema = workoutSchema.pick({ stravaStatus: true, stravaActivityId: true });

export interface WorkoutUpload {
    workout: Workout;
    encodedTrack: string;
    splitsByUnit: SplitsByUnit;
}

function getWorkoutRef(api: AccountApi, workoutId: string): DocumentReference {
    return doc(api.firestore, 'workouts', workoutId);
}

function getTrackRef(api: AccountApi, workoutId: string): DocumentReference {
    return doc(getWorkoutRef(api, workoutId), 'tracks', 'raw');
}

/** Does nothing if the workout exists or has been deleted. */
export function uploadWorkout(
    api: AccountApi,
    { workout, encodedTrack, splitsByUnit }: WorkoutUpload,
): Promise<void> {
    const workoutRef = getWorkoutRef(api, workout.id);
    return api.runTransaction(async (transaction) => {
        const snapshots = await Promise.all([
            transaction.get(workoutRef),
            transaction.get(doc(api.firestore, 'deletedWorkouts', workout.id)),
        ]);
        if (snapshots.some((snapshot) => snapshot.exists())) return;

        transaction.set(workoutRef, addSchemaVersion(addUpdatedAt(workout)));
        transaction.set(getTrackRef(api, workout.id), addSchemaVersion({ encodedTrack }));
        for (const [unit, splits] of Object.entries(splitsByUnit)) {
            transaction.set(doc(workoutRef, 'splits', unit), addSchemaVersion({ splits }));
        }
    });
}

/** Does nothing if the workout is absent, because another device can have deleted it. */
export function patchWorkout(
    api: AccountApi,
    workoutId: string,
    patch: WorkoutPatch,
): Promise<void> {
    return api.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getWorkoutRef(api, workoutId));
        if (snapshot.exists()) transaction.update(snapshot.ref, addUpdatedAt(patch));
    });
}

/** Does nothing if the workout is absent, or was uploaded with `healthSynced` already true. */
export function markHealthSynced(api: AccountApi, workoutId: string): Promise<void> {
    return api.runTransaction(async (transaction) => {
        const snapshot = await transaction.get(getWorkoutRef(api, workoutId));
        if (snapshot.get('healthSynced') !== false) return;
        transaction.update(snapshot.ref, addUpdatedAt({ healthSynced: true }));
    });
}

/** Resolves to `null` if the workout is absent or invalid. */
export async function downloadStravaState(
    api: AccountApi,
    workoutId: string,
): Promise<z.infer<typeof stravaStateSchema> | null> {
    const snapshot = await api.sendRequest(() => getDocFromServer(getWorkoutRef(api, workoutId)));
    return parseDocument(snapshot, stravaStateSchema);
}

export async function downloadEncodedTrack(api: AccountApi, workoutId: string): Promise<string> {
    const snapshot = await api.sendRequest(() => getDocFromServer(getTrackRef(api, workoutId)));
    const document = parseDocument(snapshot, trackDocumentSchema);
    if (!document) throw new ApiError('unknown', `workoutId ${workoutId} has no valid track`);
    return document.encodedTrack;
}

export function watchWorkouts(
    api: AccountApi,
    cursor: ChangeCursor | null,
    observer: ChangeObserver<Workout>,
): Unsubscribe {
    const source = { collectionPath: 'workouts', timeField: 'updatedAt', schema: workoutSchema };
    return watchChanges(api, source, cursor, observer);
}

export function watchDeletedWorkouts(
    api: AccountApi,
    cursor: ChangeCursor | null,
    observer: ChangeObserver<Pick<Workout, 'id'>>,
): Unsubscribe {
    const source = {
        collectionPath: 'deletedWorkouts',
        timeField: 'deletedAt',
        schema: tombstoneSchema,
    };
    return watchChanges(api, source, cursor, observer);
}
