import { z } from 'zod';

import { followSchema, reportReasonSchema, reportTargetSchema } from './community';
import { planInputSchema } from './plan';
import { planEditSchema, planIdSchema } from './plan-records';
import { recordIdSchema } from './workout';

const MAX_SIGNED_TRANSACTION_LENGTH = 32_768;
const MAX_REDIRECT_URL_LENGTH = 2048;
const MAX_UTC_OFFSET_MIN = 14 * 60;

/** The `schemaVersion` field of every Firestore document and callable request. */
export const SCHEMA_VERSION = 1;

export const versionedSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

/** Identifies a follow of the caller. The call does nothing if that follow has another `requestId`. */
const followerRequestSchema = versionedSchema.extend(
    followSchema.pick({ followerId: true, requestId: true }).shape,
);

/** The app and the functions both derive the name and request type of a callable from this map. */
export const callableRequestSchemas = {
    deleteWorkout: versionedSchema.extend({ workoutId: recordIdSchema }),
    issueAppAccountToken: versionedSchema,
    verifyPurchase: versionedSchema.extend({
        signedTransaction: z.string().min(1).max(MAX_SIGNED_TRANSACTION_LENGTH),
    }),
    createPlan: versionedSchema.extend({
        planId: planIdSchema,
        input: planInputSchema,
        utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    }),
    editPlan: versionedSchema.extend({ planId: planIdSchema, edit: planEditSchema }),
    endPlan: versionedSchema.extend({
        planId: planIdSchema,
        status: z.enum(['completed', 'abandoned']),
    }),
    requestCoachNote: versionedSchema.extend({
        workoutId: recordIdSchema,
        attemptNumber: z.int().positive(),
    }),
    acceptFollowRequest: followerRequestSchema,
    declineFollowRequest: followerRequestSchema,
    removeFollower: followerRequestSchema,
    deleteComment: versionedSchema.extend({ workoutId: recordIdSchema, commentId: recordIdSchema }),
    markNotificationsRead: versionedSchema.extend({
        /** The `createdAt` of the newest notification that the user saw. Newer ones stay unread. */
        maxCreatedAt: z.number(),
    }),
    blockUser: versionedSchema.extend({ userId: recordIdSchema }),
    unblockUser: versionedSchema.extend({ userId: recordIdSchema }),
    /**
     * Send it before a `blockUser` or `deleteComment` that follows it: a `target` that the caller
     * cannot see any more is stored as a report of its author, without the content.
     */
    reportContent: versionedSchema.extend({
        reportId: recordIdSchema,
        target: reportTargetSchema,
        reason: reportReasonSchema,
    }),
    startStravaAuthorization: versionedSchema,
    /** Fails with `permission-denied` unless `state` is the caller's latest, unused and unexpired. */
    completeStravaAuthorization: versionedSchema.extend({
        redirectUrl: z.url().max(MAX_REDIRECT_URL_LENGTH),
    }),
    /** Fails with `unavailable`, and keeps the link, if Strava does not confirm the revocation. */
    disconnectStrava: versionedSchema,
    /** Fails with `unavailable` before the workout's upload, and `failed-precondition` if unlinked. */
    uploadToStrava: versionedSchema.extend({ workoutId: recordIdSchema }),
    /** Fails with `failed-precondition` unless the caller signed in during the last 5 minutes. */
    deleteAccount: versionedSchema,
};

/** A Firestore timestamp. Epoch milliseconds would lose its microseconds. */
const serverTimeSchema = z.object({ seconds: z.int(), nanoseconds: z.int() });

/** The progress of a listener through a collection in order of server time. */
export const changeCursorSchema = z.object({
    /** The time of the latest document received. */
    endTime: serverTimeSchema,
    /** The exclusive start of the period up to `endTime` in which a write can commit late. */
    overlapStartTime: serverTimeSchema,
    /** The number of documents received from that period. */
    overlapCount: z.int().nonnegative(),
});

export type CallableName = keyof typeof callableRequestSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<
    (typeof callableRequestSchemas)[Name]
>;
export type ServerTime = z.infer<typeof serverTimeSchema>;
export type ChangeCursor = z.infer<typeof changeCursorSchema>;
