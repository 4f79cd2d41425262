import type { PlanRecords } from '@/domain/plan-state';
import { activePlanIdFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';
import { readPlanRecords } from './read-plan-records';

/** `planWorkouts` is in date order. */
export type ActivePlan = PlanRecords;

export function getActivePlan(account: AccountContext): ActivePlan | null {
    const planId = account.storage.tryReadValue(activePlanIdFormat);
    if (planId === null) return null;
    const records = readPlanRecords(account, planId);
    return records?.plan.status === 'active' ? records : null;
}
