// Each document also has `schemaVersion` and the server timestamp `updatedAt`, and the rules
// require both. `createdAt` and `startedAt` are epoch milliseconds.
//
// The viewers of a workout are its owner and, if its visibility is `followers`, the owner's accepted
// followers. A follower lists `workouts` with `userId ==` and `visibility == 'followers'`, in
// descending order of `startedAt`. Nobody can list or add to the subcollections of an absent workout.
import { z } from 'zod';

import { recordIdSchema } from './workout';

export const MAX_COMMENT_LENGTH = 500;
export const MAX_PHOTO_COUNT = 6;
/** JPEG sizes before base64 encoding. */
export const MAX_PHOTO_BYTES = 650_000;
export const MAX_THUMBNAIL_BYTES = 150_000;
export const MAX_AVATAR_BYTES = 150_000;

/**
 * `follows/{followerId}_{followeeId}`. Both users get it, even if it is absent, and list with
 * `followerId ==` or `followeeId ==` their own id. The follower creates it as pending, unless either
 * user has blocked the other, and deletes it. No client updates it.
 */
export const followSchema = z.object({
    followerId: recordIdSchema,
    followeeId: recordIdSchema,
    /** New for each request, so that a late response to one request cannot apply to the next. */
    requestId: recordIdSchema,
    status: z.enum(['pending', 'accepted']),
    createdAt: z.number(),
});

/** `workouts/{workoutId}/photos/{slot}`. Viewers get and list. The owner sets and deletes. */
export const photoSchema = z.object({
    id: recordIdSchema,
    workoutId: recordIdSchema,
    /** Rules cannot count documents, so they limit the document ids instead. */
    slot: z.int().nonnegative().lt(MAX_PHOTO_COUNT),
    /** The rules require both MediaStore paths to be those of `getPhotoPaths`. */
    storagePath: z.string(),
    thumbnailPath: z.string(),
    width: z.int().positive(),
    height: z.int().positive(),
    createdAt: z.number(),
});

/**
 * `workouts/{workoutId}/media/{slot}` and `…/{slot}-thumbnail`, which viewers get, and
 * `users/{userId}/media/avatar`, which any signed-in user gets. The owner sets and deletes. Nobody
 * lists. A MediaStore path is `{document path}/{imageId}`; see `parseMediaPath`.
 */
export const mediaSchema = z.object({
    /** Distinguishes the images that successively occupy one document. */
    imageId: recordIdSchema,
    /** A base64 JPEG. */
    data: z.string(),
});

/**
 * `workouts/{workoutId}/reactions/{userId}`. Viewers get, list and create. Its author can always get
 * and delete it, even if it is absent. Nobody updates it.
 */
export const reactionSchema = z.object({
    workoutId: recordIdSchema,
    userId: recordIdSchema,
    createdAt: z.number(),
});

/** `workouts/{workoutId}/comments/{id}`, with the same access as a reaction. */
export const commentSchema = z.object({
    id: recordIdSchema,
    workoutId: recordIdSchema,
    userId: recordIdSchema,
    text: z.string().trim().min(1).max(MAX_COMMENT_LENGTH),
    createdAt: z.number(),
});

/**
 * `users/{userId}/feed/{workoutId}`, for the shared workouts of the athletes whom the user follows.
 * The user's own workouts have no entry. The user lists by `startedAt`; the server writes.
 */
export const feedEntrySchema = z.object({
    workoutId: recordIdSchema,
    authorId: recordIdSchema,
    startedAt: z.number(),
});

const notificationBaseSchema = z.object({
    id: z.string().min(1),
    /** The user who caused the notification. */
    actorId: recordIdSchema,
    isRead: z.boolean(),
    /** From the server's clock. */
    createdAt: z.number(),
});

/**
 * `users/{userId}/notifications/{id}`. The user lists by `createdAt`, or with `isRead == false`. The
 * server writes it, and deletes it with its cause: a `followRequest` lasts while it is pending.
 */
export const notificationSchema = z.discriminatedUnion('type', [
    notificationBaseSchema.extend({
        type: z.enum(['followRequest', 'followAccepted']),
        requestId: recordIdSchema,
    }),
    notificationBaseSchema.extend({ type: z.literal('reaction'), workoutId: recordIdSchema }),
    notificationBaseSchema.extend({
        type: z.literal('comment'),
        workoutId: recordIdSchema,
        commentId: recordIdSchema,
        text: z.string(),
    }),
]);

/**
 * `users/{blockerId}/blockedUsers/{userId}`. The blocker lists; the server writes. `blockUser` deletes
 * the comments and reactions of `userId` on the blocker's workouts. The app hides those elsewhere.
 */
export const blockedUserSchema = z.object({
    /** The blocked user. */
    userId: recordIdSchema,
    createdAt: z.number(),
});

export const reportReasonSchema = z.enum([
    'spam',
    'harassment',
    'inappropriate',
    'impersonation',
    'other',
]);

/** `userId` is the reported user, or the author of the reported workout or comment. */
export const reportTargetSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('user'), userId: recordIdSchema }),
    z.object({ type: z.literal('workout'), userId: recordIdSchema, workoutId: recordIdSchema }),
    z.object({
        type: z.literal('comment'),
        userId: recordIdSchema,
        workoutId: recordIdSchema,
        commentId: recordIdSchema,
    }),
]);

/** `contentReports/{reporterId}_{reportId}`. No client reads or writes it. */
export const contentReportSchema = z.object({
    reporterId: recordIdSchema,
    target: reportTargetSchema,
    reason: reportReasonSchema,
    /** A copy of the display name, of the workout's title and notes, or of the comment. */
    text: z.string(),
    status: z.enum(['open', 'closed']),
    createdAt: z.number(),
});

export type Follow = z.infer<typeof followSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Media = z.infer<typeof mediaSchema>;
export type Reaction = z.infer<typeof reactionSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type FeedEntry = z.infer<typeof feedEntrySchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type BlockedUser = z.infer<typeof blockedUserSchema>;
export type ReportReason = z.infer<typeof reportReasonSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ContentReport = z.infer<typeof contentReportSchema>;
