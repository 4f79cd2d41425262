import { HttpsError } from 'firebase-functions/https';

import { applyPlanEdit } from '@/domain/plan-state';
import {
    type CallableRequest,
    listEditedPlanWorkoutIds,
    type Plan,
    type PlanEdit,
    type PlanWorkout,
} from '@/domain/schema';

import type { FunctionDependencies } from '../dependencies';
import type { PlanRepository } from './plan-repository';
import { runSubscriberTransaction } from './subscriber-transaction';
import { linkMatchingWorkout } from './workout-links';

async function applyLink(
    repository: PlanRepository,
    plan: Plan,
    planWorkout: PlanWorkout,
    workoutId: string,
): Promise<PlanWorkout[]> {
    const workout = await repository.readWorkout(workoutId);
    if (!workout && (await repository.isUploadPending(workoutId))) {
        // The upload is in another outbox queue. The outbox retries after this code.
        throw new HttpsError('unavailable', `workoutId ${workoutId} is not uploaded yet`);
    }
    const linkedDay = workout && linkMatchingWorkout(plan, planWorkout, [workout]);
    return linkedDay ? [linkedDay] : [];
}

/** A workout that arrived before the swap did not match the date of its plan workout then. */
function linkSwappedDays(
    repository: PlanRepository,
    plan: Plan,
    swappedDays: PlanWorkout[],
): Promise<PlanWorkout[]> {
    return Promise.all(
        swappedDays.map(async (day) => {
            const workouts = await repository.queryRecordedWorkouts(day.id);
            return linkMatchingWorkout(plan, day, workouts) ?? day;
        }),
    );
}

async function computeChanges(
    repository: PlanRepository,
    plan: Plan,
    edit: PlanEdit,
): Promise<PlanWorkout[]> {
    const storedDays = await repository.readPlanWorkouts(listEditedPlanWorkoutIds(edit));
    const targets = storedDays.filter(({ planId }) => planId === plan.id);
    const changes = applyPlanEdit(targets, edit);
    if (changes.length === 0) return [];

    if (edit.type === 'link') return applyLink(repository, plan, targets[0], edit.workoutId);
    if (edit.type === 'swap') return linkSwappedDays(repository, plan, changes);
    return changes;
}

/** Ignores an edit that no longer applies. */
export function editPlan(
    dependencies: FunctionDependencies,
    userId: string,
    { planId, edit }: CallableRequest<'editPlan'>,
): Promise<void> {
    return runSubscriberTransaction(dependencies, userId, async (repository) => {
        const plan = await repository.readPlan(planId);
        if (plan?.status !== 'active') return;
        repository.writePlanWorkouts(await computeChanges(repository, plan, edit));
    });
}
