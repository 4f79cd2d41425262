import { nanoid } from 'nanoid';

import { communityWriteOperation } from '@/sync';
import { getCommentsSource } from '@/sync/community';

import type { AccountContext } from '../account-context';
import { createLiveQuery, type LiveQuery } from './live-query';
import { selectUnblockedPerson } from './select-person';
import { selectIsUploaded, selectWorkout } from './select-workout';
import { collectKnownItems, SourceReader } from './source-reader';
import type { WorkoutComment } from './types';

function selectComments(reader: SourceReader, workoutId: string): WorkoutComment[] | undefined {
    const workout = selectWorkout(reader, workoutId);
    if (!workout) return workout === null ? [] : undefined;

    const source = getCommentsSource(workoutId);
    let comments = selectIsUploaded(reader, workoutId) ? reader.readValue(source) : undefined;
    if (!comments) {
        // A queued comment is shown even if the others cannot be loaded.
        comments = reader.applyPendingWrites(source, []);
        if (comments.length === 0 && workout.commentCount > 0) return undefined;
    }

    const pendingIds = reader.pendingWrites.flatMap((write) =>
        write.type === 'addComment' ? write.id : [],
    );
    return collectKnownItems(
        comments.map(({ id, userId, text, createdAt }) => {
            const author = selectUnblockedPerson(reader, userId);
            return author && { id, author, text, createdAt, isPending: pendingIds.includes(id) };
        }),
    );
}

/** Oldest first, without the comments of blocked users. Empty if the workout is not visible. */
export function createCommentsQuery(
    account: AccountContext,
    workoutId: string,
): LiveQuery<WorkoutComment[]> {
    return createLiveQuery(account, (reader) => ({ value: selectComments(reader, workoutId) }));
}

function getExpectedCount(
    account: AccountContext,
    workoutId: string,
    countChange: number,
): number | null {
    const reader = new SourceReader(account);
    const commentCount =
        reader.peekValue(getCommentsSource(workoutId))?.length ??
        selectWorkout(reader, workoutId)?.commentCount;
    return commentCount === undefined ? null : Math.max(0, commentCount + countChange);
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
