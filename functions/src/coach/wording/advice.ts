import { countDaysBetween, DAYS_PER_WEEK, formatLocalDate, type LocalDate } from '@/domain/dates';
import type { PlanDay } from '@/domain/schema/plan';

import type { WorkoutAnalysis } from '../analysis';
import { FINDING_CATEGORIES } from '../analysis/finding';
import { type Band, getBand } from '../analysis/pacing';
import { outlineSession, type SessionOutline, type SessionType } from '../analysis/session-outline';
import type { CoachInput } from '../coach-input';
import {
    DEVIATION_TIPS,
    GENERAL_TIPS,
    NEXT_SESSION_SENTENCES,
    NO_NEXT_SESSION_SENTENCES,
    PLAN_END_SENTENCES,
} from './advice-sentences';
import { describeBand, describePlannedLength, type FigureFormat } from './figures';
import { fillSentence, fillTemplate, selectVariant } from './templates';
import { SESSION_NAMES } from './terms';

const ROTATION_START_DATE = '1970-01-01';

/** Never "tomorrow": the note is stored and read on later days. */
function describeDay(date: LocalDate, workoutDate: LocalDate): string {
    const dayCount = countDaysBetween(workoutDate, date);
    return formatLocalDate(date, dayCount > 0 && dayCount < DAYS_PER_WEEK ? 'dddd' : 'MMMM D');
}

function getSessionNameTemplate({ kind }: PlanDay, sessionType: SessionType): string {
    if (kind === 'recovery' && sessionType === 'easy') return SESSION_NAMES.recovery;
    return SESSION_NAMES[sessionType];
}

function describeSession(
    session: PlanDay,
    { sessionType, mainSegment, mainIndexes }: SessionOutline,
    { sport, units }: FigureFormat,
): string {
    const prefix = mainIndexes.length > 1 ? `${mainIndexes.length} × ` : '';
    const length = prefix + describePlannedLength(mainSegment, units);
    return fillTemplate(getSessionNameTemplate(session, sessionType), { length, sport });
}

/** A tip for a session of `sessionType` that addresses the first deviation, if there is one. */
function writeTip(
    { localDate, units }: CoachInput,
    { findings, sport }: WorkoutAnalysis,
    sessionType: SessionType,
    band: Band,
): string {
    const deviation = findings.find(({ type }) => FINDING_CATEGORIES[type] === 'deviation');
    const deviationTips = deviation && DEVIATION_TIPS[deviation.type]?.[sessionType];
    const tips = deviationTips ?? GENERAL_TIPS[sessionType];
    // Tips rotate by date: a hash of workoutId would often repeat one in consecutive notes.
    const template = tips[countDaysBetween(ROTATION_START_DATE, localDate) % tips.length];
    return fillTemplate(template, { range: describeBand(band, { sport, units }) });
}

/** The sentence about what to focus on next. */
export function writeAdvice(input: CoachInput, analysis: WorkoutAnalysis): string {
    const { workoutId, units, session, nextSession, localDate } = input;
    const { sport, sessionType } = analysis;
    const nextOutline = nextSession && outlineSession(nextSession);

    if (nextSession && nextOutline) {
        const nextBand = getBand(nextOutline.mainSegment, sport, units);
        return fillSentence(selectVariant(NEXT_SESSION_SENTENCES, workoutId, 'advice'), {
            session: describeSession(nextSession, nextOutline, { sport, units }),
            day: describeDay(nextSession.date, localDate),
            tip: writeTip(input, analysis, nextOutline.sessionType, nextBand),
        });
    }
    if (sessionType === 'goal' || session.focus === 'afterGoal') {
        return selectVariant(PLAN_END_SENTENCES, workoutId, 'advice');
    }
    return fillSentence(selectVariant(NO_NEXT_SESSION_SENTENCES, workoutId, 'advice'), {
        tip: writeTip(input, analysis, sessionType, analysis.band),
    });
}
