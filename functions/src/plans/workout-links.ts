import { applyPlanEdit, canLinkWorkout } from '@/domain/plan-state';
import { type Plan, type PlanWorkout, workoutSchema } from '@/domain/schema';

import type { FunctionDependencies } from '../dependencies';
import { type LinkableWorkout, PlanRepository } from './plan-repository';

const createdWorkoutSchema = workoutSchema.pick({ id: true, userId: true, planWorkoutId: true });

/** Returns `planWorkout` done by the first of `workouts` that matches it, or `null` if unchanged. */
export function linkMatchingWorkout(
    plan: Plan,
    planWorkout: PlanWorkout,
    workouts: LinkableWorkout[],
): PlanWorkout | null {
    const workout = workouts.find((candidate) => canLinkWorkout(planWorkout, plan, candidate));
    if (!workout) return null;
    const edit = { type: 'link', planWorkoutId: planWorkout.id, workoutId: workout.id } as const;
    return applyPlanEdit([planWorkout], edit).at(0) ?? null;
}

/**
 * Marks the plan workout of a new workout as done. An upload can arrive after the entitlement or
 * the plan has ended, so neither has to be active.
 */
export async function linkCreatedWorkout(
    { firestore }: FunctionDependencies,
    workoutDocument: unknown,
): Promise<void> {
    const { data } = createdWorkoutSchema.safeParse(workoutDocument);
    if (!data?.planWorkoutId) return;
    const { id: workoutId, userId, planWorkoutId } = data;

    await firestore.runTransaction(async (transaction) => {
        const repository = new PlanRepository(firestore, transaction, userId);
        // The event can be delivered after the deletion of the workout.
        const workout = await repository.readWorkout(workoutId);
        const [planWorkout] = await repository.readPlanWorkouts([planWorkoutId]);
        if (!workout || !planWorkout) return;

        const plan = await repository.readPlan(planWorkout.planId);
        const linkedDay = plan && linkMatchingWorkout(plan, planWorkout, [workout]);
        if (linkedDay) repository.writePlanWorkouts([linkedDay]);
    });
}

/** Removes the link to `workoutId`. Another workout recorded for the same session replaces it. */
export async function unlinkWorkout(repository: PlanRepository, workoutId: string): Promise<void> {
    const linkedDays = await repository.queryPlanWorkouts('workoutId', workoutId);
    const changes = linkedDays.map(async (day) => {
        const plan = await repository.readPlan(day.planId);
        const recordedWorkouts = await repository.queryRecordedWorkouts(day.id);
        const otherWorkouts = recordedWorkouts.filter(({ id }) => id !== workoutId);
        const unlinkedDay: PlanWorkout = { ...day, status: 'scheduled', workoutId: null };
        return (plan && linkMatchingWorkout(plan, unlinkedDay, otherWorkouts)) ?? unlinkedDay;
    });
    repository.writePlanWorkouts(await Promise.all(changes));
}
