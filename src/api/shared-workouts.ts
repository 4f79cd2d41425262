import {
    collection,
    type CollectionReference,
    doc,
    documentId,
    limit,
    orderBy,
    query,
    where,
} from 'firebase/firestore';
import { z } from 'zod';

import {
    type Comment,
    commentSchema,
    type FeedEntry,
    feedEntrySchema,
    type Reaction,
    reactionSchema,
    type Split,
    splitSchema,
    type Units,
    type Workout,
    workoutSchema,
} from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';

import type { AccountApi } from './account-api';
import { type ValueObserver, watchOptionalDocument, watchQuery } from './watch-value';
import { createDocument, deleteDocument } from './write-document';

const splitsDocumentSchema = z
    .object({ splits: z.array(splitSchema) })
    .transform(({ splits }) => splits);
const workoutIdSchema = workoutSchema.pick({ id: true }).transform(({ id }) => id);

function getFeedRef(api: AccountApi): CollectionReference {
    return collection(api.firestore, 'users', api.userId, 'feed');
}

function getReactionsRef(api: AccountApi, workoutId: string): CollectionReference {
    return collection(api.firestore, 'workouts', workoutId, 'reactions');
}

function getCommentsRef(api: AccountApi, workoutId: string): CollectionReference {
    return collection(api.firestore, 'workouts', workoutId, 'comments');
}

/** Newest first. */
export function watchFeed(
    api: AccountApi,
    maxCount: number,
    observer: ValueObserver<FeedEntry[]>,
): Unsubscribe {
    const feedQuery = query(getFeedRef(api), orderBy('startedAt', 'desc'), limit(maxCount));
    return watchQuery(feedQuery, feedEntrySchema, observer);
}

/** `workoutIds` must have 1 to 30 items. */
export function watchFeedEntries(
    api: AccountApi,
    workoutIds: string[],
    observer: ValueObserver<FeedEntry[]>,
): Unsubscribe {
    const entryQuery = query(getFeedRef(api), where(documentId(), 'in', workoutIds));
    return watchQuery(entryQuery, feedEntrySchema, observer);
}

/** Newest first. */
export function watchSharedWorkoutIds(
    api: AccountApi,
    userId: string,
    maxCount: number,
    observer: ValueObserver<string[]>,
): Unsubscribe {
    const workoutQuery = query(
        collection(api.firestore, 'workouts'),
        where('userId', '==', userId),
        where('visibility', '==', 'followers'),
        orderBy('startedAt', 'desc'),
        limit(maxCount),
    );
    return watchQuery(workoutQuery, workoutIdSchema, observer);
}

export function watchWorkout(
    api: AccountApi,
    workoutId: string,
    observer: ValueObserver<Workout | null>,
): Unsubscribe {
    return watchOptionalDocument(
        doc(api.firestore, 'workouts', workoutId),
        workoutSchema,
        observer,
    );
}

export function watchSplits(
    api: AccountApi,
    workoutId: string,
    units: Units,
    observer: ValueObserver<Split[] | null>,
): Unsubscribe {
    const reference = doc(api.firestore, 'workouts', workoutId, 'splits', units);
    return watchOptionalDocument(reference, splitsDocumentSchema, observer);
}

export function watchOwnReaction(
    api: AccountApi,
    workoutId: string,
    observer: ValueObserver<Reaction | null>,
): Unsubscribe {
    const reference = doc(getReactionsRef(api, workoutId), api.userId);
    return watchOptionalDocument(reference, reactionSchema, observer);
}

/** Newest first. */
export function watchReactions(
    api: AccountApi,
    workoutId: string,
    maxCount: number,
    observer: ValueObserver<Reaction[]>,
): Unsubscribe {
    return watchQuery(
        query(getReactionsRef(api, workoutId), orderBy('updatedAt', 'desc'), limit(maxCount)),
        reactionSchema,
        observer,
    );
}

/** Newest first by the server's clock, so that a wrong device clock cannot reorder a conversation. */
export function watchComments(
    api: AccountApi,
    workoutId: string,
    maxCount: number,
    observer: ValueObserver<Comment[]>,
): Unsubscribe {
    return watchQuery(
        query(getCommentsRef(api, workoutId), orderBy('updatedAt', 'desc'), limit(maxCount)),
        commentSchema,
        observer,
    );
}

export function createReaction(api: AccountApi, reaction: Reaction): Promise<void> {
    return createDocument(api, doc(getReactionsRef(api, reaction.workoutId), api.userId), reaction);
}

export function deleteOwnReaction(api: AccountApi, workoutId: string): Promise<void> {
    return deleteDocument(api, doc(getReactionsRef(api, workoutId), api.userId));
}

export function createComment(api: AccountApi, comment: Comment): Promise<void> {
    return createDocument(api, doc(getCommentsRef(api, comment.workoutId), comment.id), comment);
}

export function deleteOwnComment(
    api: AccountApi,
    workoutId: string,
    commentId: string,
): Promise<void> {
    return deleteDocument(api, doc(getCommentsRef(api, workoutId), commentId));
}
