import type { Plan } from '@/domain/schema';
import { endPlanOperation } from '@/sync';

import type { AccountContext } from '../account-context';

export function endPlan(
    { outbox }: AccountContext,
    planId: string,
    status: Exclude<Plan['status'], 'active'>,
): void {
    outbox.enqueueEntry(endPlanOperation, { planId, status });
}
