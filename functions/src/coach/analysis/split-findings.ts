import type { Finding } from './finding';
import {
    getMainSpans,
    isSplitInside,
    type MeasuredWorkout,
    type NumberedSpan,
} from './measure-workout';
import { isInBand, ratePacing } from './pacing';
import { averageSpans } from './span';

/** GPS altitude drifts by less than this. */
const MIN_HILL_CLIMB_M = 15;
const MIN_HILL_SLOWDOWN_RATIO = 1.03;

/** Finds the longest sequence of splits inside the main segment that are in its band. */
export function analyzeSplitsOnTarget({ blockSplits, band }: MeasuredWorkout): Finding[] {
    let longest: NumberedSpan[] = [];
    let current: NumberedSpan[] = [];
    for (const split of blockSplits) {
        current = isInBand(split.speedMps, band) ? [...current, split] : [];
        if (current.length > longest.length) longest = current;
    }
    return longest.length > 0 ? [{ type: 'splitsOnTarget', splits: longest }] : [];
}

/** Finds the slowest split or repeat whose climb explains its speed. */
export function analyzeHills(workout: MeasuredWorkout): Finding[] {
    const { blockSplits, repeats, band } = workout;
    const climbs = [...blockSplits, ...repeats].filter(
        (span) => span.elevDeltaM >= MIN_HILL_CLIMB_M && ratePacing(span, band) !== 'slow',
    );
    if (climbs.length === 0) return [];

    const [span] = climbs.sort((a, b) => a.speedMps - b.speedMps);
    const slowdownRatio = averageSpans(getMainSpans(workout)).speedMps / span.speedMps;
    const isSlow = span.speedMps < band.minSpeedMps || slowdownRatio >= MIN_HILL_SLOWDOWN_RATIO;
    return isSlow ? [{ type: 'hill', span }] : [];
}

/** The totals and one split, which every workout has. */
export function listFacts(workout: MeasuredWorkout): Finding[] {
    const { splits, segments } = workout;
    const { distanceM, movingSec } = workout.stats;
    const totals: Finding = { type: 'totals', distanceM, movingSec };
    if (splits.length === 0) return [totals, { type: 'partialSplit', distanceM, movingSec }];

    const [span] = [...splits].sort((a, b) => b.speedMps - a.speedMps);
    const isMixed =
        segments.length > 1 &&
        !segments.some((measured) => measured.span && isSplitInside(span, measured.span));
    if (isMixed) return [totals, { type: 'mixedSplit', span }];
    return [totals, { type: splits.length === 1 ? 'onlySplit' : 'fastestSplit', span }];
}
