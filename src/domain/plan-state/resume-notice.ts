import { addDays, DAYS_PER_WEEK, type LocalDate } from '../dates';
import { estimateSession } from '../plan';
import type { Plan, PlanWorkout } from '../schema';

/** Two long sessions, because the first can be in a light week. */
const NOTICE_DURATION_DAYS = 2 * DAYS_PER_WEEK;
/** Relative to the longest session that is done. */
const MAX_DURATION_RATIO = 1.15;

/** What the athlete is told after a renewal has skipped sessions of a race plan. */
export interface ResumeNotice {
    /** The next long session that is a jump in load because of the lapse, if any. */
    loadJumpSession: PlanWorkout | null;
}

function estimateDurationSec({ segments }: PlanWorkout): number {
    return estimateSession(segments).durationSec;
}

function findLoadJumpSession(
    days: PlanWorkout[],
    upcomingSessions: PlanWorkout[],
    resumeDate: LocalDate,
): PlanWorkout | null {
    const lastLongSession = days
        .filter(({ kind, date }) => kind === 'long' && date < resumeDate)
        .at(-1);
    if (!lastLongSession || lastLongSession.status === 'done') return null;

    const doneSessions = days.filter(({ status }) => status === 'done');
    const maxDurationSec =
        Math.max(0, ...doneSessions.map(estimateDurationSec)) * MAX_DURATION_RATIO;
    const isLoadJump = (session: PlanWorkout): boolean =>
        session.kind === 'long' && estimateDurationSec(session) > maxDurationSec;
    return upcomingSessions.find(isLoadJump) ?? null;
}

/** `null` unless a session remains in the two weeks from `resumeDate`. `days` is in date order. */
export function getResumeNotice(
    { resumeDate }: Pick<Plan, 'resumeDate'>,
    days: PlanWorkout[],
    today: LocalDate,
): ResumeNotice | null {
    if (!resumeDate) return null;
    const endDate = addDays(resumeDate, NOTICE_DURATION_DAYS);
    const upcomingSessions = days.filter(
        ({ kind, status, date }) =>
            kind !== 'rest' && status === 'scheduled' && date >= today && date < endDate,
    );
    if (upcomingSessions.length === 0) return null;
    return { loadJumpSession: findLoadJumpSession(days, upcomingSessions, resumeDate) };
}
