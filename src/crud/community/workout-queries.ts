import type { FeedEntry, Split, Units, Workout } from '@/domain/schema';
import { analyzeTrack, computeSplits, decodeTrack } from '@/domain/track';
import { trackFormat } from '@/storage/formats';
import {
    FEED_CACHE_NAME,
    getFeedSource,
    getSharedWorkoutIdsSource,
    getSplitsSource,
    WORKOUT_PAGE_SIZE,
} from '@/sync/community';

import type { AccountContext } from '../account-context';
import { listLatestWorkouts } from '../workout';
import { createLiveQuery, type LiveQuery, type QueryResult } from './live-query';
import { selectIsFollowing, selectSharedWorkout, selectWorkout } from './select-workout';
import { collectKnownItems, type SourceReader } from './source-reader';
import type { Feed, SharedWorkout } from './types';

/** The follow is read first, so a workout leaves the cache before the server deletes its entry. */
function selectFeedItem(
    reader: SourceReader,
    { authorId, workoutId }: FeedEntry,
): SharedWorkout | null | undefined {
    const isFollowing = selectIsFollowing(reader, authorId);
    return isFollowing === false ? null : selectSharedWorkout(reader, workoutId);
}

/** `hasMore` is false while items load: a list that is still short would request the next page. */
function selectWorkoutPages<Entry>(
    reader: SourceReader,
    entries: Entry[],
    selectItem: (reader: SourceReader, entry: Entry) => SharedWorkout | null | undefined,
): QueryResult<SharedWorkout[]> {
    const maxCount = reader.pageCount * WORKOUT_PAGE_SIZE;
    const items = entries.slice(0, maxCount).map((entry) => selectItem(reader, entry));
    return {
        value: collectKnownItems(items),
        hasMore: entries.length > maxCount && !items.includes(undefined),
    };
}

function selectFeed(reader: SourceReader): QueryResult<Feed> {
    const entries = reader.readPages(getFeedSource);
    const snapshot = reader.account.sources.getSnapshot(getFeedSource(reader.pageCount));
    if (!entries || !snapshot) return { value: undefined };

    const { value: items, hasMore } = selectWorkoutPages(reader, entries, selectFeedItem);
    return { value: items && { items, updatedAtMs: snapshot.updatedAtMs }, hasMore };
}

/** The shared workouts of the users whom the account follows, newest first. */
export function createFeedQuery(account: AccountContext): LiveQuery<Feed> {
    return createLiveQuery(account, selectFeed, FEED_CACHE_NAME);
}

/** The value is `null` if the workout is absent or not visible to the account. */
export function createSharedWorkoutQuery(
    account: AccountContext,
    workoutId: string,
): LiveQuery<SharedWorkout | null> {
    return createLiveQuery(account, (reader) => ({
        value: selectSharedWorkout(reader, workoutId),
    }));
}

function selectWorkoutIds(reader: SourceReader, userId: string): string[] | undefined {
    const { account } = reader;
    if (userId === account.userId) {
        return listLatestWorkouts(account, reader.pageCount * WORKOUT_PAGE_SIZE + 1).map(
            ({ id }) => id,
        );
    }
    const isFollowing = selectIsFollowing(reader, userId);
    if (isFollowing === undefined) return undefined;
    if (!isFollowing) return [];
    return reader.readPages((pageCount) => getSharedWorkoutIdsSource(userId, pageCount));
}

/** The workouts of `userId` that the account can see, newest first. */
export function createPersonWorkoutsQuery(
    account: AccountContext,
    userId: string,
): LiveQuery<SharedWorkout[]> {
    return createLiveQuery(account, (reader) => {
        const workoutIds = selectWorkoutIds(reader, userId);
        if (!workoutIds) return { value: undefined };
        return selectWorkoutPages(reader, workoutIds, selectSharedWorkout);
    });
}

function computeLocalSplits(
    { storage }: AccountContext,
    { id, type }: Workout,
    units: Units,
): Split[] | null {
    const encodedTrack = storage.tryReadValue(trackFormat, id);
    if (encodedTrack === null) return null;
    return computeSplits(analyzeTrack(decodeTrack(encodedTrack), type), units);
}

/** The value is empty if the workout is not visible. */
export function createSplitsQuery(
    account: AccountContext,
    workoutId: string,
    units: Units,
): LiveQuery<Split[]> {
    let localSplits: Split[] | null = null;
    return createLiveQuery(account, (reader) => {
        const workout = selectWorkout(reader, workoutId);
        if (!workout) return { value: workout === null ? [] : undefined };

        localSplits ??= computeLocalSplits(account, workout, units);
        const splits = localSplits ?? reader.readValue(getSplitsSource(workoutId, units));
        return { value: splits === null ? [] : splits };
    });
}
