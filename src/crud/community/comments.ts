import { nanoid } from 'nanoid';

import { communityWriteOperation } from '@/sync';
import { COMMENT_PAGE_SIZE, getCommentsSource } from '@/sync/community';

import type { AccountContext } from '../account-context';
import { createLiveQuery, type LiveQuery, type QueryResult } from './live-query';
import { selectUnblockedPerson } from './select-person';
import { selectIsUploaded, selectWorkout } from './select-workout';
import { collectKnownItems, SourceReader } from './source-reader';
import type { CommentThread } from './types';

function selectComments(reader: SourceReader, workoutId: string): QueryResult<CommentThread> {
    const workout = selectWorkout(reader, workoutId);
    if (workout === undefined) return { value: undefined };
    if (workout === null) return { value: { comments: [], isPartial: false } };

    const loadedComments = selectIsUploaded(reader, workoutId)
        ? reader.readPages((pageCount) => getCommentsSource(workoutId, pageCount))
        : undefined;
    // A queued comment is shown even if the others cannot be loaded.
    const knownComments =
        loadedComments ?? reader.applyPendingWrites(getCommentsSource(workoutId, 1), []);
    const isPartial = !loadedComments && workout.commentCount > knownComments.length;
    if (isPartial && knownComments.length === 0) return { value: undefined };

    const pendingIds = reader.pendingWrites.flatMap((write) =>
        write.type === 'addComment' ? write.id : [],
    );
    const maxCount = reader.pageCount * COMMENT_PAGE_SIZE;
    const items = knownComments.slice(0, maxCount).map(({ id, userId, text, createdAt }) => {
        const author = selectUnblockedPerson(reader, userId);
        return author && { id, author, text, createdAt, isPending: pendingIds.includes(id) };
    });
    const comments = collectKnownItems(items.reverse());
    return { value: comments && { comments, isPartial }, hasMore: knownComments.length > maxCount };
}

/** Paginates from the newest comment, and omits blocked users. Empty for a hidden workout. */
export function createCommentsQuery(
    account: AccountContext,
    workoutId: string,
): LiveQuery<CommentThread> {
    return createLiveQuery(account, (reader) => selectComments(reader, workoutId));
}

function getExpectedCount(
    account: AccountContext,
    workoutId: string,
    countChange: number,
): number | null {
    const workout = selectWorkout(new SourceReader(account), workoutId);
    return workout ? Math.max(0, workout.commentCount + countChange) : null;
}

/** Throws unless the trimmed `text` has 1 to MAX_COMMENT_LENGTH characters. */
export function addComment(account: AccountContext, workoutId: string, text: string): void {
    account.outbox.enqueueEntry(communityWriteOperation, {
        type: 'addComment',
        id: nanoid(),
        workoutId,
        userId: account.userId,
        text,
        createdAt: account.services.clock.getWallTimeMs(),
        expectedCount: getExpectedCount(account, workoutId, 1),
    });
}

/** Deletes one of the account's comments, or any comment on one of its workouts. */
export function deleteComment(account: AccountContext, workoutId: string, commentId: string): void {
    const expectedCount = getExpectedCount(account, workoutId, -1);
    account.outbox.enqueueEntry(
        communityWriteOperation,
        { type: 'deleteComment', workoutId, commentId, expectedCount },
        (write) => write.type === 'addComment' && write.id === commentId,
    );
}
