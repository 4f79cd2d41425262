import type { WorkoutStats } from '../track';
import { computeSpeedMps, METERS_PER_UNIT } from '../units';
import type { GuidanceState } from './types';

interface SpeedSource {
    stats: Pick<WorkoutStats, 'distanceM' | 'movingSec'>;
    currentSpeedMps: number | null;
    guidance: GuidanceState | null;
}

/** The current speed, or the average if `isPaused`. */
export function getDisplayedSpeedMps(
    { stats, currentSpeedMps, guidance }: SpeedSource,
    isPaused: boolean,
): number | null {
    if (isPaused) return computeSpeedMps(stats.distanceM, stats.movingSec);
    // With guidance, this is the pace that the gauge and the alerts use.
    return guidance?.paceSecPerKm ? METERS_PER_UNIT.km / guidance.paceSecPerKm : currentSpeedMps;
}
