import { z } from 'zod';

import {
    commentSchema,
    photoSchema,
    reactionSchema,
    recordIdSchema,
    reportReasonSchema,
    reportTargetSchema,
} from '@/domain/schema';

/** The count to show until the server has recounted; `null` if the workout was not loaded. */
const expectedCountSchema = z.int().nonnegative().nullable();

const followRequestSchema = z.object({
    type: z.literal('requestFollow'),
    userId: recordIdSchema,
    requestId: recordIdSchema,
    createdAt: z.number(),
});

const followerWriteSchema = z.object({
    type: z.enum(['acceptFollowRequest', 'declineFollowRequest', 'removeFollower']),
    userId: recordIdSchema,
    /** `null` if the follow was not loaded; the write then applies to the server's current one. */
    requestId: recordIdSchema.nullable(),
});

export const communityWriteSchema = z.discriminatedUnion('type', [
    followRequestSchema,
    followerWriteSchema,
    z.object({
        type: z.enum(['removeFollow', 'blockUser', 'unblockUser']),
        userId: recordIdSchema,
    }),
    reactionSchema.extend({
        type: z.literal('setReaction'),
        hasReacted: z.boolean(),
        expectedCount: expectedCountSchema,
    }),
    commentSchema.extend({ type: z.literal('addComment'), expectedCount: expectedCountSchema }),
    z.object({
        type: z.literal('deleteComment'),
        workoutId: recordIdSchema,
        commentId: recordIdSchema,
        expectedCount: expectedCountSchema,
    }),
    z.object({ type: z.literal('markNotificationsRead'), maxCreatedAt: z.number() }),
    z.object({
        type: z.literal('reportContent'),
        reportId: recordIdSchema,
        target: reportTargetSchema,
        reason: reportReasonSchema,
    }),
]);

export const photoWriteSchema = z.object({
    type: z.enum(['addPhoto', 'removePhoto']),
    photo: photoSchema,
});

export type FollowRequest = z.infer<typeof followRequestSchema>;
export type FollowerWrite = z.infer<typeof followerWriteSchema>;
export type CommunityWrite = z.infer<typeof communityWriteSchema>;
export type PhotoWrite = z.infer<typeof photoWriteSchema>;
export type PendingWrite = CommunityWrite | PhotoWrite;
