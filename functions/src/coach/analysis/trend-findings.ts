import type { Sport } from '@/domain/schema/plan';

import type { Finding } from './finding';
import type { MeasuredWorkout, NumberedSpan } from './measure-workout';
import { isFaster, ratePacing } from './pacing';
import { averageSpans, divideSpan, type Pacing } from './span';

const MIN_TREND_SEC = 8 * 60;
const OPENING_FRACTION = 1 / 3;

/** Differences in speed, as fractions. */
const THRESHOLDS: Record<Sport, { deviation: number; negativeSplit: number; even: number }> = {
    run: { deviation: 0.04, negativeSplit: 0.015, even: 0.015 },
    ride: { deviation: 0.25, negativeSplit: 0.06, even: 0.03 },
};
const MAX_EVEN_REPEAT_SPREAD: Record<Sport, number> = { run: 0.035, ride: 0.06 };

function findFastStart(
    { band, sport }: MeasuredWorkout,
    [opening, remainder]: [Pacing, Pacing],
    span: NumberedSpan | null,
): Finding[] {
    const isFastStart =
        ratePacing(opening, band) === 'fast' &&
        isFaster(opening, remainder, THRESHOLDS[sport].deviation);
    return isFastStart
        ? [{ type: 'fastStart', span, firstMps: opening.speedMps, secondMps: remainder.speedMps }]
        : [];
}

/** Slowing into the band is a correction, so `later` must also be below the band. */
function isFade({ band, sport }: MeasuredWorkout, earlier: Pacing, later: Pacing): boolean {
    return (
        ratePacing(later, band) === 'slow' && isFaster(earlier, later, THRESHOLDS[sport].deviation)
    );
}

export function analyzeOpening(workout: MeasuredWorkout): Finding[] {
    const { block, blockSplits, sport, sessionType } = workout;
    if (!block || block.movingSec < MIN_TREND_SEC || sessionType === 'walk') return [];

    // One split of a ride is too short to show its pacing.
    const usesSplit = sport === 'run' && blockSplits.length > 1 && blockSplits[0].number === 1;
    const split = usesSplit ? blockSplits[0] : null;
    const fraction = split ? split.distanceM / block.distanceM : OPENING_FRACTION;
    const parts = divideSpan(workout, block, fraction);
    return parts ? findFastStart(workout, [split ?? parts[0], parts[1]], split) : [];
}

export function analyzeHalves(workout: MeasuredWorkout): Finding[] {
    const { block, band, sport, sessionType } = workout;
    const halves = block && block.movingSec >= MIN_TREND_SEC && divideSpan(workout, block, 0.5);
    if (!halves || sessionType === 'walk') return [];

    const [first, second] = halves;
    const speeds = { firstMps: first.speedMps, secondMps: second.speedMps };
    if (isFade(workout, first, second)) return [{ type: 'fade', ...speeds }];
    // A finish above the band is a strength only in a race.
    if (second.speedMps > band.maxSpeedMps && sessionType !== 'goal') return [];
    if (isFaster(second, first, THRESHOLDS[sport].negativeSplit)) {
        return [{ type: 'negativeSplit', ...speeds }];
    }
    const isEven = Math.abs(first.speedMps / second.speedMps - 1) <= THRESHOLDS[sport].even;
    return isEven ? [{ type: 'evenHalves', ...speeds }] : [];
}

/** Yields at most one finding: the most specific description of the differences between repeats. */
export function analyzeRepeats(workout: MeasuredWorkout): Finding[] {
    const { repeats, band, sport } = workout;
    if (repeats.length < 2) return [];

    const [first, ...others] = repeats;
    const fastStart = findFastStart(workout, [first, averageSpans(others)], first);
    if (first.number === 1 && fastStart.length > 0) return fastStart;

    const sorted = [...repeats].sort((a, b) => b.speedMps - a.speedMps);
    const faster = sorted[0];
    const slower = sorted[sorted.length - 1];
    const halfCount = Math.floor(repeats.length / 2);
    const earlier = averageSpans(repeats.slice(0, halfCount));
    const later = averageSpans(repeats.slice(-halfCount));
    if (faster.number < slower.number && isFade(workout, earlier, later)) {
        return [{ type: 'fadingRepeats', faster, slower }];
    }

    const isOffTarget = ratePacing(faster, band) === 'fast' || ratePacing(slower, band) === 'slow';
    if (isOffTarget && isFaster(faster, slower, THRESHOLDS[sport].deviation)) {
        return [{ type: 'unevenRepeats', faster, slower }];
    }
    const isEven = faster.speedMps / slower.speedMps - 1 <= MAX_EVEN_REPEAT_SPREAD[sport];
    return isEven ? [{ type: 'evenRepeats', faster, slower }] : [];
}
