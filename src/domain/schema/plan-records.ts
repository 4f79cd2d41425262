import { z } from 'zod';

import { planDaySchema, planInputSchema, sportSchema } from './plan';
import { recordIdSchema } from './workout';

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

export type Plan = z.infer<typeof planSchema>;
export type PlanWorkout = z.infer<typeof planWorkoutSchema>;
export type PlanWorkoutStatus = PlanWorkout['status'] | 'missed';
