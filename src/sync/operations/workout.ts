import { z } from 'zod';

import { ApiError, patchWorkout, uploadWorkout } from '@/api';
import {
    recordIdSchema,
    splitsByUnitSchema,
    workoutPatchSchema,
    workoutSchema,
} from '@/domain/schema';
import { deletedWorkoutFormat, trackFormat, workoutFormat } from '@/storage/formats';
import { addTrackToCache } from '@/storage/track-cache';

import { resetCursor } from '../cursors';
import { defineOperation, type OutboxQueue } from '../operation';

export function getWorkoutQueue(workoutId: string): OutboxQueue {
    return { key: `firestore/workouts/${workoutId}`, requiresNetwork: true, workoutId };
}

/** The track is not in the payload, so loading the outbox does not parse it. */
export const createWorkoutOperation = defineOperation({
    type: 'createWorkout',
    payloadSchema: z.object({ workout: workoutSchema, splitsByUnit: splitsByUnitSchema }),
    supersedesQueue: true,
    isRequired: true,
    getQueue: ({ workout }) => getWorkoutQueue(workout.id),
    async sendPayload({ api, storage }, { workout, splitsByUnit }) {
        const encodedTrack = storage.tryReadValue(trackFormat, workout.id);
        if (encodedTrack === null) {
            throw new ApiError('refused', `workoutId ${workout.id} has no readable track`);
        }
        // With the local edits, a workout that was made private offline is created as private.
        const editedWorkout = storage.tryReadValue(workoutFormat, workout.id) ?? workout;
        await uploadWorkout(api, { workout: editedWorkout, encodedTrack, splitsByUnit });
        addTrackToCache(storage, workout.id);
    },
});

export const updateWorkoutOperation = defineOperation({
    type: 'updateWorkout',
    payloadSchema: z.object({ workoutId: recordIdSchema, patch: workoutPatchSchema }),
    getQueue: ({ workoutId }) => getWorkoutQueue(workoutId),
    sendPayload({ api, storage }, { workoutId, patch }) {
        // A queued edit must not share, even briefly, a workout that has been made private since.
        const isPrivate = storage.tryReadValue(workoutFormat, workoutId)?.visibility === 'private';
        return patchWorkout(
            api,
            workoutId,
            patch.visibility && isPrivate ? { ...patch, visibility: 'private' } : patch,
        );
    },
    onDismiss: ({ storage }) => resetCursor(storage, 'workouts'),
});

export const deleteWorkoutOperation = defineOperation({
    type: 'deleteWorkout',
    payloadSchema: z.object({ workoutId: recordIdSchema }),
    supersedesQueue: true,
    getQueue: ({ workoutId }) => getWorkoutQueue(workoutId),
    sendPayload: ({ api }, request) => api.callFunction('deleteWorkout', request),
    onDismiss({ storage }, { workoutId }) {
        storage.removeValue(deletedWorkoutFormat, workoutId);
        resetCursor(storage, 'workouts');
    },
});
