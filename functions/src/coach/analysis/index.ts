import type { Sport } from '@/domain/schema/plan';

import type { CoachInput } from '../coach-input';
import { analyzeCompletion } from './completion-findings';
import { type Finding, FINDING_CATEGORIES, type FindingType } from './finding';
import { analyzeHeartRate } from './heart-rate-findings';
import { measureWorkout } from './measure-workout';
import type { Band } from './pacing';
import type { SessionType } from './session-outline';
import { analyzeHills, analyzeSplitsOnTarget, listFacts } from './split-findings';
import { analyzeAverage, analyzeEasySegments, analyzeTimeInBand } from './target-findings';
import { analyzeHalves, analyzeOpening, analyzeRepeats } from './trend-findings';

export interface WorkoutAnalysis {
    sport: Sport;
    sessionType: SessionType;
    hasRepeats: boolean;
    hasHeartRate: boolean;
    /** The target of the main segments. */
    band: Band;
    /** In the order of `FINDING_CATEGORIES`. */
    findings: Finding[];
}

const ANALYZERS = [
    analyzeCompletion,
    analyzeAverage,
    analyzeTimeInBand,
    analyzeEasySegments,
    analyzeOpening,
    analyzeHalves,
    analyzeRepeats,
    analyzeHeartRate,
    analyzeSplitsOnTarget,
    analyzeHills,
    listFacts,
];

/** The deviations that wind can cause on a ride. */
const WIND_SENSITIVE_TYPES: FindingType[] = [
    'easyTooHard',
    'fastStart',
    'fade',
    'fadingRepeats',
    'unevenRepeats',
    'fasterThanTarget',
    'slowerThanTarget',
    'easySegmentTooFast',
    'heartRateDrift',
];

const FINDING_ORDER = Object.keys(FINDING_CATEGORIES);

export function analyzeWorkout(input: CoachInput): WorkoutAnalysis {
    const workout = measureWorkout(input);
    const { sport, sessionType, band } = workout;
    const findings = ANALYZERS.flatMap((runAnalyzer) => runAnalyzer(workout));
    if (sport === 'ride' && findings.some(({ type }) => WIND_SENSITIVE_TYPES.includes(type))) {
        findings.push({ type: 'wind' });
    }
    findings.sort((a, b) => FINDING_ORDER.indexOf(a.type) - FINDING_ORDER.indexOf(b.type));

    return {
        sport,
        sessionType,
        hasRepeats: workout.mainIndexes.length > 1,
        hasHeartRate: workout.stats.avgHr !== null,
        band,
        findings,
    };
}
