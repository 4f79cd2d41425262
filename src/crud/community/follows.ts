import { nanoid } from 'nanoid';

import { communityWriteOperation } from '@/sync';
import {
    type CommunityWrite,
    evictWorkoutsOfAuthor,
    type FollowerWrite,
    getFollowListSource,
    getIncomingFollowSource,
    getNotificationsSource,
    type RemoteSource,
} from '@/sync/community';

import type { AccountContext } from '../account-context';

/** The request that an open query shows. A source that is only cached can hold an earlier one. */
function findRequestId({ sources }: AccountContext, userId: string): string | null {
    function getWatchedValue<Value>(source: RemoteSource<Value>): Value | undefined {
        return sources.isWatched(source) ? sources.getSnapshot(source)?.value : undefined;
    }

    const follow = getWatchedValue(getIncomingFollowSource(userId));
    const member = (['incomingRequests', 'followers'] as const)
        .flatMap((list) => getWatchedValue(getFollowListSource(list, 1))?.members ?? [])
        .find((candidate) => candidate.userId === userId);
    const notifiedRequestIds = (getWatchedValue(getNotificationsSource(1)) ?? []).flatMap(
        (notification) =>
            notification.type === 'followRequest' && notification.actorId === userId
                ? notification.requestId
                : [],
    );
    return follow?.requestId ?? member?.requestId ?? notifiedRequestIds.at(0) ?? null;
}

function enqueueFollowerWrite(
    account: AccountContext,
    type: FollowerWrite['type'],
    userId: string,
): void {
    const requestId = findRequestId(account, userId);
    account.outbox.enqueueEntry(communityWriteOperation, { type, userId, requestId });
}

function assertOtherUser(account: AccountContext, userId: string): void {
    if (userId === account.userId) {
        throw new RangeError(`userId must differ from the account's, received ${userId}`);
    }
}

export function requestFollow(account: AccountContext, userId: string): void {
    assertOtherUser(account, userId);
    account.outbox.enqueueEntry(communityWriteOperation, {
        type: 'requestFollow',
        userId,
        requestId: nanoid(),
        createdAt: account.services.clock.getWallTimeMs(),
    });
}

/** Cancels the account's request to `userId`, or unfollows that user. */
export function removeFollow(account: AccountContext, userId: string): void {
    account.outbox.enqueueEntry(
        communityWriteOperation,
        { type: 'removeFollow', userId },
        ({ type }) => type === 'requestFollow',
    );
    evictWorkoutsOfAuthor(account, userId);
}

export function acceptFollowRequest(account: AccountContext, userId: string): void {
    enqueueFollowerWrite(account, 'acceptFollowRequest', userId);
}

export function declineFollowRequest(account: AccountContext, userId: string): void {
    enqueueFollowerWrite(account, 'declineFollowRequest', userId);
}

export function removeFollower(account: AccountContext, userId: string): void {
    const { outbox } = account;
    const isAcceptance = (write: CommunityWrite): write is FollowerWrite =>
        write.type === 'acceptFollowRequest' && write.userId === userId;
    const acceptance = outbox.listPayloads(communityWriteOperation).find(isAcceptance);
    if (acceptance) {
        // A queued acceptance must not give access, even briefly, so it becomes a decline. The
        // removal still follows, because the acceptance can have reached the server.
        outbox.enqueueEntry(
            communityWriteOperation,
            { ...acceptance, type: 'declineFollowRequest' },
            isAcceptance,
        );
    }
    enqueueFollowerWrite(account, 'removeFollower', userId);
}

export function blockUser(account: AccountContext, userId: string): void {
    assertOtherUser(account, userId);
    account.outbox.enqueueEntry(
        communityWriteOperation,
        { type: 'blockUser', userId },
        // A queued acceptance must not give the blocked user access, even briefly.
        ({ type }) => type === 'acceptFollowRequest' || type === 'requestFollow',
    );
    evictWorkoutsOfAuthor(account, userId);
}

export function unblockUser({ outbox }: AccountContext, userId: string): void {
    outbox.enqueueEntry(communityWriteOperation, { type: 'unblockUser', userId });
}
