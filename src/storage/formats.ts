import { z } from 'zod';

import { historyOverviewSchema } from '@/domain/history';
import {
    changeCursorSchema,
    coachNoteSchema,
    entitlementSchema,
    planInputSchema,
    planSchema,
    planWorkoutSchema,
    profileSchema,
    settingsSchema,
    stravaConnectionSchema,
    workoutSchema,
    workoutSummarySchema,
} from '@/domain/schema';

import type { StoredFormat } from './typed-storage';

/** Infers `Value` from the schema. */
function defineFormat<Value>(format: StoredFormat<Value>): StoredFormat<Value> {
    return format;
}

/** The signed-in user. This format is in the device's store; the others are in the account's. */
export const activeAccountFormat = defineFormat({
    name: 'activeAccount',
    version: 1,
    schema: z.object({
        userId: z.string().min(1),
        email: z.string().nullable(),
        suggestedDisplayName: z.string().nullable(),
        isAppleUser: z.boolean().optional(),
    }),
});

export const profileFormat = defineFormat({ name: 'profile', version: 1, schema: profileSchema });

export const settingsFormat = defineFormat({
    name: 'settings',
    version: 1,
    schema: settingsSchema,
});

/** By workout id. */
export const workoutFormat = defineFormat({ name: 'workout', version: 1, schema: workoutSchema });

/** By the `YYYY-MM` of `localDate`. */
export const workoutIndexFormat = defineFormat({
    name: 'workoutIndex',
    version: 1,
    schema: z.array(workoutSummarySchema),
});

/** The ids of `workoutIndexFormat`, newest first. */
export const workoutMonthsFormat = defineFormat({
    name: 'workoutMonths',
    version: 1,
    schema: z.array(z.string()),
});

/**
 * A cache of every month of `workoutIndexFormat` except the newest, by workout type. Raise the
 * version when the rules for totals or personal bests change, so that it is recomputed.
 */
export const historyOverviewFormat = defineFormat({
    name: 'historyOverview',
    version: 1,
    schema: historyOverviewSchema,
});

/** A tombstone, by workout id. */
export const deletedWorkoutFormat = defineFormat({
    name: 'deletedWorkout',
    version: 1,
    schema: z.literal(true),
});

/** The output of `encodeTrack`, by workout id. */
export const trackFormat = defineFormat({ name: 'track', version: 1, schema: z.string() });

/** The ids of the stored tracks that the server also has, most recently used first. */
export const trackCacheFormat = defineFormat({
    name: 'trackCache',
    version: 1,
    schema: z.array(z.string()),
});

/** By sequence number. The operation named by `type` validates `payload`. */
export const outboxEntryFormat = defineFormat({
    name: 'outboxEntry',
    version: 1,
    schema: z.object({ type: z.string(), payload: z.unknown(), isRefused: z.boolean() }),
});

/** The ids of `outboxEntryFormat`, oldest first. */
export const outboxIndexFormat = defineFormat({
    name: 'outboxIndex',
    version: 1,
    schema: z.array(z.string()),
});

/** By listener. */
export const changeCursorFormat = defineFormat({
    name: 'changeCursor',
    version: 1,
    schema: changeCursorSchema,
});

/** Present once the first download of workouts on this device is complete. */
export const initialDownloadFormat = defineFormat({
    name: 'initialDownload',
    version: 1,
    schema: z.literal(true),
});

/** `accounts/{userId}`: the subscription and the Strava link. */
export const accountEntitlementSchema = entitlementSchema.extend(stravaConnectionSchema.shape);

export type AccountEntitlement = z.infer<typeof accountEntitlementSchema>;

export const entitlementFormat = defineFormat({
    name: 'entitlement',
    version: 1,
    schema: accountEntitlementSchema,
});

/** The server's record, without pending edits, by plan id. */
export const planFormat = defineFormat({ name: 'plan', version: 1, schema: planSchema });

/** The server's records in date order, without pending edits, by plan id. */
export const planWorkoutsFormat = defineFormat({
    name: 'planWorkouts',
    version: 1,
    schema: z.array(planWorkoutSchema),
});

/** The id of the plan that is active on the server. */
export const activePlanIdFormat = defineFormat({
    name: 'activePlanId',
    version: 1,
    schema: z.string(),
});

/** The last `createPlan` request, until its plan is local. */
export const planRequestFormat = defineFormat({
    name: 'planRequest',
    version: 1,
    schema: z.object({ planId: z.string(), input: planInputSchema }),
});

/** Present once the first download of plans on this device is complete. */
export const initialPlanDownloadFormat = defineFormat({
    name: 'initialPlanDownload',
    version: 1,
    schema: z.literal(true),
});

/** By workout id. */
export const coachNoteFormat = defineFormat({
    name: 'coachNote',
    version: 1,
    schema: coachNoteSchema,
});

/** The server's value without pending writes, by source key. The source validates `value`. */
export const sourceSnapshotFormat = defineFormat({
    name: 'sourceSnapshot',
    version: 1,
    schema: z.object({ value: z.unknown(), updatedAtMs: z.number() }),
});

/** The ids of `sourceSnapshotFormat` that each cached query reads, by query name. */
export const sourceKeysFormat = defineFormat({
    name: 'sourceKeys',
    version: 1,
    schema: z.record(z.string(), z.array(z.string())),
});

/** Follow requests that the server refused, and that this device shows as unanswered. */
export const refusedFollowRequestsFormat = defineFormat({
    name: 'refusedFollowRequests',
    version: 1,
    schema: z.array(z.object({ userId: z.string(), requestId: z.string(), createdAt: z.number() })),
});

/** The workouts whose health record this device has yet to write or delete. */
export const healthBacklogFormat = defineFormat({
    name: 'healthBacklog',
    version: 1,
    schema: z.array(workoutSchema.pick({ id: true, startedAt: true })),
});

/** Present until the verse of a plan workout from the watch has been played, by workout id. */
export const pendingVerseFormat = defineFormat({
    name: 'pendingVerse',
    version: 1,
    schema: z.literal(true),
});
