import type { Split, Units } from '@/domain/schema';
import { METERS_PER_UNIT } from '@/domain/units';

import { interpolateValue } from './geometry';
import { findSampleIndex } from './sample-search';
import type { TrackAnalysis, TrackSample } from './types';

/** A shorter remainder has no meaningful pace, so it joins the last full split. */
const MIN_PARTIAL_SPLIT_M = 10;

/** The splits sum to `stats.distanceM` and `stats.movingSec`. */
export function computeSplits({ samples, stats }: TrackAnalysis, units: Units): Split[] {
    if (stats.distanceM === 0) return [];

    const unitM = METERS_PER_UNIT[units];
    const splitCount = Math.max(1, Math.ceil((stats.distanceM - MIN_PARTIAL_SPLIT_M) / unitM));
    const splits: Split[] = [];
    let startIndex = 0;
    let startMovingSec = 0;
    let startAltM: number | null = null;

    for (let index = 1; index <= splitCount; index++) {
        const isLast = index === splitCount;
        const endM = index * unitM;
        const endIndex = isLast ? samples.length - 1 : findSampleIndex(samples, 'distanceM', endM);
        const endMovingSec = isLast
            ? stats.movingSec
            : interpolateMovingSec(samples[endIndex - 1], samples[endIndex], endM);

        const splitSamples = samples.slice(startIndex, endIndex + 1);
        startAltM ??= splitSamples.find(hasAltitude)?.altM ?? null;
        const endAltM: number | null = splitSamples.findLast(hasAltitude)?.altM ?? startAltM;
        const elevDeltaM = startAltM === null || endAltM === null ? 0 : endAltM - startAltM;

        splits.push({
            index,
            unit: units,
            distanceM: isLast ? stats.distanceM - (index - 1) * unitM : unitM,
            durationSec: endMovingSec - startMovingSec,
            avgHr: computeAverageHr(splitSamples),
            // `|| 0` converts -0.
            elevDeltaM: Math.round(elevDeltaM * 10) / 10 || 0,
        });
        startIndex = endIndex + 1;
        startMovingSec = endMovingSec;
        startAltM = endAltM;
    }
    return splits;
}

function interpolateMovingSec(from: TrackSample, to: TrackSample, distanceM: number): number {
    const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
    return Math.round(interpolateValue(from.movingSec, to.movingSec, fraction));
}

function hasAltitude({ altM }: TrackSample): boolean {
    return altM !== null;
}

function computeAverageHr(samples: TrackSample[]): number | null {
    let weightedSum = 0;
    let totalSec = 0;
    for (let index = 0; index < samples.length; index++) {
        const { hr, hrWeightSec } = samples[index];
        weightedSum += (hr ?? 0) * hrWeightSec;
        totalSec += hrWeightSec;
    }
    return totalSec > 0 ? Math.round(weightedSum / totalSec) : null;
}
