import type { Firestore } from 'firebase-admin/firestore';

import type { CallableRequest, ContentReport, ReportTarget } from '@/domain/schema';

import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';
import { isAccepted, isShared } from './access';
import { getFollowRef, getWorkoutRef } from './references';

/** Resolves to `null` unless `target` exists, is by `target.userId` and is visible to `viewerId`. */
async function readVisibleText(
    firestore: Firestore,
    viewerId: string,
    target: ReportTarget,
): Promise<string | null> {
    if (target.type === 'user') {
        const profile = await firestore.doc(`users/${target.userId}`).get();
        return profile.get('displayName') ?? null;
    }

    const workout = await getWorkoutRef(firestore, target.workoutId).get();
    if (!workout.exists) return null;
    const ownerId = workout.get('userId');
    if (ownerId !== viewerId) {
        const follow = await getFollowRef(firestore, viewerId, ownerId).get();
        if (!isShared(workout) || !isAccepted(follow)) return null;
    }

    if (target.type === 'workout') {
        const text = `${workout.get('title')}\n${workout.get('notes')}`.trim();
        return ownerId === target.userId ? text : null;
    }
    const comment = await workout.ref.collection('comments').doc(target.commentId).get();
    return comment.get('userId') === target.userId ? comment.get('text') : null;
}

/**
 * An author can delete or hide content while its report is queued. The profile then becomes the
 * target, so the report is kept and nothing that `reporterId` cannot read is copied.
 */
async function resolveTarget(
    firestore: Firestore,
    reporterId: string,
    requestedTarget: ReportTarget,
): Promise<Pick<ContentReport, 'target' | 'text'> | null> {
    const authorTarget: ReportTarget = { type: 'user', userId: requestedTarget.userId };
    for (const target of [requestedTarget, authorTarget]) {
        const text = await readVisibleText(firestore, reporterId, target);
        if (text !== null) return { target, text };
    }
    return null;
}

/** Idempotent by `reportId`: a repeated call keeps the first copy of the text. */
export async function reportContent(
    { firestore, getNowMs }: FunctionDependencies,
    reporterId: string,
    { reportId, target, reason }: CallableRequest<'reportContent'>,
): Promise<void> {
    const content = await resolveTarget(firestore, reporterId, target);
    if (!content) return;

    const createdAt = getNowMs();
    const report: ContentReport = { ...content, reporterId, reason, status: 'open', createdAt };
    const reportRef = firestore.doc(`contentReports/${reporterId}_${reportId}`);
    await firestore.runTransaction(async (transaction) => {
        const storedReport = await transaction.get(reportRef);
        if (!storedReport.exists) transaction.create(reportRef, addDocumentMetadata(report));
    });
}
