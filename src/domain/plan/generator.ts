import { addDays, DAYS_PER_WEEK } from '../dates';
import type { PlanDay, PlanInput } from '../schema/plan';
import { METERS_PER_UNIT } from '../units';
import { createPlanContext, type PlanContext } from './context';
import { estimateSegment, estimateSession } from './estimates';
import { DISTANCE_STEP_KM, getTargetLongKm } from './long-distance';
import {
    createGoalSession,
    createLongSession,
    createRunWalkSession,
    getSessionMinutes,
    type Session,
} from './sessions';
import type { Phase } from './templates/types';
import { createWeekSessions, type SupportLimits } from './week-sessions';

interface Week {
    sessions: Session[];
    longSession: Session;
    totalMinutes: number;
}

/** Relative to the highest earlier week. Below 1.15 so that rounded totals also stay within 15%. */
const MAX_GROWTH_RATIO = 1.148;

/** Relative to the previous week. */
const MAX_LIGHT_WEEK_RATIO = 0.84;

/** Tried in order, so that steady sessions are shortened before the long session is. */
const STEADY_SCALES = [1, 0.9, 0.8, 0.7];

function getLongKm({ longSession }: Week): number {
    return estimateSession(longSession.segments).distanceM / METERS_PER_UNIT.km;
}

function getMaxWeekMinutes(phase: Phase, earlierWeeks: Week[]): number {
    if (earlierWeeks.length === 0) return Infinity;
    const totals = earlierWeeks.map(({ totalMinutes }) => totalMinutes);
    return phase === 'build'
        ? Math.max(...totals) * MAX_GROWTH_RATIO
        : totals[totals.length - 1] * MAX_LIGHT_WEEK_RATIO;
}

function createWeek(
    context: PlanContext,
    weekIndex: number,
    longSession: Session,
    limits: SupportLimits,
): Week {
    const sessions = createWeekSessions(context, weekIndex, longSession, limits);
    const totalMinutes = sessions.reduce((sum, session) => sum + getSessionMinutes(session), 0);
    return { sessions, longSession, totalMinutes };
}

/** Returns `null` if no week that contains `longSession` fits in `maxMinutes`. */
function fitWeek(
    context: PlanContext,
    weekIndex: number,
    longSession: Session,
    maxMinutes: number,
): Week | null {
    const longMinutes = getSessionMinutes(longSession);
    for (const steadyScale of STEADY_SCALES) {
        const week = createWeek(context, weekIndex, longSession, { longMinutes, steadyScale });
        if (week.totalMinutes <= maxMinutes) return week;
    }
    return null;
}

/** The week after `earlierWeeks`, with the longest long session that its time limit allows. */
function createTrainingWeek(context: PlanContext, earlierWeeks: Week[]): Week {
    const { weeks, sport, key } = context.template;
    const weekIndex = earlierWeeks.length;
    const [phase, longKmOrSet] = weeks[weekIndex];
    const maxMinutes = getMaxWeekMinutes(phase, earlierWeeks);

    let week: Week | null = null;
    if (typeof longKmOrSet === 'number') {
        const longestEarlierKm = Math.max(0, ...earlierWeeks.map(getLongKm));
        const targetKm = getTargetLongKm(context, weekIndex, longKmOrSet, longestEarlierKm);
        for (let longKm = targetKm; !week && longKm > 0; longKm -= DISTANCE_STEP_KM[sport]) {
            const longSession = createLongSession(context, phase, longKm);
            week = fitWeek(context, weekIndex, longSession, maxMinutes);
        }
    } else {
        const longSession = createRunWalkSession(context, 'long', longKmOrSet);
        week = fitWeek(context, weekIndex, longSession, maxMinutes);
    }
    if (!week) throw new Error(`weeks[${weekIndex}] of ${key} exceeds maxMinutes ${maxMinutes}`);
    return week;
}

function createGoalWeek(context: PlanContext, trainingWeeks: Week[]): Week {
    const weekIndex = trainingWeeks.length;
    const longMinutes = getSessionMinutes(trainingWeeks[weekIndex - 1].longSession);
    return createWeek(context, weekIndex, createGoalSession(context), {
        longMinutes,
        steadyScale: 1,
    });
}

/** The last long session with the longest uninterrupted segment. */
function findPeakSession(trainingWeeks: Week[]): Session {
    const getLongestSegmentSec = ({ segments }: Session): number =>
        Math.max(...segments.map((segment) => estimateSegment(segment).durationSec));
    return trainingWeeks
        .map(({ longSession }) => longSession)
        .reduce((peak, session) =>
            getLongestSegmentSec(session) >= getLongestSegmentSec(peak) ? session : peak,
        );
}

/**
 * One entry for each day from `startDate`, rest days included.
 * Throws a RangeError that names the invalid parameter of `input`.
 */
export function generatePlanWorkouts(input: PlanInput): PlanDay[] {
    const context = createPlanContext(input);
    const trainingWeeks: Week[] = [];
    while (trainingWeeks.length < context.template.weekCount - 1) {
        trainingWeeks.push(createTrainingWeek(context, trainingWeeks));
    }
    const peakSession = findPeakSession(trainingWeeks);

    return [...trainingWeeks, createGoalWeek(context, trainingWeeks)]
        .flatMap(({ sessions }) => sessions)
        .map((session, dayIndex) => ({
            week: Math.floor(dayIndex / DAYS_PER_WEEK) + 1,
            date: addDays(input.startDate, dayIndex),
            ...session,
            ...(session === peakSession && { focus: 'peak' }),
        }));
}
