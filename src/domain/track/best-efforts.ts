import type { BestEffortKey, Workout } from '@/domain/schema';
import { METERS_PER_UNIT } from '@/domain/units';

import { findSampleIndex } from './sample-search';
import type { TrackAnalysis, TrackSample } from './types';

const EFFORTS: { key: BestEffortKey; effortM: number }[] = [
    { key: 'mile', effortM: METERS_PER_UNIT.mi },
    { key: '5k', effortM: 5000 },
    { key: '10k', effortM: 10_000 },
    { key: 'halfMarathon', effortM: 21_097.5 },
    { key: 'marathon', effortM: 42_195 },
];

/** Uses elapsed time, pauses and stops included, so that a rest cannot improve an effort. */
export function computeBestEfforts(analysis: TrackAnalysis): Workout['bestEffortsSec'] {
    const bestEffortsSec: Workout['bestEffortsSec'] = {};
    if (analysis.type !== 'run') return bestEffortsSec;

    for (const { key, effortM } of EFFORTS) {
        if (analysis.stats.distanceM < effortM) continue;
        bestEffortsSec[key] = Math.round(findFastestWindowSec(analysis.samples, effortM));
    }
    return bestEffortsSec;
}

/** Each window ends at a sample and starts between two samples, `effortM` earlier. */
function findFastestWindowSec(samples: TrackSample[], effortM: number): number {
    let fastestSec = Infinity;
    let afterStartIndex = 1;
    let after = samples[afterStartIndex];
    const sampleCount = samples.length;
    for (let index = findSampleIndex(samples, 'distanceM', effortM); index < sampleCount; index++) {
        const end = samples[index];
        const startM = end.distanceM - effortM;
        while (after.distanceM <= startM) after = samples[++afterStartIndex];
        if (end.t - after.t >= fastestSec) continue;

        const before = samples[afterStartIndex - 1];
        const fraction = (after.distanceM - startM) / (after.distanceM - before.distanceM);
        fastestSec = Math.min(fastestSec, end.t - after.t + fraction * (after.t - before.t));
    }
    return fastestSec;
}
