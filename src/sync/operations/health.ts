import { z } from 'zod';

import { isRefusal, markHealthSynced } from '@/api';
import { recordIdSchema } from '@/domain/schema';

import { defineOperation } from '../operation';
import { getWorkoutQueue } from './workout';

/** It has its own queue, because an entry in the workout's would show the workout as unsynced. */
export const markHealthSyncedOperation = defineOperation({
    type: 'markHealthSynced',
    payloadSchema: z.object({ workoutId: recordIdSchema }),
    getQueue: ({ workoutId }) => ({
        key: `firestore/healthSynced/${workoutId}`,
        requiresNetwork: true,
        workoutId: null,
        isUncounted: true,
    }),
    listPrerequisiteQueues: ({ workoutId }) => [getWorkoutQueue(workoutId)],
    async sendPayload({ api }, { workoutId }) {
        try {
            await markHealthSynced(api, workoutId);
        } catch (error) {
            // The user did not request this write, so a refusal is not shown.
            if (!isRefusal(error)) throw error;
        }
    },
});
