import { z } from 'zod';

import {
    watchComments,
    watchFeed,
    watchOwnReaction,
    watchPhotos,
    watchReactions,
    watchSharedWorkoutIds,
    watchSplits,
    watchWorkout,
} from '@/api';
import {
    type Comment,
    commentSchema,
    type FeedEntry,
    feedEntrySchema,
    type Photo,
    photoSchema,
    type Reaction,
    reactionSchema,
    type Split,
    splitSchema,
    type Units,
    type Workout,
    workoutSchema,
} from '@/domain/schema';
import { getOwnPhotosKey } from '@/storage/workouts';

import type { RemoteSource } from './remote-source';

// A paginated source has one extra item, which shows whether another page exists.
export const WORKOUT_PAGE_SIZE = 10;
export const REACTION_PAGE_SIZE = 50;
export const COMMENT_PAGE_SIZE = 20;

const feedEntriesSchema = z.array(feedEntrySchema);
const workoutIdsSchema = z.array(z.string());
const optionalWorkoutSchema = workoutSchema.nullable();
const optionalSplitsSchema = z.array(splitSchema).nullable();
const photosSchema = z.array(photoSchema);
const optionalReactionSchema = reactionSchema.nullable();
const reactionsSchema = z.array(reactionSchema);
const commentsSchema = z.array(commentSchema);

export function getFeedSource(pageCount: number): RemoteSource<FeedEntry[]> {
    return {
        key: `feed/${pageCount}`,
        schema: feedEntriesSchema,
        watchValue: (api, observer) => watchFeed(api, pageCount * WORKOUT_PAGE_SIZE + 1, observer),
    };
}

export function getSharedWorkoutIdsSource(
    userId: string,
    pageCount: number,
): RemoteSource<string[]> {
    return {
        key: `users/${userId}/workouts/${pageCount}`,
        schema: workoutIdsSchema,
        refusedValue: [],
        watchValue: (api, observer) =>
            watchSharedWorkoutIds(api, userId, pageCount * WORKOUT_PAGE_SIZE + 1, observer),
    };
}

export function getWorkoutSource(workoutId: string): RemoteSource<Workout | null> {
    return {
        key: `workouts/${workoutId}`,
        schema: optionalWorkoutSchema,
        refusedValue: null,
        watchValue: (api, observer) => watchWorkout(api, workoutId, observer),
        applyWrite(workout, write) {
            if (!workout || !('expectedCount' in write)) return workout;
            if (write.workoutId !== workoutId || write.expectedCount === null) return workout;
            const countField = write.type === 'setReaction' ? 'reactionCount' : 'commentCount';
            return { ...workout, [countField]: write.expectedCount };
        },
    };
}

export function getSplitsSource(workoutId: string, units: Units): RemoteSource<Split[] | null> {
    return {
        key: `workouts/${workoutId}/splits/${units}`,
        schema: optionalSplitsSchema,
        refusedValue: null,
        watchValue: (api, observer) => watchSplits(api, workoutId, units, observer),
    };
}

export function getPhotosSource(workoutId: string): RemoteSource<Photo[]> {
    return {
        key: `workouts/${workoutId}/photos`,
        schema: photosSchema,
        refusedValue: [],
        watchValue: (api, observer) => watchPhotos(api, workoutId, observer),
    };
}

/** The photos of one of the account's workouts, which are listed offline too. */
export function getOwnPhotosSource(workoutId: string): RemoteSource<Photo[]> {
    return {
        ...getPhotosSource(workoutId),
        key: getOwnPhotosKey(workoutId),
        initialValue: [],
        isAlwaysStored: true,
        applyWrite(photos, write) {
            if (!('photo' in write) || write.photo.workoutId !== workoutId) return photos;
            const { type, photo } = write;
            if (type === 'removePhoto') return photos.filter(({ id }) => id !== photo.id);
            return photos.some(({ id }) => id === photo.id) ? photos : [...photos, photo];
        },
    };
}

export function getOwnReactionSource(workoutId: string): RemoteSource<Reaction | null> {
    return {
        key: `workouts/${workoutId}/ownReaction`,
        schema: optionalReactionSchema,
        watchValue: (api, observer) => watchOwnReaction(api, workoutId, observer),
        applyWrite(reaction, write) {
            if (write.type !== 'setReaction' || write.workoutId !== workoutId) return reaction;
            return write.hasReacted ? reactionSchema.parse(write) : null;
        },
    };
}

export function getReactionsSource(workoutId: string, pageCount: number): RemoteSource<Reaction[]> {
    return {
        key: `workouts/${workoutId}/reactions/${pageCount}`,
        schema: reactionsSchema,
        refusedValue: [],
        watchValue: (api, observer) =>
            watchReactions(api, workoutId, pageCount * REACTION_PAGE_SIZE + 1, observer),
        applyWrite(reactions, write) {
            if (write.type !== 'setReaction' || write.workoutId !== workoutId) return reactions;
            const otherReactions = reactions.filter(({ userId }) => userId !== write.userId);
            return write.hasReacted
                ? [reactionSchema.parse(write), ...otherReactions]
                : otherReactions;
        },
    };
}

export function getCommentsSource(workoutId: string, pageCount: number): RemoteSource<Comment[]> {
    return {
        key: `workouts/${workoutId}/comments/${pageCount}`,
        schema: commentsSchema,
        refusedValue: [],
        watchValue: (api, observer) =>
            watchComments(api, workoutId, pageCount * COMMENT_PAGE_SIZE + 1, observer),
        applyWrite(comments, write) {
            if (write.type === 'deleteComment' && write.workoutId === workoutId) {
                return comments.filter(({ id }) => id !== write.commentId);
            }
            if (write.type !== 'addComment' || write.workoutId !== workoutId) return comments;
            const isListed = comments.some(({ id }) => id === write.id);
            return isListed ? comments : [commentSchema.parse(write), ...comments];
        },
    };
}
