import { parseWorkoutId } from '@/domain/community';
import type { SourceCache } from '@/storage/source-cache';

import type { OperationContext } from '../operation';
import { getFeedSource, getWorkoutSource } from './workout-sources';

export const FEED_CACHE_NAME = 'feed';

export function listCachedWorkoutIds(cache: SourceCache): string[] {
    return [
        ...new Set(cache.listKeys(FEED_CACHE_NAME).flatMap((key) => parseWorkoutId(key) ?? [])),
    ];
}

function evictWorkoutImages({ media }: OperationContext, workoutId: string): void {
    media.cache
        .evictImages((path) => parseWorkoutId(path) === workoutId)
        .catch((error: unknown) => {
            console.warn(`Evicting the images of workoutId ${workoutId} failed`, error);
        });
}

/** Removes another user's workout, with its images, from this device. */
export function evictSharedWorkout(context: OperationContext, workoutId: string): void {
    const { cache } = context.sources;
    const { key: feedKey, schema } = getFeedSource(1);
    const feed = cache.readSnapshot(feedKey, schema);
    if (feed) {
        const entries = feed.value.filter((entry) => entry.workoutId !== workoutId);
        cache.writeSnapshot(feedKey, { ...feed, value: entries });
    }
    cache.setKeys(
        FEED_CACHE_NAME,
        cache.listKeys(FEED_CACHE_NAME).filter((key) => parseWorkoutId(key) !== workoutId),
    );
    evictWorkoutImages(context, workoutId);
}

/** Evicts the images of another user's workout if no listener would report its withdrawal. */
export function evictUnwatchedWorkout(context: OperationContext, workoutId: string): void {
    const { sources } = context;
    const isWatched =
        sources.isWatched(getWorkoutSource(workoutId)) ||
        listCachedWorkoutIds(sources.cache).includes(workoutId);
    if (!isWatched) evictWorkoutImages(context, workoutId);
}

export function evictWorkoutsOfAuthor(context: OperationContext, userId: string): void {
    const entries = context.sources.getSnapshot(getFeedSource(1))?.value ?? [];
    for (const { authorId, workoutId } of entries) {
        if (authorId === userId) evictSharedWorkout(context, workoutId);
    }
}
