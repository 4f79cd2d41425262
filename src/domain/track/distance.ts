import type { Units } from '@/domain/schema';

import type { TrackSample } from './types';

export const METERS_PER_UNIT: Record<Units, number> = { mi: 1609.344, km: 1000 };

/** Binary search for the first sample that reaches `distanceM`. */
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
