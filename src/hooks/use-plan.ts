import type { UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { editPlan, endPlan, getActivePlan, isWorkoutLinked, PLAN_FORMATS } from '@/crud/plan';
import { computeTotals, type Totals } from '@/domain/history';
import { createPlanSchedule, type PlanSchedule } from '@/domain/plan-schedule';
import { getFreezeDate } from '@/domain/plan-state';
import type { PlanEdit, PlanWorkout, Workout } from '@/domain/schema';

import { useClockValue } from './use-clock-value';
import { useLocalMutation, useLocalQuery } from './use-local-query';
import { useSession } from './use-session';
import { useEffectiveEntitlement } from './use-subscription';
import { useToday } from './use-today';
import { useWorkoutSummaries } from './use-workouts';

/** `null` if no plan is active. */
export function usePlanSchedule(): PlanSchedule | null {
    const session = useSession();
    const today = useToday();
    const entitlement = useEffectiveEntitlement();
    const activePlan = useLocalQuery({
        queryKey: ['activePlan'],
        formats: PLAN_FORMATS,
        readData: () => getActivePlan(session),
    });
    const freezeDate = useClockValue(
        (clock) => activePlan && getFreezeDate(entitlement, clock.getWallTimeMs(), activePlan.plan),
    );

    return useMemo(
        () => activePlan && createPlanSchedule(activePlan, today, freezeDate),
        [activePlan, today, freezeDate],
    );
}

/** True if `workout` was started from a plan, or was linked to one afterwards. */
export function useIsPlanWorkout({ id, planWorkoutId }: Workout): boolean {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['isPlanWorkout', id],
        formats: PLAN_FORMATS,
        readData: () => planWorkoutId !== null || isWorkoutLinked(session, id),
    });
}

/** The totals of the workouts linked to `days`, which are in date order. */
export function useLinkedTotals(days: PlanWorkout[]): Totals {
    const workouts = useWorkoutSummaries({
        startDate: days[0].date,
        endDate: days[days.length - 1].date,
    });
    const linkedIds = new Set(days.map(({ workoutId }) => workoutId));

    return computeTotals(workouts.filter(({ id }) => linkedIds.has(id)));
}

export function useEditPlanMutation(planId: string): UseMutationResult<void, Error, PlanEdit> {
    const session = useSession();

    return useLocalMutation((edit: PlanEdit) => editPlan(session, planId, edit));
}

export function useEndPlanMutation(
    planId: string,
): UseMutationResult<void, Error, 'completed' | 'abandoned'> {
    const session = useSession();

    return useLocalMutation((status: 'completed' | 'abandoned') =>
        endPlan(session, planId, status),
    );
}
