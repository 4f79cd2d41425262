import type { SourceCache } from '@/storage/source-cache';

import type { OperationContext } from '../operation';
import { getFeedSource } from './workout-sources';

export const FEED_CACHE_NAME = 'feed';

/** Returns the workout of a source key or a MediaStore path, or `null` if it has none. */
export function parseWorkoutId(path: string): string | null {
    const [collectionName, workoutId] = path.split('/');
    return collectionName === 'workouts' ? workoutId : null;
}

export function listCachedWorkoutIds(cache: SourceCache): string[] {
    return [
        ...new Set(cache.listKeys(FEED_CACHE_NAME).flatMap((key) => parseWorkoutId(key) ?? [])),
    ];
}

/** Removes another user's workout, with its images, from this device. */
export function evictSharedWorkout({ sources, media }: OperationContext, workoutId: string): void {
    const { cache } = sources;
    const isOfWorkout = (path: string): boolean => parseWorkoutId(path) === workoutId;

    const { key: feedKey, schema } = getFeedSource(1);
    const feed = cache.readSnapshot(feedKey, schema);
    if (feed) {
        const entries = feed.value.filter((entry) => entry.workoutId !== workoutId);
        cache.writeSnapshot(feedKey, { ...feed, value: entries });
    }
    cache.setKeys(
        FEED_CACHE_NAME,
        cache.listKeys(FEED_CACHE_NAME).filter((key) => !isOfWorkout(key)),
    );
    media.cache.evictImages(isOfWorkout).catch((error: unknown) => {
        console.warn(`Evicting the images of workoutId ${workoutId} failed`, error);
    });
}

export function evictWorkoutsOfAuthor(context: OperationContext, userId: string): void {
    const entries = context.sources.getSnapshot(getFeedSource(1))?.value ?? [];
    for (const { authorId, workoutId } of entries) {
        if (authorId === userId) evictSharedWorkout(context, workoutId);
    }
}
