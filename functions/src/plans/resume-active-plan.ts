import { getLocalDate } from '@/domain/dates';
import { getEntitlementStatus, getFreezeDate, resumePlan } from '@/domain/plan-state';
import type { Entitlement } from '@/domain/schema';

import type { PlanRepository } from './plan-repository';

/** Times are epoch milliseconds. */
interface Renewal {
    previousEntitlement: Entitlement | null;
    /** The start of the billing period that the store reported. */
    startedAt: number;
    /** The expiry of the new entitlement. */
    expiresAt: number;
    nowMs: number;
}

/**
 * Applies `resumePlan` to the active plan after a lapse. The caller writes the new entitlement in
 * the same transaction, so the plan changes once for each lapse.
 */
export async function resumeActivePlan(
    repository: PlanRepository,
    { previousEntitlement, startedAt, expiresAt, nowMs }: Renewal,
): Promise<void> {
    if (getEntitlementStatus(previousEntitlement, nowMs) !== 'lapsed') return;
    const plan = await repository.readActivePlan();
    if (!plan) return;

    const freezeDate = getFreezeDate(previousEntitlement, nowMs, plan);
    // A period that starts by freezeDate leaves no day unpaid, however late it is reported.
    if (!freezeDate || getLocalDate(startedAt, plan.utcOffsetMin) <= freezeDate) return;

    // If the reported period has already expired, the plan is frozen again from that date.
    const resumeDate = getLocalDate(Math.min(nowMs, expiresAt), plan.utcOffsetMin);
    const planWorkouts = await repository.queryPlanWorkouts('planId', plan.id);
    const changes = resumePlan({ plan, planWorkouts }, freezeDate, resumeDate);
    if (!changes) return;
    repository.writePlan(changes.plan);
    repository.writePlanWorkouts(changes.planWorkouts);
}
