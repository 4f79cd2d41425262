import { z } from 'zod';

import type { WorkoutType } from './workout';

export const RECENT_5K_RANGE_SEC = { min: 13 * 60, max: 60 * 60 } as const;
export const LONGEST_RIDE_RANGE_KM = { min: 5, max: 300 } as const;
export const DAYS_PER_WEEK_RANGE = { min: 3, max: 6 } as const;

export const sportSchema = z.enum(['run', 'ride']);

export const templateKeySchema = z.enum([
    'first-5k',
    'faster-5k',
    'first-10k',
    'faster-10k',
    'first-half-marathon',
    'first-marathon',
    'first-50k',
    'first-long-ride',
    'build-endurance',
    'first-metric-century',
    'gran-fondo-prep',
    'first-century',
]);

/** 0 is Sunday. */
const weekdaySchema = z.int().min(0).max(6);

export const fitnessInputSchema = z.object({
    recent5kSec: z.int().min(RECENT_5K_RANGE_SEC.min).max(RECENT_5K_RANGE_SEC.max).optional(),
    longestRideKm: z
        .number()
        .min(LONGEST_RIDE_RANGE_KM.min)
        .max(LONGEST_RIDE_RANGE_KM.max)
        .optional(),
});

export const planInputSchema = z.object({
    templateKey: templateKeySchema,
    fitnessInput: fitnessInputSchema,
    daysPerWeek: z.int().min(DAYS_PER_WEEK_RANGE.min).max(DAYS_PER_WEEK_RANGE.max),
    longDay: weekdaySchema,
    /** A weekday that never has a session. */
    restDay: weekdaySchema.nullish(),
    startDate: z.iso.date(),
    /** The goal is a race on a fixed date, so a renewal does not move the plan. */
    hasRaceDate: z.boolean().optional(),
});

/** Exactly one of `durationSec` and `distanceM` is present. */
export const segmentSchema = z.object({
    label: z.enum(['warmup', 'work', 'recover', 'tempo', 'cooldown']),
    durationSec: z.int().positive().optional(),
    distanceM: z.number().positive().optional(),
    /** The fast edge of the band. */
    targetLowSecPerKm: z.int().positive(),
    /** The slow edge of the band. */
    targetHighSecPerKm: z.int().positive(),
    effort: z.enum(['walk', 'recovery', 'easy', 'tempo', 'interval', 'race']),
});

const sessionFocusSchema = z.enum([
    'runWalk',
    'speed',
    'climbing',
    'fueling',
    'peak',
    'light',
    'taper',
    'tuneUp',
    'beforeGoal',
    'finishGoal',
    'timeGoal',
    'afterGoal',
]);

export const planDaySchema = z.object({
    /** Starts at 1. Week 1 is the 7 days from the plan's `startDate`. */
    week: z.int().positive(),
    date: z.iso.date(),
    kind: z.enum(['easy', 'intervals', 'tempo', 'long', 'recovery', 'rest']),
    segments: z.array(segmentSchema),
    /** Present if the session has a more specific purpose than its `kind`. */
    focus: sessionFocusSchema.optional(),
});

export type Sport = z.infer<typeof sportSchema>;
export type TemplateKey = z.infer<typeof templateKeySchema>;
export type FitnessInput = z.infer<typeof fitnessInputSchema>;
export type PlanInput = z.infer<typeof planInputSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type Effort = Segment['effort'];
export type SessionFocus = z.infer<typeof sessionFocusSchema>;
export type PlanDay = z.infer<typeof planDaySchema>;

/** Walks and hikes are measured like runs. */
export function getSport(type: WorkoutType): Sport {
    return type === 'ride' ? 'ride' : 'run';
}
