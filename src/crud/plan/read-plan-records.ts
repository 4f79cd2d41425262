import { applyPlanEdit, type PlanRecords } from '@/domain/plan-state';
import type { Plan, PlanWorkout } from '@/domain/schema';
import {
    activePlanIdFormat,
    deletedWorkoutFormat,
    outboxEntryFormat,
    planFormat,
    planWorkoutsFormat,
} from '@/storage/formats';
import { mergePlanWorkouts, readPlanWorkouts } from '@/storage/plans';
import type { StoredFormat, TypedStorage } from '@/storage/typed-storage';
import { isWorkoutDeleted } from '@/storage/workouts';
import { editPlanOperation, endPlanOperation, isLinkToDeletedWorkout } from '@/sync';

import type { AccountContext } from '../account-context';

/**
 * The formats whose changes can alter a plan read. Read after the current synchronous batch of
 * writes: the outbox lists an entry only after its write has been reported.
 */
export const PLAN_FORMATS: StoredFormat<unknown>[] = [
    activePlanIdFormat,
    planFormat,
    planWorkoutsFormat,
    outboxEntryFormat,
    deletedWorkoutFormat,
];

function applyPendingEnd({ outbox }: AccountContext, plan: Plan): Plan {
    const request = outbox.listPayloads(endPlanOperation).find(({ planId }) => planId === plan.id);
    return request && plan.status === 'active' ? { ...plan, status: request.status } : plan;
}

function unlinkDeletedWorkout(storage: TypedStorage, planWorkout: PlanWorkout): PlanWorkout {
    const { workoutId } = planWorkout;
    if (workoutId === null || !isWorkoutDeleted(storage, workoutId)) return planWorkout;
    return { ...planWorkout, status: 'scheduled', workoutId: null };
}

function readEditedPlanWorkouts({ storage, outbox }: AccountContext, plan: Plan): PlanWorkout[] {
    let planWorkouts = readPlanWorkouts(storage, plan.id).map((planWorkout) =>
        unlinkDeletedWorkout(storage, planWorkout),
    );
    for (const { planId, edit } of outbox.listPayloads(editPlanOperation)) {
        if (planId !== plan.id || isLinkToDeletedWorkout(storage, edit)) continue;
        planWorkouts = mergePlanWorkouts(planWorkouts, applyPlanEdit(planWorkouts, edit));
    }
    return planWorkouts;
}

/**
 * The server's records with the outbox applied, or `null` until they are local. Edits are not
 * written to those records, because no snapshot would revert a stale edit that the server ignores.
 */
export function readPlanRecords(account: AccountContext, planId: string): PlanRecords | null {
    const plan = account.storage.tryReadValue(planFormat, planId);
    if (!plan) return null;
    const planWorkouts = readEditedPlanWorkouts(account, plan);
    return planWorkouts.length > 0 ? { plan: applyPendingEnd(account, plan), planWorkouts } : null;
}
