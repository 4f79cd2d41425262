import type { TrackSample } from './types';

/** Binary search for the first sample that reaches `distanceM`; the last one if none does. */
export function findIndexAtDistance(samples: TrackSample[], distanceM: number): number {
    let lowIndex = 0;
    let highIndex = samples.length - 1;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (samples[middleIndex].distanceM < distanceM) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
}
