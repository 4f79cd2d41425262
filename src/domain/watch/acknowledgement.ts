// Phone to watch, through `transferUserInfo`. The system persists that outgoing queue; only the
// library's incoming queues are in memory. If an acknowledgement is lost nevertheless, the watch
// sends the workout again, so the phone also acknowledges every duplicate.
import { z } from 'zod';

import { recordIdSchema } from '../schema';
import { WATCH_FORMAT_VERSION } from './version';

export const watchAcknowledgementSchema = z.object({
    version: z.literal(WATCH_FORMAT_VERSION),
    workoutId: recordIdSchema,
});

/**
 * Returns the argument of `transferUserInfo`. The watch deletes its copy on receipt, so send it only
 * after the workout is stored, is found to be a duplicate, or is discarded by the user.
 */
export function encodeWatchAcknowledgement(workoutId: string): { acknowledgement: string } {
    const value = watchAcknowledgementSchema.parse({ version: WATCH_FORMAT_VERSION, workoutId });
    return { acknowledgement: JSON.stringify(value) };
}
