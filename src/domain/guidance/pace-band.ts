import type { Segment } from '../schema/plan';
import { METERS_PER_UNIT } from '../units';
import type { PaceStatus } from './types';

export function getTargetPaceSecPerKm(segment: Segment): number {
    return (segment.targetLowSecPerKm + segment.targetHighSecPerKm) / 2;
}

export function getSpeedRangeMps(segment: Segment): { minMps: number; maxMps: number } {
    return {
        minMps: METERS_PER_UNIT.km / segment.targetHighSecPerKm,
        maxMps: METERS_PER_UNIT.km / segment.targetLowSecPerKm,
    };
}

export function getPaceStatus(
    paceSecPerKm: number | null,
    segment: Segment | null,
): PaceStatus | null {
    if (paceSecPerKm === null || segment === null) return null;
    if (paceSecPerKm > segment.targetHighSecPerKm) return 'slow';
    return paceSecPerKm < segment.targetLowSecPerKm ? 'fast' : 'onTarget';
}
