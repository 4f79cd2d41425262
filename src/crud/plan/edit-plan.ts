import { canLinkWorkout } from '@/domain/plan-state';
import { listEditedPlanWorkoutIds, type PlanEdit, type Workout } from '@/domain/schema';
import { readPlanWorkouts } from '@/storage/plans';
import { editPlanOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { getPlanWorkout } from './get-plan-workout';

interface EditRequest {
    planId: string;
    edit: PlanEdit;
    isAutomatic: boolean;
}

function enqueueEdit({ storage, outbox }: AccountContext, request: EditRequest): void {
    const { planId, edit } = request;
    const editedIds = listEditedPlanWorkoutIds(edit);
    // The server ignores an edit of a done day, so the deletion of its workout must arrive first.
    const prerequisiteWorkoutIds = readPlanWorkouts(storage, planId)
        .filter(({ id }) => editedIds.includes(id))
        .flatMap(({ workoutId }) => workoutId ?? []);
    if (edit.type === 'link') prerequisiteWorkoutIds.push(edit.workoutId);

    outbox.enqueueEntry(editPlanOperation, { ...request, prerequisiteWorkoutIds });
}

export function editPlan(account: AccountContext, planId: string, edit: PlanEdit): void {
    enqueueEdit(account, { planId, edit, isAutomatic: false });
}

/**
 * Marks the day of `workout.planWorkoutId` as done. A trigger also links a workout some time after
 * its upload; the edit keeps the day done until the server's record is local.
 */
export function linkSavedWorkout(account: AccountContext, workout: Workout): void {
    if (workout.planWorkoutId === null) return;
    const records = getPlanWorkout(account, workout.planWorkoutId);
    if (records?.plan.status !== 'active') return;
    const { plan, planWorkout } = records;
    if (!canLinkWorkout(planWorkout, plan, workout)) return;

    const edit: PlanEdit = { type: 'link', planWorkoutId: planWorkout.id, workoutId: workout.id };
    enqueueEdit(account, { planId: plan.id, edit, isAutomatic: true });
}
