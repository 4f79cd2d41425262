import type { EasySegmentLabel, Finding } from './finding';
import { getMainSpans, type MeasuredWorkout } from './measure-workout';
import { getBand, isInBand, ratePacing } from './pacing';
import { isEasySession } from './session-outline';
import { averageSpans, measureSpan, type Span, sumValues } from './span';

const MIN_RATED_SEC = 100;
/** A larger miss can be measurement error, but is not described as close. */
const MAX_NEAR_MARGIN = 0.03;
const BAND_WINDOW_SEC = 60;
/** `relativeError` is a worst case; a window is allowed the typical error. */
const WINDOW_ERROR_SCALE = 1 / 3;
const MIN_REPORTED_BAND_FRACTION = 0.7;
/** A recovery starts at the speed of the repeat before it, and a warm-up can end with strides. */
const EASY_SEGMENT_EXTRA_TOLERANCE = 0.03;
const EASY_SEGMENT_LABELS: EasySegmentLabel[] = ['warmup', 'recover', 'cooldown'];

function sumMovingSec(spans: Span[]): number {
    return sumValues(spans, ({ movingSec }) => movingSec);
}

/** Compares the average speed of the main segments with their target. */
export function analyzeAverage(workout: MeasuredWorkout): Finding[] {
    const { band, sessionType, session } = workout;
    const spans = getMainSpans(workout);
    if (sumMovingSec(spans) < MIN_RATED_SEC) return [];

    const average = averageSpans(spans);
    const { speedMps } = average;
    if (sessionType === 'walk' && speedMps <= band.maxSpeedMps) {
        const [{ distanceM, movingSec }] = spans;
        return [{ type: 'gentleWalk', distanceM, movingSec }];
    }

    const isEasy = isEasySession(sessionType);
    switch (ratePacing(average, band)) {
        case 'inBand':
            return [{ type: 'onTarget', speedMps }];
        case 'near':
            return isInBand(speedMps, band, MAX_NEAR_MARGIN)
                ? [{ type: 'nearTarget', speedMps }]
                : [];
        case 'fast':
            if (sessionType === 'goal') return [{ type: 'aheadOfGoal', speedMps }];
            return [{ type: isEasy ? 'easyTooHard' : 'fasterThanTarget', speedMps }];
        case 'slow':
            if (session.focus === 'finishGoal') return [];
            return [{ type: isEasy ? 'slowEasyPace' : 'slowerThanTarget', speedMps }];
        case 'terrain':
            return [];
    }
}

function divideIntoWindows(workout: MeasuredWorkout, span: Span): Span[] {
    const windowCount = Math.max(1, Math.round(span.movingSec / BAND_WINDOW_SEC));
    const windowM = span.distanceM / windowCount;
    return Array.from({ length: windowCount }, (_, index) => span.startM + index * windowM).flatMap(
        (startM) => measureSpan(workout, 'distanceM', startM, startM + windowM) ?? [],
    );
}

export function analyzeTimeInBand(workout: MeasuredWorkout): Finding[] {
    const windows = getMainSpans(workout).flatMap((span) => divideIntoWindows(workout, span));
    const totalSec = sumMovingSec(windows);
    if (totalSec < MIN_RATED_SEC) return [];

    const windowsInBand = windows.filter(({ speedMps, relativeError }) =>
        isInBand(speedMps, workout.band, WINDOW_ERROR_SCALE * relativeError),
    );
    const fraction = sumMovingSec(windowsInBand) / totalSec;
    // The error margin must not credit a constant speed that is just outside the band.
    const isAverageInBand = isInBand(averageSpans(getMainSpans(workout)).speedMps, workout.band);
    return isAverageInBand && fraction >= MIN_REPORTED_BAND_FRACTION
        ? [{ type: 'timeInBand', fraction }]
        : [];
}

/** Compares the warm-up, recoveries and cool-down with their targets. Slow is never a deviation. */
export function analyzeEasySegments({ segments, sport, units }: MeasuredWorkout): Finding[] {
    return EASY_SEGMENT_LABELS.flatMap((label): Finding[] => {
        const matches = segments.filter(
            ({ segment }) => segment.label === label && segment.effort !== 'walk',
        );
        const spans = matches.flatMap(({ span }) => span ?? []);
        if (sumMovingSec(spans) < MIN_RATED_SEC) return [];

        const band = getBand(matches[0].segment, sport, units);
        const tolerance = band.tolerance + EASY_SEGMENT_EXTRA_TOLERANCE;
        const average = averageSpans(spans);
        return ratePacing(average, { ...band, tolerance }) === 'fast'
            ? [{ type: 'easySegmentTooFast', label, speedMps: average.speedMps, band }]
            : [];
    });
}
