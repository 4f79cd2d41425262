import { isRefusal } from '@/api';
import { callableRequestSchemas, coachNoteSchema } from '@/domain/schema';
import { coachNoteRefusalFormat } from '@/storage/coach-note-refusals';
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
            if (!isRefusal(error)) throw error;
            // A refused entry, as after a lapse, would block the workout's later edits.
            storage.writeValue(coachNoteRefusalFormat, true, request.workoutId);
        }
    },
});
