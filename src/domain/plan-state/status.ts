import { getLocalDate, type LocalDate } from '../dates';
import type { Entitlement, Plan, PlanWorkout, PlanWorkoutStatus } from '../schema';

type EntitlementStatus = 'free' | 'active' | 'lapsed';

/** `isSubscriber` alone is insufficient: the server clears it some time after the expiry. */
export function getEntitlementStatus(
    entitlement: Entitlement | null,
    nowMs: number,
): EntitlementStatus {
    if (!entitlement || entitlement.subscriptionExpiresAt === null) return 'free';
    const isActive = entitlement.isSubscriber && nowMs < entitlement.subscriptionExpiresAt;
    return isActive ? 'active' : 'lapsed';
}

/** The local date of the lapse, which is the first frozen day. `null` unless lapsed. */
export function getFreezeDate(
    entitlement: Entitlement | null,
    nowMs: number,
    plan: Pick<Plan, 'utcOffsetMin'>,
): LocalDate | null {
    const expiresAt = entitlement?.subscriptionExpiresAt ?? null;
    if (expiresAt === null || getEntitlementStatus(entitlement, nowMs) === 'active') return null;
    return getLocalDate(Math.min(expiresAt, nowMs), plan.utcOffsetMin);
}

export function getPlanWorkoutStatus(
    { status, kind, date }: PlanWorkout,
    today: LocalDate,
    freezeDate: LocalDate | null,
): PlanWorkoutStatus {
    if (status !== 'scheduled' || kind === 'rest') return status;
    const isFrozen = freezeDate !== null && date >= freezeDate;
    return date < today && !isFrozen ? 'missed' : 'scheduled';
}
