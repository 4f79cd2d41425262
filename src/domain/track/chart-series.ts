import { MIN_MOVING_SPEED_MPS } from './odometer';
import type { TrackAnalysis, TrackSample } from './types';

/** A null value is a gap in the chart. */
export interface ChartSample {
    distanceM: number;
    /** Seconds from the start, pauses included. */
    elapsedSec: number;
    hr: number | null;
    altM: number | null;
    speedMps: number | null;
}

/**
 * Returns at most `maxSampleCount` samples, from the first point to the last. Each has the means
 * of the points since the previous one.
 */
export function createChartSeries(
    { samples }: TrackAnalysis,
    maxSampleCount: number,
): ChartSample[] {
    if (!Number.isInteger(maxSampleCount) || maxSampleCount < 2) {
        throw new RangeError(
            `maxSampleCount must be an integer of at least 2, received ${maxSampleCount}`,
        );
    }

    const bucketCount = Math.min(maxSampleCount, samples.length);
    const bucketSize = (samples.length - 1) / Math.max(1, bucketCount - 1);
    const series: ChartSample[] = [];
    let startIndex = 0;
    for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex++) {
        const endIndex = Math.round(bucketIndex * bucketSize);
        const bucket = samples.slice(startIndex, endIndex + 1);
        const end = samples[endIndex];
        series.push({
            distanceM: end.distanceM,
            elapsedSec: end.t,
            hr: computeMean(bucket, 'hr'),
            altM: computeMean(bucket, 'altM'),
            speedMps: computeMovingSpeedMps(samples[Math.max(0, startIndex - 1)], end),
        });
        startIndex = endIndex + 1;
    }
    return series;
}

function computeMean(samples: TrackSample[], key: 'hr' | 'altM'): number | null {
    let sum = 0;
    let count = 0;
    for (const sample of samples) {
        const value = sample[key];
        if (value === null) continue;
        sum += value;
        count += 1;
    }
    return count > 0 ? sum / count : null;
}

function computeMovingSpeedMps(from: TrackSample, to: TrackSample): number | null {
    const movingSec = to.movingSec - from.movingSec;
    if (movingSec === 0) return null;

    const speedMps = (to.distanceM - from.distanceM) / movingSec;
    return speedMps >= MIN_MOVING_SPEED_MPS ? speedMps : null;
}
