// An interaction is a reaction or a comment.
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';
import { HttpsError } from 'firebase-functions/https';

import { type CallableRequest, commentSchema, reactionSchema } from '@/domain/schema';

import { deleteDocuments, splitIntoBatches } from '../batches';
import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { type NotificationCause, syncNotification } from './notifications';
import { getNotificationsRef, getWorkoutRef } from './references';

function getReactionCause(snapshot: DocumentSnapshot): NotificationCause | null {
    const { data: reaction } = reactionSchema.safeParse(snapshot.data());
    if (!reaction) return null;
    return { type: 'reaction', actorId: reaction.userId, workoutId: reaction.workoutId };
}

function getCommentCause(snapshot: DocumentSnapshot): NotificationCause | null {
    const { data: comment } = commentSchema.safeParse(snapshot.data());
    if (!comment) return null;
    const { id, userId, workoutId, text } = comment;
    return { type: 'comment', actorId: userId, workoutId, commentId: id, text };
}

/** Recounts, because an increment would apply twice if the event is delivered twice. */
async function syncInteraction(
    dependencies: FunctionDependencies,
    { ref: interactionRef }: DocumentSnapshot,
    countField: 'reactionCount' | 'commentCount',
    getCause: (interaction: DocumentSnapshot) => NotificationCause | null,
): Promise<void> {
    const { firestore } = dependencies;
    const collectionRef = interactionRef.parent;
    const workoutRef = collectionRef.parent;
    if (!workoutRef) throw new Error(`${interactionRef.path} must be in a workout's subcollection`);
    const notificationId = `${collectionRef.id}:${workoutRef.id}:${interactionRef.id}`;

    await firestore.runTransaction(async (transaction) => {
        const [workout, interaction] = await transaction.getAll(workoutRef, interactionRef);
        // handleWorkoutWrite deletes the notifications of a deleted workout.
        if (!workout.exists) return;
        const ownerId = workout.get('userId');
        const [aggregate, notification] = await Promise.all([
            transaction.get(collectionRef.count()),
            transaction.get(getNotificationsRef(firestore, ownerId).doc(notificationId)),
        ]);

        const { count } = aggregate.data();
        if (count !== workout.get(countField)) {
            transaction.update(workoutRef, addDocumentMetadata({ [countField]: count }));
        }
        const cause = interaction.get('userId') === ownerId ? null : getCause(interaction);
        syncNotification(dependencies, transaction, notification, cause);
    });
}

export function handleReactionWrite(
    dependencies: FunctionDependencies,
    { after }: Change<DocumentSnapshot>,
): Promise<void> {
    return syncInteraction(dependencies, after, 'reactionCount', getReactionCause);
}

export function handleCommentWrite(
    dependencies: FunctionDependencies,
    { after }: Change<DocumentSnapshot>,
): Promise<void> {
    return syncInteraction(dependencies, after, 'commentCount', getCommentCause);
}

/** Deletes any user's comment on a workout of `userId`. */
export async function deleteComment(
    { firestore }: FunctionDependencies,
    userId: string,
    { workoutId, commentId }: CallableRequest<'deleteComment'>,
): Promise<void> {
    const workout = await getWorkoutRef(firestore, workoutId).get();
    if (!workout.exists) return;
    if (workout.get('userId') !== userId) {
        throw new HttpsError('permission-denied', `workoutId ${workoutId} has another owner`);
    }
    await workout.ref.collection('comments').doc(commentId).delete();
}

/** Deletes the reactions and comments of `authorId` on the workouts of `ownerId`. */
export async function deleteInteractions(
    { firestore }: FunctionDependencies,
    authorId: string,
    ownerId: string,
): Promise<void> {
    for (const collectionId of ['comments', 'reactions']) {
        const { docs } = await firestore
            .collectionGroup(collectionId)
            .where('userId', '==', authorId)
            .select('workoutId')
            .get();
        for (const interactions of splitIntoBatches(docs)) {
            const workouts = await firestore.getAll(
                ...interactions.map((snapshot) =>
                    getWorkoutRef(firestore, snapshot.get('workoutId')),
                ),
                { fieldMask: ['userId'] },
            );
            await deleteDocuments(
                firestore,
                interactions.filter((_, index) => workouts[index].get('userId') === ownerId),
            );
        }
    }
}
