import { communityWriteOperation } from '@/sync';
import { getReactionsSource, REACTION_PAGE_SIZE } from '@/sync/community';

import type { AccountContext } from '../account-context';
import { createLiveQuery, type LiveQuery, type QueryResult } from './live-query';
import { selectUnblockedPerson } from './select-person';
import { selectIsUploaded, selectSharedWorkout, selectWorkout } from './select-workout';
import { collectKnownItems, SourceReader } from './source-reader';
import type { Person } from './types';

function selectReactions(reader: SourceReader, workoutId: string): QueryResult<Person[]> {
    const workout = selectWorkout(reader, workoutId);
    if (!workout) return { value: workout === null ? [] : undefined };

    let reactions = selectIsUploaded(reader, workoutId)
        ? reader.readPages((pageCount) => getReactionsSource(workoutId, pageCount))
        : undefined;
    if (!reactions) {
        reactions = reader.applyPendingWrites(getReactionsSource(workoutId, 1), []);
        if (reactions.length === 0 && workout.reactionCount > 0) return { value: undefined };
    }

    const maxCount = reader.pageCount * REACTION_PAGE_SIZE;
    const people = reactions
        .slice(0, maxCount)
        .map(({ userId }) => selectUnblockedPerson(reader, userId));
    return { value: collectKnownItems(people), hasMore: reactions.length > maxCount };
}

/** The users who reacted, newest first, without blocked users. */
export function createReactionsQuery(
    account: AccountContext,
    workoutId: string,
): LiveQuery<Person[]> {
    return createLiveQuery(account, (reader) => selectReactions(reader, workoutId));
}

export function setReaction(account: AccountContext, workoutId: string, hasReacted: boolean): void {
    const item = selectSharedWorkout(new SourceReader(account), workoutId);
    const countChange = Number(hasReacted) - Number(item?.hasReacted ?? false);
    account.outbox.enqueueEntry(
        communityWriteOperation,
        {
            type: 'setReaction',
            workoutId,
            userId: account.userId,
            hasReacted,
            createdAt: account.services.clock.getWallTimeMs(),
            expectedCount: item ? item.workout.reactionCount + countChange : null,
        },
        ({ type }) => type === 'setReaction',
    );
}
