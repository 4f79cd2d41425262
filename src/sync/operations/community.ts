import {
    createComment,
    createFollowRequest,
    createReaction,
    deleteOutgoingFollow,
    deleteOwnComment,
    deleteOwnReaction,
    downloadIncomingFollow,
    isRefusal,
} from '@/api';
import { commentSchema, reactionSchema } from '@/domain/schema';
import { workoutFormat } from '@/storage/formats';
import { isWorkoutDeleted } from '@/storage/workouts';

import {
    blockedUsersSource,
    FOLLOW_LISTS,
    getFollowListSource,
    getNotificationsSource,
    getOutgoingFollowSource,
    newestNotificationSource,
} from '../community/people-sources';
import { addRefusedRequest, removeRefusedRequest } from '../community/refused-requests';
import type { RemoteSource } from '../community/remote-source';
import { getOwnReactionSource, getWorkoutSource } from '../community/workout-sources';
import {
    type CommunityWrite,
    communityWriteSchema,
    type FollowerWrite,
    type FollowRequest,
} from '../community/writes';
import { defineOperation, type OperationContext, type OutboxQueue } from '../operation';
import { getWorkoutQueue } from './workout';

function createQueue(recordPath: string): OutboxQueue {
    return { key: `firestore/${recordPath}`, requiresNetwork: true, workoutId: null };
}

const REPORT_QUEUE = createQueue('contentReports');

function getQueue(write: CommunityWrite): OutboxQueue {
    switch (write.type) {
        case 'setReaction':
            return createQueue(`workouts/${write.workoutId}/reaction`);
        case 'addComment':
        case 'deleteComment':
            return createQueue(`workouts/${write.workoutId}/comments`);
        case 'markNotificationsRead':
            return createQueue('notifications');
        case 'reportContent':
            return REPORT_QUEUE;
        default:
            return createQueue(`follows/${write.userId}`);
    }
}

function listPrerequisiteQueues(write: CommunityWrite): OutboxQueue[] {
    // The server copies reported content only while the reporter can see it.
    const reportQueues =
        write.type === 'blockUser' || write.type === 'deleteComment' ? [REPORT_QUEUE] : [];
    return 'workoutId' in write
        ? [...reportQueues, getWorkoutQueue(write.workoutId)]
        : reportQueues;
}

/** The sources that `write` can change and that the cache can hold. */
function listStoredSources(write: CommunityWrite): RemoteSource[] {
    if ('workoutId' in write) {
        return [getWorkoutSource(write.workoutId), getOwnReactionSource(write.workoutId)];
    }
    const notificationSources = [getNotificationsSource(1), newestNotificationSource];
    if (!('userId' in write)) return notificationSources;
    return [
        ...notificationSources,
        ...FOLLOW_LISTS.map((list) => getFollowListSource(list, 1)),
        getOutgoingFollowSource(write.userId),
        blockedUsersSource,
    ];
}

/** A refusal is not reported, because it would reveal a block. */
async function sendFollowRequest(
    { api, storage }: OperationContext,
    request: FollowRequest,
): Promise<void> {
    const { userId, requestId, createdAt } = request;
    try {
        await createFollowRequest(api, { followeeId: userId, requestId, createdAt });
    } catch (error) {
        if (!isRefusal(error)) throw error;
        addRefusedRequest(storage, request);
    }
}

async function sendFollowerWrite({ api }: OperationContext, write: FollowerWrite): Promise<void> {
    const requestId =
        write.requestId ?? (await downloadIncomingFollow(api, write.userId))?.requestId;
    if (requestId) await api.callFunction(write.type, { followerId: write.userId, requestId });
}

function sendWrite(context: OperationContext, write: CommunityWrite): Promise<unknown> {
    const { api, storage } = context;
    switch (write.type) {
        case 'requestFollow':
            return sendFollowRequest(context, write);
        case 'removeFollow':
            removeRefusedRequest(storage, write.userId);
            return deleteOutgoingFollow(api, write.userId);
        case 'acceptFollowRequest':
        case 'declineFollowRequest':
        case 'removeFollower':
            return sendFollowerWrite(context, write);
        case 'blockUser':
        case 'unblockUser':
            removeRefusedRequest(storage, write.userId);
            return api.callFunction(write.type, { userId: write.userId });
        case 'setReaction':
            return write.hasReacted
                ? createReaction(api, reactionSchema.parse(write))
                : deleteOwnReaction(api, write.workoutId);
        case 'addComment':
            return createComment(api, commentSchema.parse(write));
        case 'deleteComment': {
            const { workoutId, commentId } = write;
            const isOwnWorkout = storage.hasValue(workoutFormat, workoutId);
            return isOwnWorkout
                ? api.callFunction('deleteComment', { workoutId, commentId })
                : deleteOwnComment(api, workoutId, commentId);
        }
        case 'markNotificationsRead':
            return api.callFunction(write.type, { maxCreatedAt: write.maxCreatedAt });
        case 'reportContent': {
            const { type, ...report } = write;
            return api.callFunction(type, report);
        }
    }
}

/** A callable succeeds without a change if its follow request was cancelled or replaced. */
async function isWriteApplied({ api }: OperationContext, write: CommunityWrite): Promise<boolean> {
    switch (write.type) {
        case 'acceptFollowRequest':
            return (await downloadIncomingFollow(api, write.userId))?.status === 'accepted';
        case 'declineFollowRequest':
        case 'removeFollower':
            return (await downloadIncomingFollow(api, write.userId)) === null;
        default:
            return true;
    }
}

export const communityWriteOperation = defineOperation({
    type: 'communityWrite',
    payloadSchema: communityWriteSchema,
    getQueue,
    listPrerequisiteQueues,
    async sendPayload(context, write) {
        if ('workoutId' in write && isWorkoutDeleted(context.storage, write.workoutId)) return;
        const completeWrite = context.sources.beginWrite(listStoredSources(write));
        try {
            await sendWrite(context, write);
        } catch (error) {
            // The workout is no longer visible, so the user could not act on a refusal.
            if (isRefusal(error) && write.type === 'setReaction') return;
            throw error;
        }
        if (await isWriteApplied(context, write)) completeWrite(write);
    },
});
