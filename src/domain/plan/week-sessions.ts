import { DAYS_PER_WEEK } from '../dates';
import type { PlanContext } from './context';
import {
    createQualitySession,
    createRunWalkSession,
    createSteadySession,
    type Session,
} from './sessions';
import { requireFitnessValue } from './targets';
import type { RepeatSet, WeekTemplate } from './templates/types';
import type { DayRole } from './week-layout';

type SupportRole = Exclude<DayRole, 'long' | 'rest'>;

/** The size of the sessions other than the long one. */
export interface SupportLimits {
    /** The duration of the long session that they are sized against. */
    longMinutes: number;
    /** The fraction of their duration that steady sessions keep. */
    steadyScale: number;
}

const DURATION_STEP_MINUTES = 5;
const MIN_BUILD_SESSION_MINUTES = 20;
const MIN_LIGHT_SESSION_MINUTES = 15;
const AFTER_GOAL_MINUTES = 20;
const MAX_STEADY_TO_LONG_RATIO = 0.8;
const TYPICAL_LONGEST_RIDE_KM = 50;
const MAX_RIDER_SCALE = 1.25;

/** Multiples of the week's `easyMinutes`. */
const STEADY_DURATION_RATIOS: Record<SupportRole, number> = {
    primary: 1,
    secondary: 1.15,
    easy: 0.9,
    recovery: 0.7,
};

function selectRepeatSet(
    { input, template }: PlanContext,
    role: SupportRole,
    [, , , ...repeatSets]: WeekTemplate,
): RepeatSet | undefined {
    if (role === 'primary') return repeatSets[0];
    const hasSecondSet = input.daysPerWeek >= (template.minDaysForSecondSet ?? Infinity);
    return role === 'secondary' && hasSecondSet ? repeatSets[1] : undefined;
}

/** Lengthens the steady sessions of a rider who is fitter than the templates assume. */
function getFitnessScale({ input, template }: PlanContext): number {
    if (template.sport === 'run') return 1;
    const longestRideKm = requireFitnessValue(input.fitnessInput, 'longestRideKm');
    return Math.min(Math.max(longestRideKm / TYPICAL_LONGEST_RIDE_KM, 1), MAX_RIDER_SCALE);
}

function getSteadyMinutes(
    context: PlanContext,
    role: SupportRole,
    [phase, , easyMinutes]: WeekTemplate,
    { longMinutes, steadyScale }: SupportLimits,
): number {
    // The secondary day is 2 or 3 days before the goal, too late for a longer session.
    const ratio = STEADY_DURATION_RATIOS[phase === 'goal' && role === 'secondary' ? 'easy' : role];
    const maxMinutes = longMinutes * MAX_STEADY_TO_LONG_RATIO;
    const minutes =
        Math.min(easyMinutes * getFitnessScale(context), maxMinutes) * ratio * steadyScale;
    return Math.max(
        Math.round(minutes / DURATION_STEP_MINUTES) * DURATION_STEP_MINUTES,
        phase === 'build' ? MIN_BUILD_SESSION_MINUTES : MIN_LIGHT_SESSION_MINUTES,
    );
}

function createSupportSession(
    context: PlanContext,
    role: SupportRole,
    week: WeekTemplate,
    limits: SupportLimits,
): Session {
    const repeatSet = selectRepeatSet(context, role, week);
    if (repeatSet) {
        const [type] = repeatSet;
        if (type === 'runWalk') return createRunWalkSession(context, 'easy', repeatSet);
        const session = createQualitySession(context, repeatSet, limits.longMinutes);
        if (session) return session;
    }

    const minutes = getSteadyMinutes(context, role, week, limits);
    if (context.template.hasWalkDays) return createSteadySession(context, 'walk', minutes);
    return createSteadySession(context, role === 'recovery' ? 'recovery' : 'easy', minutes);
}

/** The 7 sessions of the week at `weekIndex`, rest days included, in date order. */
export function createWeekSessions(
    context: PlanContext,
    weekIndex: number,
    longSession: Session,
    limits: SupportLimits,
): Session[] {
    const { weeks, weekCount, sport } = context.template;
    return context.layout.map((role, dayIndex): Session => {
        if (role === 'rest') return { kind: 'rest', segments: [] };
        if (role === 'long') return longSession;

        const daysToGoal = context.goalDayIndex - (weekIndex * DAYS_PER_WEEK + dayIndex);
        if (daysToGoal >= DAYS_PER_WEEK) {
            return createSupportSession(context, role, weeks[weekIndex], limits);
        }
        if (daysToGoal < 0) {
            const effort = sport === 'run' ? 'walk' : 'recovery';
            return {
                ...createSteadySession(context, effort, AFTER_GOAL_MINUTES),
                focus: 'afterGoal',
            };
        }
        // The 6 days before the goal use the goal week's template even in the preceding week.
        const session = createSupportSession(context, role, weeks[weekCount - 1], limits);
        return { ...session, focus: session.kind === 'intervals' ? 'tuneUp' : 'beforeGoal' };
    });
}
