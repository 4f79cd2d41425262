import { z } from 'zod';

import { planDaySchema, planInputSchema, sportSchema } from './plan';
import { recordIdSchema } from './workout';

/** Shorter than a record id, because the id of each plan workout extends it. */
export const planIdSchema = recordIdSchema.max(64);

export const planSchema = z.object({
    ...planInputSchema.shape,
    id: recordIdSchema,
    userId: z.string().min(1),
    sport: sportSchema,
    status: z.enum(['active', 'completed', 'abandoned']),
    /** The athlete's UTC offset at creation. The server derives local dates from it. */
    utcOffsetMin: z.int(),
    /** Epoch milliseconds. */
    createdAt: z.number(),
    /** The date of the last renewal that skipped sessions. Only if `hasRaceDate`. */
    resumeDate: z.iso.date().optional(),
});

export const planWorkoutSchema = z.object({
    ...planDaySchema.shape,
    id: recordIdSchema,
    userId: z.string().min(1),
    planId: recordIdSchema,
    /** `missed` is not stored, because it depends on the viewer's local date. */
    status: z.enum(['scheduled', 'done', 'skipped']),
    workoutId: recordIdSchema.nullable(),
});

/** `date` is the target, not an offset, so a repeated swap changes nothing. */
const planMoveSchema = z.object({ planWorkoutId: recordIdSchema, date: z.iso.date() });

export const planEditSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('swap'), moves: z.tuple([planMoveSchema, planMoveSchema]) }),
    z.object({ type: z.enum(['skip', 'unskip']), planWorkoutId: recordIdSchema }),
    z.object({ type: z.literal('link'), planWorkoutId: recordIdSchema, workoutId: recordIdSchema }),
]);

export type Plan = z.infer<typeof planSchema>;
export type PlanWorkout = z.infer<typeof planWorkoutSchema>;
export type PlanWorkoutStatus = PlanWorkout['status'] | 'missed';
export type PlanEdit = z.infer<typeof planEditSchema>;

export function listEditedPlanWorkoutIds(edit: PlanEdit): string[] {
    if (edit.type !== 'swap') return [edit.planWorkoutId];
    return edit.moves.map(({ planWorkoutId }) => planWorkoutId);
}
