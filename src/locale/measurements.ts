import type { PersonalBest } from '@/domain/history';
import type { Units, Workout, WorkoutType } from '@/domain/schema';
import {
    formatDistance,
    formatDuration,
    formatElevation,
    formatNumber,
    formatPace,
    formatSpeed,
    formatTotalDistance,
    SECONDS_PER_HOUR,
    VALUE_PLACEHOLDER,
} from '@/domain/units';

import { i18n } from '.';

/** A formatted quantity. The unit is separate because it is set in a smaller type size. */
export interface Measurement {
    value: string;
    unit?: string;
}

export function describeDistance(distanceM: number, units: Units): Measurement {
    return { value: formatDistance(distanceM, units), unit: i18n.t(`units.distance.${units}`) };
}

export function describeTotalDistance(distanceM: number, units: Units): Measurement {
    return {
        value: formatTotalDistance(distanceM, units),
        unit: i18n.t(`units.distance.${units}`),
    };
}

export function describeDuration(durationSec: number): Measurement {
    return { value: formatDuration(durationSec) };
}

export function describeElevation(elevationM: number, units: Units): Measurement {
    return { value: formatElevation(elevationM, units), unit: i18n.t(`units.elevation.${units}`) };
}

export function describeHeartRate(bpm: number | null): Measurement {
    return {
        value: bpm === null ? VALUE_PLACEHOLDER : formatNumber(bpm),
        unit: i18n.t('units.bpm'),
    };
}

/** Cyclists read speed; the other types read pace. */
export function getSpeedMetric(type: WorkoutType): 'speed' | 'pace' {
    return type === 'ride' ? 'speed' : 'pace';
}

export function describePaceOrSpeed(
    speedMps: number | null,
    type: WorkoutType,
    units: Units,
): Measurement {
    const metric = getSpeedMetric(type);
    return {
        value: metric === 'speed' ? formatSpeed(speedMps, units) : formatPace(speedMps, units),
        unit: i18n.t(`units.${metric}.${units}`),
    };
}

export function formatMeasurement({ value, unit }: Measurement): string {
    return unit ? `${value} ${unit}` : value;
}

/** Joins the parts of a caption such as "4.62 mi · 42:10". */
export function joinDetails(details: string[]): string {
    return details.join(' · ');
}

export function formatDistanceAndTime(
    { distanceM, durationSec }: Pick<Workout, 'distanceM' | 'durationSec'>,
    units: Units,
): string {
    return joinDetails([
        formatMeasurement(describeDistance(distanceM, units)),
        formatDuration(durationSec),
    ]);
}

/** A sum over workouts: minutes below one hour, otherwise hours. */
export function describeTotalDuration(durationSec: number): Measurement {
    const hours = durationSec / SECONDS_PER_HOUR;
    if (hours < 1) return { value: formatNumber(durationSec / 60), unit: i18n.t('units.minutes') };
    return { value: formatNumber(hours, hours < 10 ? 1 : 0), unit: i18n.t('units.hours') };
}

export function describePersonalBest({ key, value }: PersonalBest, units: Units): Measurement {
    if (key === 'longest') return describeDistance(value, units);
    return key === 'mostClimbing' ? describeElevation(value, units) : describeDuration(value);
}

/** The values of a bar chart, for its text summary. */
export function formatDistanceList(distancesM: number[], units: Units): string {
    return distancesM
        .map((distanceM) => formatMeasurement(describeTotalDistance(distanceM, units)))
        .join(', ');
}

/** "9.4 / 21 mi", or "9.4 mi" if `plannedDistanceM` is 0. */
export function describeDistanceProgress(
    distanceM: number,
    plannedDistanceM: number,
    units: Units,
): Measurement {
    const { value, unit } = describeTotalDistance(distanceM, units);
    return {
        value,
        unit:
            plannedDistanceM > 0 ? `/ ${formatDistance(plannedDistanceM, units, 0)} ${unit}` : unit,
    };
}
