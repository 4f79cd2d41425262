import { nanoid } from 'nanoid';

import { type ReportReason, reportReasonSchema } from '@/domain/schema';
import { communityWriteOperation } from '@/sync';
import { getCommentsSource, getWorkoutSource } from '@/sync/community';

import type { AccountContext } from '../account-context';

export const REPORT_REASONS = reportReasonSchema.options;

/** The `userId` of a workout or a comment is its author. It can be omitted while a query shows it. */
export type ReportTarget =
    | { type: 'user'; userId: string }
    | { type: 'workout'; workoutId: string; userId?: string }
    | { type: 'comment'; workoutId: string; commentId: string; userId?: string };

function findAuthorId({ sources }: AccountContext, target: ReportTarget): string | undefined {
    if (target.type === 'user' || target.userId) return target.userId;
    if (target.type === 'workout') {
        return sources.getSnapshot(getWorkoutSource(target.workoutId))?.value?.userId;
    }
    const comments = sources.getSnapshot(getCommentsSource(target.workoutId))?.value;
    return comments?.find(({ id }) => id === target.commentId)?.userId;
}

export function reportContent(
    account: AccountContext,
    target: ReportTarget,
    reason: ReportReason,
): void {
    const userId = findAuthorId(account, target);
    if (!userId)
        throw new Error(`target ${JSON.stringify(target)} has no userId and is not loaded`);

    account.outbox.enqueueEntry(communityWriteOperation, {
        type: 'reportContent',
        reportId: nanoid(),
        target: { ...target, userId },
        reason,
    });
}
