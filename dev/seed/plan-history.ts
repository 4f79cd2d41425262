import { randomLcg } from 'd3-random';

import { addDays, getWeekday, type LocalDate, resolveLocalTimeMs } from '@/domain/dates';
import { createPlanRecords, type PlanRecords } from '@/domain/plan-state';
import type { Entitlement, Plan, PlanWorkout } from '@/domain/schema';
import { type ClockService, getToday } from '@/services/clock';

import type { TestLoginKey } from '../test-logins';
import { SEED_ACCOUNTS } from './accounts';
import { generateSessionTrack } from './generate-session-track';
import type { SeedWorkout } from './history';

export interface PlanHistory extends PlanRecords {
    entitlement: Entitlement;
    workouts: SeedWorkout[];
}

const SUBSCRIPTION_DAY_COUNT = 365;
const NOON_MINUTE = 12 * 60;
const EARLIEST_START_MINUTE = 6 * 60 + 15;
const START_RANGE_MIN = 75;
// Indexes into the past sessions.
const SKIPPED_SESSION_INDEX = 4;
const MISSED_SESSION_INDEX = 10;

function createSessionWorkout(
    plan: Plan,
    planWorkout: PlanWorkout,
    clock: ClockService,
    random: () => number,
): SeedWorkout {
    const startMinute = EARLIEST_START_MINUTE + Math.round(START_RANGE_MIN * random());
    return {
        recording: {
            id: `${plan.id}-${planWorkout.date}`,
            type: plan.sport,
            source: 'phone',
            startedAt: resolveLocalTimeMs(planWorkout.date, startMinute, clock),
            utcOffsetMin: plan.utcOffsetMin,
            planWorkoutId: planWorkout.id,
            track: generateSessionTrack(planWorkout.segments, random()),
        },
        patch: {},
    };
}

/** Every session before `endDate` is done, except one that is skipped and one that is missed. */
function completeSessions(
    { plan, planWorkouts }: PlanRecords,
    endDate: LocalDate,
    clock: ClockService,
): Pick<PlanHistory, 'planWorkouts' | 'workouts'> {
    const pastSessions = planWorkouts.filter(({ kind, date }) => kind !== 'rest' && date < endDate);
    const random = randomLcg(planWorkouts.length);
    const workouts: SeedWorkout[] = [];

    function completeDay(planWorkout: PlanWorkout): PlanWorkout {
        const sessionIndex = pastSessions.indexOf(planWorkout);
        if (sessionIndex === -1 || sessionIndex === MISSED_SESSION_INDEX) return planWorkout;
        if (sessionIndex === SKIPPED_SESSION_INDEX) return { ...planWorkout, status: 'skipped' };

        const workout = createSessionWorkout(plan, planWorkout, clock, random);
        workouts.push(workout);
        return { ...planWorkout, status: 'done', workoutId: workout.recording.id };
    }

    return { planWorkouts: planWorkouts.map(completeDay), workouts };
}

/** Returns `null` for a test login without a plan. */
export function createPlanHistory(
    loginKey: TestLoginKey,
    userId: string,
    clock: ClockService,
): PlanHistory | null {
    const seedPlan = SEED_ACCOUNTS[loginKey].plan;
    if (!seedPlan) return null;

    const { ageDays, lapseAgeDays, ...input } = seedPlan;
    const today = getToday(clock);
    const startDate = addDays(today, -ageDays);
    const lapseDate = lapseAgeDays === undefined ? null : addDays(today, -lapseAgeDays);
    const expiryDate = lapseDate ?? addDays(startDate, SUBSCRIPTION_DAY_COUNT);
    const records = createPlanRecords({
        planId: `${loginKey}-plan`,
        userId,
        input: { ...input, startDate, longDay: getWeekday(addDays(startDate, -1)) },
        utcOffsetMin: clock.getUtcOffsetMin(clock.getWallTimeMs()),
        nowMs: resolveLocalTimeMs(startDate, 0, clock),
    });

    return {
        plan: records.plan,
        ...completeSessions(records, lapseDate ?? today, clock),
        entitlement: {
            isSubscriber: lapseDate === null,
            subscriptionExpiresAt: resolveLocalTimeMs(expiryDate, NOON_MINUTE, clock),
        },
    };
}
