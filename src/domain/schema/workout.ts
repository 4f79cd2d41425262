import { z } from 'zod';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
const MAX_ROUTE_LINE_COUNT = 100;

/** Usable as one segment of a Firestore path and of a storage key. */
export const recordIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,128}$/);
export const workoutTypeSchema = z.enum(['run', 'ride', 'hike', 'walk']);
export const visibilitySchema = z.enum(['private', 'followers']);
export const unitsSchema = z.enum(['mi', 'km']);
export const bestEffortKeySchema = z.enum(['mile', '5k', '10k', 'halfMarathon', 'marathon']);

/**
 * A route without coordinates: one line for each continuous part. `x` increases eastward and `y`
 * southward, on one scale, and the longer axis spans 0 to 1. Firestore forbids nested arrays, so
 * a line is a map of two arrays of equal length.
 */
export const normalizedRouteSchema = z
    .array(z.object({ x: z.array(z.number()), y: z.array(z.number()) }))
    .max(MAX_ROUTE_LINE_COUNT);

export const splitSchema = z.object({
    /** Starts at 1. */
    index: z.int().positive(),
    unit: unitsSchema,
    /** Less than one unit only in the last split. */
    distanceM: z.number().positive(),
    /** Moving time. */
    durationSec: z.int().nonnegative(),
    avgHr: z.int().nullable(),
    elevDeltaM: z.number(),
});

export const workoutSchema = z.object({
    id: recordIdSchema,
    userId: z.string().min(1),
    type: workoutTypeSchema,
    source: z.enum(['phone', 'watch']),
    /** Epoch milliseconds. */
    startedAt: z.number(),
    /** The calendar date of `startedAt` in the time zone of the recording. */
    localDate: z.iso.date(),
    /** The UTC offset of that time zone; positive east of Greenwich. */
    utcOffsetMin: z.int(),
    /** Excludes pauses. */
    durationSec: z.int().nonnegative(),
    movingSec: z.int().nonnegative(),
    distanceM: z.number().nonnegative(),
    elevGainM: z.number().nonnegative(),
    avgHr: z.int().nullable(),
    maxHr: z.int().nullable(),
    avgPaceSecPerKm: z.number().nullable(),
    /** The fastest time over each standard distance that a run covers. */
    bestEffortsSec: z.partialRecord(bestEffortKeySchema, z.int().positive()),
    normalizedRoute: normalizedRouteSchema,
    title: z.string().min(1).max(MAX_TITLE_LENGTH),
    /** Followers read it as the description of a shared workout. */
    notes: z.string().max(MAX_NOTES_LENGTH),
    visibility: visibilitySchema,
    planWorkoutId: recordIdSchema.nullable(),
    healthSynced: z.boolean(),
    stravaStatus: z.enum(['none', 'pending', 'done', 'failed']),
    /** The server sets it with the `stravaStatus` `done`. */
    stravaActivityId: z.int().positive().nullish(),
    /** Only the server changes the counts. An upload omits them or sets them to 0. */
    reactionCount: z.int().nonnegative().default(0),
    commentCount: z.int().nonnegative().default(0),
    /** Epoch milliseconds. */
    createdAt: z.number(),
});

/** The fields that the owner can edit after saving. */
export const workoutPatchSchema = workoutSchema
    .pick({ title: true, notes: true, visibility: true })
    .partial();

/** The fields that totals, charts and personal bests need. None changes after saving. */
export const workoutSummarySchema = workoutSchema.pick({
    id: true,
    type: true,
    startedAt: true,
    localDate: true,
    distanceM: true,
    movingSec: true,
    durationSec: true,
    elevGainM: true,
    bestEffortsSec: true,
});

export const splitsByUnitSchema = z.record(unitsSchema, z.array(splitSchema));

export type WorkoutType = z.infer<typeof workoutTypeSchema>;
export type Visibility = z.infer<typeof visibilitySchema>;
export type Units = z.infer<typeof unitsSchema>;
export type BestEffortKey = z.infer<typeof bestEffortKeySchema>;
export type NormalizedRoute = z.infer<typeof normalizedRouteSchema>;
export type Split = z.infer<typeof splitSchema>;
export type Workout = z.infer<typeof workoutSchema>;
export type WorkoutPatch = z.infer<typeof workoutPatchSchema>;
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;
export type SplitsByUnit = z.infer<typeof splitsByUnitSchema>;
