import { downloadStravaState, isRefusal } from '@/api';
import { callableRequestSchemas } from '@/domain/schema';
import { workoutFormat } from '@/storage/formats';
import { isWorkoutDeleted, storeWorkouts } from '@/storage/workouts';

import { defineOperation } from '../operation';
import { getWorkoutQueue } from './workout';

export const uploadToStravaOperation = defineOperation({
    type: 'uploadToStrava',
    payloadSchema: callableRequestSchemas.uploadToStrava.omit({ schemaVersion: true }),
    getQueue: ({ workoutId }) => ({
        key: `strava/${workoutId}`,
        requiresNetwork: true,
        workoutId: null,
    }),
    listPrerequisiteQueues: ({ workoutId }) => [getWorkoutQueue(workoutId)],
    async sendPayload({ api, storage }, { workoutId }) {
        if (isWorkoutDeleted(storage, workoutId)) return;
        try {
            await api.callFunction('uploadToStrava', { workoutId });
        } catch (error) {
            // The link has ended since the request, which the entitlement reports.
            if (isRefusal(error)) return;
            throw error;
        }

        // The response can precede the listener's snapshot, which also covers a failure here.
        const state = await downloadStravaState(api, workoutId).catch(() => null);
        const workout = storage.tryReadValue(workoutFormat, workoutId);
        if (state && workout) storeWorkouts(storage, [{ ...workout, ...state }]);
    },
});
