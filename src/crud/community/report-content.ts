import { nanoid } from 'nanoid';

import type { ReportReason, ReportTarget } from '@/domain/schema';
import { communityWriteOperation } from '@/sync';

import type { AccountContext } from '../account-context';

export function reportContent(
    { outbox }: AccountContext,
    target: ReportTarget,
    reason: ReportReason,
): void {
    outbox.enqueueEntry(communityWriteOperation, {
        type: 'reportContent',
        reportId: nanoid(),
        target,
        reason,
    });
}
