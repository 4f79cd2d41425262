import type { TrackAnalysis } from './types';

export type HeartRateZone = 1 | 2 | 3 | 4 | 5;

/** A heart rate on a boundary belongs to the higher zone. */
export function getHeartRateZone(hr: number, maxHr: number): HeartRateZone {
    const percentage = (100 * hr) / maxHr;
    if (percentage < 60) return 1;
    if (percentage < 70) return 2;
    if (percentage < 80) return 3;
    return percentage < 90 ? 4 : 5;
}

/** Returns the seconds in zones 1 to 5. Pauses and time without a heart rate are in no zone. */
export function computeHeartRateZoneSeconds({ samples }: TrackAnalysis, maxHr: number): number[] {
    const zoneSeconds = [0, 0, 0, 0, 0];
    for (const { hr, hrWeightSec } of samples) {
        if (hr !== null) zoneSeconds[getHeartRateZone(hr, maxHr) - 1] += hrWeightSec;
    }
    return zoneSeconds;
}
