import { isRefusal } from '@/api';
import { callableRequestSchemas, coachNoteSchema } from '@/domain/schema';
import { storeCoachNote } from '@/storage/workouts';

import { defineOperation } from '../operation';
import { getWorkoutQueue } from './workout';

/** It shares the workout's queue, so it is sent after the upload. */
export const requestCoachNoteOperation = defineOperation({
    type: 'requestCoachNote',
    payloadSchema: callableRequestSchemas.requestCoachNote.omit({ schemaVersion: true }),
    getQueue: ({ workoutId }) => getWorkoutQueue(workoutId),
    async sendPayload({ api, storage }, request) {
        try {
            storeCoachNote(
                storage,
                coachNoteSchema.parse(await api.callFunction('requestCoachNote', request)),
            );
        } catch (error) {
            // A refusal, as after a lapse, must not block the workout's later edits.
            if (!isRefusal(error)) throw error;
        }
    },
});
