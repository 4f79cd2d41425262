import type { Units } from '../schema';

export const METERS_PER_UNIT: Record<Units, number> = { mi: 1609.344, km: 1000 };
const METERS_PER_ELEVATION_UNIT: Record<Units, number> = { mi: 0.3048, km: 1 };
export const SECONDS_PER_HOUR = 3600;

/** Shown in place of a value that is unknown. */
export const VALUE_PLACEHOLDER = '—';

// Constructing a formatter is slow on Hermes, so each one is created once.
const NUMBER_FORMATS = [0, 1, 2].map(
    (digitCount) =>
        new Intl.NumberFormat('en-US', {
            minimumFractionDigits: digitCount,
            maximumFractionDigits: digitCount,
        }),
);

export type FractionDigitCount = 0 | 1 | 2;

export function formatNumber(value: number, fractionDigitCount: FractionDigitCount = 0): string {
    return NUMBER_FORMATS[fractionDigitCount].format(value);
}

export function formatDistance(
    distanceM: number,
    units: Units,
    fractionDigitCount: FractionDigitCount = 2,
): string {
    return formatNumber(distanceM / METERS_PER_UNIT[units], fractionDigitCount);
}

/** A sum over workouts: one decimal, or none for 0 and from 100 units. */
export function formatTotalDistance(distanceM: number, units: Units): string {
    const isWholeNumber = distanceM === 0 || distanceM >= 100 * METERS_PER_UNIT[units];
    return formatDistance(distanceM, units, isWholeNumber ? 0 : 1);
}

/** `m:ss`, or `h:mm:ss` from one hour. Rounds first, so the seconds never read 60. */
export function formatDuration(durationSec: number): string {
    const totalSec = Math.round(durationSec);
    const hours = Math.floor(totalSec / SECONDS_PER_HOUR);
    const minutes = String(Math.floor(totalSec / 60) % 60);
    const seconds = String(totalSec % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `null` if `distanceM` or `durationSec` is 0. */
export function computeSpeedMps(distanceM: number, durationSec: number): number | null {
    return distanceM > 0 && durationSec > 0 ? distanceM / durationSec : null;
}

export function formatPace(speedMps: number | null, units: Units): string {
    return speedMps ? formatDuration(METERS_PER_UNIT[units] / speedMps) : VALUE_PLACEHOLDER;
}

export function formatSpeed(speedMps: number | null, units: Units): string {
    if (speedMps === null) return VALUE_PLACEHOLDER;
    return formatDistance(speedMps * SECONDS_PER_HOUR, units, 1);
}

function roundElevation(elevationM: number, units: Units): number {
    return Math.round(elevationM / METERS_PER_ELEVATION_UNIT[units]);
}

/** Feet if `units` is `mi`, otherwise metres. */
export function formatElevation(elevationM: number, units: Units): string {
    const elevation = roundElevation(elevationM, units);
    return `${elevation < 0 ? '−' : ''}${formatNumber(Math.abs(elevation))}`;
}

export function formatElevationChange(deltaM: number, units: Units): string {
    return `${roundElevation(deltaM, units) > 0 ? '+' : ''}${formatElevation(deltaM, units)}`;
}
