import { computeSpeedMps, formatDuration } from '@/domain/units';

import type { Finding } from '../analysis/finding';
import type { NumberedSpan } from '../analysis/measure-workout';
import {
    appendPaceUnit,
    describeBand,
    describeDistance,
    describeElevation,
    describeHeartRate,
    describePace,
    describePlannedLength,
    type FigureFormat,
    formatPaceValue,
} from './figures';
import { fillTemplate, type TemplateValues } from './templates';
import { EASY_SEGMENT_NAMES, PHRASES, UNIT_TERMS } from './terms';

/** GPS does not resolve the time in the band more finely. */
const PERCENT_STEP = 5;

export interface WordingContext extends FigureFormat {
    /** The name of one main segment: "interval". */
    repeat: string;
    repeats: string;
    /** All main segments: "the intervals" or "the run". */
    work: string;
    /** The other segments: "the walking". */
    easyParts: string;
}

function getSpanName({ series, number }: NumberedSpan, context: WordingContext): string {
    return `${series === 'split' ? UNIT_TERMS[context.units].split : context.repeat} ${number}`;
}

function getSpanValues(span: NumberedSpan, context: WordingContext): TemplateValues {
    const pace = describePace(span.speedMps, context);
    const heartRate = span.avgHr === null ? null : describeHeartRate(span.avgHr);
    return {
        span: getSpanName(span, context),
        pace,
        paceAndHr: heartRate
            ? fillTemplate(PHRASES.pair, { first: pace, second: heartRate })
            : pace,
        climb: describeElevation(span.elevDeltaM, context.units),
    };
}

/** Joins 2 paces with `phrase`, or gives 1 if they are displayed alike. */
function joinPaces(phrase: string, speedsMps: number[], format: FigureFormat): string {
    const [first, second] = speedsMps.map((speedMps) => formatPaceValue(speedMps, format));
    const text = first === second ? first : fillTemplate(phrase, { first, second });
    return appendPaceUnit(text, format);
}

function describePaceExtremes(spans: NumberedSpan[], format: FigureFormat): string {
    const speedsMps = spans.map(({ speedMps }) => speedMps);
    const extremesMps = [Math.min(...speedsMps), Math.max(...speedsMps)];
    // The smaller number comes first, and a higher speed is a smaller pace.
    if (format.sport === 'run') extremesMps.reverse();
    return joinPaces(PHRASES.sequence, extremesMps, format);
}

/** Lists the paces of 1 or 2 consecutive splits, and gives the extremes of more. */
function getSplitSequenceValues(splits: NumberedSpan[], context: WordingContext): TemplateValues {
    const first = splits[0];
    const last = splits[splits.length - 1];
    if (first === last) {
        return {
            splits: getSpanName(first, context),
            paces: describePace(first.speedMps, context),
        };
    }

    const isPair = splits.length === 2;
    const phrase = isPair ? PHRASES.pair : PHRASES.sequence;
    const numbers = fillTemplate(phrase, { first: first.number, second: last.number });
    return {
        splits: `${UNIT_TERMS[context.units].split}s ${numbers}`,
        paces: isPair
            ? joinPaces(phrase, [first.speedMps, last.speedMps], context)
            : describePaceExtremes(splits, context),
    };
}

function describeShare(fraction: number): string {
    const percent = Math.round((100 * fraction) / PERCENT_STEP) * PERCENT_STEP;
    return percent === 100 ? PHRASES.fullShare : fillTemplate(PHRASES.share, { percent });
}

/** The figures of `finding` in the user's units, by placeholder name. */
export function getFindingValues(finding: Finding, context: WordingContext): TemplateValues {
    const { units, repeats, work } = context;
    switch (finding.type) {
        case 'goalFinished':
        case 'gentleWalk':
        case 'totals':
        case 'partialSplit':
            return {
                span: `${UNIT_TERMS[units].split} 1`,
                distance: describeDistance(finding.distanceM, units),
                time: formatDuration(finding.movingSec),
                pace: describePace(computeSpeedMps(finding.distanceM, finding.movingSec), context),
            };
        case 'cutShort':
            return {
                actual:
                    finding.measure === 'distanceM'
                        ? describeDistance(finding.actual, units)
                        : formatDuration(finding.actual),
                planned: describePlannedLength({ [finding.measure]: finding.planned }, units),
            };
        case 'blockCutShort':
            return {
                actual: formatDuration(finding.actualSec),
                planned: describePlannedLength({ durationSec: finding.plannedSec }, units),
            };
        case 'repeatsCompleted': {
            const phrase = finding.plannedCount === 2 ? PHRASES.bothRepeats : PHRASES.allRepeats;
            return { allRepeats: fillTemplate(phrase, { count: finding.plannedCount, repeats }) };
        }
        case 'repeatsCutShort':
            return { completedCount: finding.completedCount, plannedCount: finding.plannedCount };
        case 'onTarget':
        case 'nearTarget':
        case 'aheadOfGoal':
        case 'easyTooHard':
        case 'fasterThanTarget':
        case 'slowerThanTarget':
        case 'slowEasyPace':
            return { pace: describePace(finding.speedMps, context) };
        case 'easySegmentTooFast':
            return {
                segment: EASY_SEGMENT_NAMES[finding.label],
                pace: describePace(finding.speedMps, context),
                range: describeBand(finding.band, context),
            };
        case 'timeInBand':
            return { share: describeShare(finding.fraction) };
        case 'splitsOnTarget':
            return getSplitSequenceValues(finding.splits, context);
        case 'fastestSplit':
        case 'onlySplit':
        case 'mixedSplit':
        case 'hill':
            return getSpanValues(finding.span, context);
        case 'fastStart':
            return {
                opening: finding.span
                    ? getSpanName(finding.span, context)
                    : fillTemplate(PHRASES.opening, { work }),
                first: describePace(finding.firstMps, context),
                second: describePace(finding.secondMps, context),
            };
        case 'fade':
        case 'negativeSplit':
            return {
                first: describePace(finding.firstMps, context),
                second: describePace(finding.secondMps, context),
            };
        case 'evenHalves':
            return {
                paces: joinPaces(PHRASES.pair, [finding.firstMps, finding.secondMps], context),
            };
        case 'evenRepeats':
            return { paces: describePaceExtremes([finding.faster, finding.slower], context) };
        case 'unevenRepeats':
        case 'fadingRepeats':
            return {
                faster: getSpanName(finding.faster, context),
                slower: getSpanName(finding.slower, context),
                fasterPace: describePace(finding.faster.speedMps, context),
                slowerPace: describePace(finding.slower.speedMps, context),
            };
        case 'steadyHeartRate':
            return { heartRate: describeHeartRate(finding.secondHr) };
        case 'heartRateDrift':
            return {
                firstHr: describeHeartRate(finding.firstHr),
                secondHr: describeHeartRate(finding.secondHr),
            };
        case 'mainSetMissed':
        case 'unguided':
        case 'wind':
            return {};
    }
}
