import type { Units } from '@/domain/schema';
import type { Segment, Sport } from '@/domain/schema/plan';
import { METERS_PER_UNIT, SECONDS_PER_HOUR } from '@/domain/units';

import type { Pacing } from './span';

/** The fraction beyond a band that is not a deviation. Wind is not recorded, so rides get more. */
const BAND_TOLERANCES: Record<Sport | 'walk', number> = { run: 0.015, ride: 0.12, walk: 0.2 };

export interface Band {
    minSpeedMps: number;
    maxSpeedMps: number;
    tolerance: number;
}

/** `near` is outside the band but within tolerance; `terrain` is a deviation that grade explains. */
export type PaceRating = 'inBand' | 'near' | 'terrain' | 'fast' | 'slow';

/** The band as the app displays it: that of a ride is rounded to whole mph or km/h. */
export function getBand(segment: Segment, sport: Sport, units: Units): Band {
    const speedUnitMps = METERS_PER_UNIT[units] / SECONDS_PER_HOUR;
    function getSpeedMps(paceSecPerKm: number): number {
        const speedMps = METERS_PER_UNIT.km / paceSecPerKm;
        return sport === 'ride' ? Math.round(speedMps / speedUnitMps) * speedUnitMps : speedMps;
    }

    return {
        minSpeedMps: getSpeedMps(segment.targetHighSecPerKm),
        maxSpeedMps: getSpeedMps(segment.targetLowSecPerKm),
        tolerance: BAND_TOLERANCES[segment.effort === 'walk' ? 'walk' : sport],
    };
}

export function isInBand(speedMps: number, band: Band, margin: number = 0): boolean {
    return (
        speedMps >= band.minSpeedMps / (1 + margin) && speedMps <= band.maxSpeedMps * (1 + margin)
    );
}

export function ratePacing(
    { speedMps, flatSpeedMps, relativeError }: Pacing,
    band: Band,
): PaceRating {
    const margin = band.tolerance + relativeError;
    if (isInBand(speedMps, band)) return 'inBand';
    if (isInBand(speedMps, band, margin)) return 'near';
    if (Math.min(speedMps, flatSpeedMps) > band.maxSpeedMps * (1 + margin)) return 'fast';
    if (Math.max(speedMps, flatSpeedMps) < band.minSpeedMps / (1 + margin)) return 'slow';
    return 'terrain';
}

/** Whether `first` is faster by over `threshold`, beyond what terrain and GPS error explain. */
export function isFaster(first: Pacing, second: Pacing, threshold: number): boolean {
    const ratio = Math.min(
        first.speedMps / second.speedMps,
        first.flatSpeedMps / second.flatSpeedMps,
    );
    return ratio > 1 + Math.hypot(threshold, first.relativeError, second.relativeError);
}
