import type { TrackSample } from './types';

export type SampleAxis = 't' | 'distanceM';

/** Binary search for the first sample that reaches `value`; the last one if none does. */
export function findSampleIndex(samples: TrackSample[], axis: SampleAxis, value: number): number {
    let lowIndex = 0;
    let highIndex = samples.length - 1;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (samples[middleIndex][axis] < value) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
}
