import type { Sport } from '@/domain/schema/plan';
import { findSampleIndex, type SampleAxis, type TrackSample } from '@/domain/track';

/** The distance error that a phone's GPS can add to a span, and again at each stop in it. */
const DISTANCE_ERROR_M = 15;
const MIN_HR_COVERAGE = 0.8;

/**
 * `uphill` and `downhill` are the change in pace per unit of grade, measured over `stepM`.
 * They are upper bounds, so the true effort lies between `speedMps` and `flatSpeedMps`.
 */
const TERRAIN_MODELS: Record<Sport, { stepM: number; uphill: number; downhill: number }> = {
    run: { stepM: 250, uphill: 5, downhill: 3.5 },
    ride: { stepM: 500, uphill: 25, downhill: 20 },
};

export interface SpanSource {
    samples: TrackSample[];
    sport: Sport;
}

export interface Pacing {
    /** Distance over moving time. */
    speedMps: number;
    /** The speed of the same effort on level ground. */
    flatSpeedMps: number;
    /** The measurement error of the speeds, as a fraction of them. */
    relativeError: number;
}

/** A continuous part of a workout. */
export interface Span extends Pacing {
    startM: number;
    distanceM: number;
    movingSec: number;
    elevDeltaM: number;
    /** Null unless the sensor covers most of the span. */
    avgHr: number | null;
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
    return items.reduce((total, item) => total + getValue(item), 0);
}

function sliceSamples(
    samples: TrackSample[],
    axis: SampleAxis,
    start: number,
    end: number,
): TrackSample[] {
    return samples.slice(
        findSampleIndex(samples, axis, start),
        findSampleIndex(samples, axis, end) + 1,
    );
}

function computeElevDeltaM(samples: TrackSample[]): number {
    const hasAltitude = ({ altM }: TrackSample): boolean => altM !== null;
    return (samples.findLast(hasAltitude)?.altM ?? 0) - (samples.find(hasAltitude)?.altM ?? 0);
}

/** The time that the terrain of `samples` takes, as a multiple of the time on level ground. */
function computeTerrainFactor(samples: TrackSample[], distanceM: number, sport: Sport): number {
    const model = TERRAIN_MODELS[sport];
    const stepCount = Math.max(1, Math.round(distanceM / model.stepM));
    const stepM = distanceM / stepCount;
    let factorSum = 0;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
        const startM = samples[0].distanceM + stepIndex * stepM;
        const stepSamples = sliceSamples(samples, 'distanceM', startM, startM + stepM);
        const grade = computeElevDeltaM(stepSamples) / stepM;
        factorSum += grade >= 0 ? 1 + model.uphill * grade : 1 / (1 - model.downhill * grade);
    }
    return factorSum / stepCount;
}

function countStops(samples: TrackSample[]): number {
    let stopCount = 0;
    let wasMoving = false;
    for (let index = 1; index < samples.length; index++) {
        const isMoving = samples[index].movingSec > samples[index - 1].movingSec;
        if (wasMoving && !isMoving) stopCount += 1;
        wasMoving = isMoving;
    }
    return stopCount;
}

function computeAverageHr(samples: TrackSample[], movingSec: number): number | null {
    const coveredSec = sumValues(samples, ({ hrWeightSec }) => hrWeightSec);
    if (coveredSec < MIN_HR_COVERAGE * movingSec) return null;
    const weightedSum = sumValues(samples, ({ hr, hrWeightSec }) => (hr ?? 0) * hrWeightSec);
    return Math.round(weightedSum / coveredSec);
}

/** The time from `startSec` to `endSec` in which fixes show no movement, pauses included. */
export function measureStationarySec(
    { samples }: SpanSource,
    startSec: number,
    endSec: number,
): number {
    const first = samples[findSampleIndex(samples, 't', startSec)];
    const last = samples[findSampleIndex(samples, 't', endSec)];
    return last.t - first.t - (last.movingSec - first.movingSec);
}

/** Returns null if no movement was recorded from `start` to `end` on `axis`. */
export function measureSpan(
    source: SpanSource,
    axis: SampleAxis,
    start: number,
    end: number,
): Span | null {
    const samples = sliceSamples(source.samples, axis, start, end);
    if (samples.length < 2) return null;

    const first = samples[0];
    const last = samples[samples.length - 1];
    const distanceM = last.distanceM - first.distanceM;
    const movingSec = last.movingSec - first.movingSec;
    if (distanceM <= 0 || movingSec <= 0) return null;

    const speedMps = distanceM / movingSec;
    return {
        startM: first.distanceM,
        distanceM,
        movingSec,
        speedMps,
        flatSpeedMps: speedMps * computeTerrainFactor(samples, distanceM, source.sport),
        relativeError: (DISTANCE_ERROR_M * (1 + countStops(samples))) / distanceM,
        elevDeltaM: computeElevDeltaM(samples),
        avgHr: computeAverageHr(samples, movingSec),
    };
}

/** The parts of `span` before and after `fraction` of its distance. */
export function divideSpan(source: SpanSource, span: Span, fraction: number): [Span, Span] | null {
    const boundaryM = span.startM + fraction * span.distanceM;
    const first = measureSpan(source, 'distanceM', span.startM, boundaryM);
    const second = measureSpan(source, 'distanceM', boundaryM, span.startM + span.distanceM);
    return first && second ? [first, second] : null;
}

/** The average over `spans`, which must not be empty. Their errors are independent. */
export function averageSpans(spans: readonly Span[]): Pacing {
    const distanceM = sumValues(spans, (span) => span.distanceM);
    const movingSec = sumValues(spans, (span) => span.movingSec);
    const errorsM = spans.map((span) => span.relativeError * span.distanceM);
    return {
        speedMps: distanceM / movingSec,
        flatSpeedMps: sumValues(spans, (span) => span.flatSpeedMps * span.movingSec) / movingSec,
        relativeError: Math.hypot(...errorsM) / distanceM,
    };
}
