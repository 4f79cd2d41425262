import type { LocalDate } from '../dates';
import type { Plan, PlanEdit, PlanWorkout, Workout } from '../schema';

type SwapEdit = Extract<PlanEdit, { type: 'swap' }>;

function canExchangeDates(first: PlanWorkout, second: PlanWorkout): boolean {
    return (
        first.id !== second.id &&
        first.planId === second.planId &&
        first.week === second.week &&
        first.status !== 'done' &&
        second.status !== 'done'
    );
}

/** One of the days can be before `today`, so that a missed session can be rescheduled. */
export function canSwapDays(first: PlanWorkout, second: PlanWorkout, today: LocalDate): boolean {
    return canExchangeDates(first, second) && (first.date >= today || second.date >= today);
}

export function canLinkWorkout(
    planWorkout: PlanWorkout,
    plan: Pick<Plan, 'sport'>,
    workout: Pick<Workout, 'type' | 'localDate'>,
): boolean {
    if (planWorkout.kind === 'rest' || planWorkout.date !== workout.localDate) return false;
    if (workout.type === plan.sport) return true;
    return workout.type === 'walk' && planWorkout.segments.every(({ effort }) => effort === 'walk');
}

function applySwap(planWorkouts: PlanWorkout[], { moves }: SwapEdit): PlanWorkout[] {
    const [first, second] = moves.map(({ planWorkoutId }) =>
        planWorkouts.find(({ id }) => id === planWorkoutId),
    );
    if (!first || !second || !canExchangeDates(first, second)) return [];
    // Only an exchange of the current dates keeps one entry on each date.
    if (moves[0].date !== second.date || moves[1].date !== first.date) return [];
    return [
        { ...first, date: second.date },
        { ...second, date: first.date },
    ];
}

/**
 * Returns the changed records, which are none if `edit` is repeated or stale. It ignores the
 * current date, because an edit can arrive late. The caller checks `canLinkWorkout` for a link.
 */
export function applyPlanEdit(planWorkouts: PlanWorkout[], edit: PlanEdit): PlanWorkout[] {
    if (edit.type === 'swap') return applySwap(planWorkouts, edit);

    const target = planWorkouts.find(({ id }) => id === edit.planWorkoutId);
    if (!target || target.kind === 'rest' || target.status === 'done') return [];
    if (edit.type === 'link') return [{ ...target, status: 'done', workoutId: edit.workoutId }];

    const status = edit.type === 'skip' ? 'skipped' : 'scheduled';
    return target.status === status ? [] : [{ ...target, status }];
}
