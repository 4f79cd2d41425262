import type { Segment } from '@/domain/schema/plan';
import type { Pause, TimeRange, WorkoutStats } from '@/domain/track';

import type { CoachInput } from '../coach-input';
import { measureSpan, measureStationarySec, type Span, type SpanSource, sumValues } from './span';

const MIN_COMPLETE_FRACTION = 0.85;
/** A race is complete only at its distance, less the GPS error. */
const MIN_COMPLETE_RACE_FRACTION = 0.97;
/** A longer recording of a race contains a warm-up or a cool-down at an unknown position. */
const MAX_UNGUIDED_RACE_FRACTION = 1.1;
const MAX_UNMEASURED_SEC = 5;
/** A timed segment also elapses while the user stands still. */
const MAX_STOPPED_FRACTION = 2 / 3;

export interface MeasuredSegment {
    segment: Segment;
    /** Null if no movement was recorded. */
    span: Span | null;
    /** Without pauses, and without stops if they exceed MAX_STOPPED_FRACTION. */
    durationSec: number;
    isComplete: boolean;
    /** Whether the segment contains a stop, a pause or a GPS gap. */
    isInterrupted: boolean;
}

function getCompletedFraction(segment: Segment, durationSec: number, distanceM: number): number {
    return segment.distanceM === undefined
        ? durationSec / (segment.durationSec ?? durationSec)
        : distanceM / segment.distanceM;
}

export function isSegmentComplete(
    segment: Segment,
    durationSec: number,
    distanceM: number,
): boolean {
    const minFraction =
        segment.effort === 'race' ? MIN_COMPLETE_RACE_FRACTION : MIN_COMPLETE_FRACTION;
    return getCompletedFraction(segment, durationSec, distanceM) >= minFraction;
}

function measureSegment(
    source: SpanSource,
    segment: Segment,
    { startSec, endSec }: TimeRange,
    pauses: Pause[],
): MeasuredSegment {
    const span = measureSpan(source, 't', startSec, endSec);
    const pausedSec = sumValues(pauses, (pause) =>
        Math.max(0, Math.min(endSec, pause.endSec) - Math.max(startSec, pause.startSec)),
    );
    const activeSec = endSec - startSec - pausedSec;
    const stoppedSec = measureStationarySec(source, startSec, endSec) - pausedSec;
    const isMostlyStopped = stoppedSec > MAX_STOPPED_FRACTION * activeSec;
    const durationSec = isMostlyStopped ? (span?.movingSec ?? 0) : activeSec;
    return {
        segment,
        span,
        durationSec,
        isComplete: isSegmentComplete(segment, durationSec, span?.distanceM ?? 0),
        isInterrupted: Math.abs(endSec - startSec - (span?.movingSec ?? 0)) > MAX_UNMEASURED_SEC,
    };
}

/** The whole workout as `segment`, or no entry if its boundaries are unknown. */
function measureOnlySegment(
    source: SpanSource,
    segment: Segment,
    { durationSec, movingSec, distanceM }: WorkoutStats,
): MeasuredSegment[] {
    const fraction = getCompletedFraction(segment, durationSec, distanceM);
    if (segment.effort === 'race' && fraction > MAX_UNGUIDED_RACE_FRACTION) return [];
    return [
        {
            segment,
            span: measureSpan(source, 't', 0, Infinity),
            durationSec,
            isComplete: isSegmentComplete(segment, durationSec, distanceM),
            isInterrupted: durationSec - movingSec > MAX_UNMEASURED_SEC,
        },
    ];
}

/** One entry for each started segment. Empty if the segment boundaries are unknown. */
export function measureSegments(
    source: SpanSource,
    { session: { segments }, track: { segmentTimes = [], pauses } }: CoachInput,
    stats: WorkoutStats,
): MeasuredSegment[] {
    const measured = segmentTimes
        .slice(0, segments.length)
        .map((range, index) => measureSegment(source, segments[index], range, pauses));

    // A session with one segment has one target, which applies without guidance and after Skip too.
    const usesWholeWorkout = segments.length === 1 && !measured[0]?.isComplete;
    return usesWholeWorkout ? measureOnlySegment(source, segments[0], stats) : measured;
}
