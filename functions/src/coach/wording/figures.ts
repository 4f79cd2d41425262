import type { Units } from '@/domain/schema';
import type { Segment, Sport } from '@/domain/schema/plan';
import {
    formatDistance,
    formatElevation,
    formatPace,
    formatSpeed,
    SECONDS_PER_HOUR,
} from '@/domain/units';

import type { Band } from '../analysis/pacing';
import { UNIT_TERMS } from './terms';

/** A shorter duration that is not a whole minute is written in seconds. */
const MIN_ROUNDED_DURATION_SEC = 120;

export interface FigureFormat {
    sport: Sport;
    units: Units;
}

/** The number of the splits table: a speed for a ride, otherwise a pace. */
export function formatPaceValue(speedMps: number | null, { sport, units }: FigureFormat): string {
    return sport === 'ride' ? formatSpeed(speedMps, units) : formatPace(speedMps, units);
}

export function appendPaceUnit(text: string, { sport, units }: FigureFormat): string {
    return sport === 'ride' ? `${text} ${UNIT_TERMS[units].speed}` : `${text} /${units}`;
}

export function describePace(speedMps: number | null, format: FigureFormat): string {
    return appendPaceUnit(formatPaceValue(speedMps, format), format);
}

/** "7:43–8:03 /mi" for a run, "14–16 mph" for a ride. */
export function describeBand({ minSpeedMps, maxSpeedMps }: Band, format: FigureFormat): string {
    const { sport, units } = format;
    const edges =
        sport === 'ride'
            ? [minSpeedMps, maxSpeedMps].map((speedMps) =>
                  formatDistance(speedMps * SECONDS_PER_HOUR, units, 0),
              )
            : [maxSpeedMps, minSpeedMps].map((speedMps) => formatPace(speedMps, units));
    return appendPaceUnit(edges.join('–'), format);
}

export function describeDistance(distanceM: number, units: Units): string {
    return `${formatDistance(distanceM, units)} ${units}`;
}

export function describeElevation(elevationM: number, units: Units): string {
    return `${formatElevation(elevationM, units)} ${UNIT_TERMS[units].elevation}`;
}

export function describeHeartRate(bpm: number): string {
    return `${bpm} bpm`;
}

/** "3 min", "90 s" or "4.5 mi", as on the plan calendar. */
export function describePlannedLength(
    { durationSec, distanceM = 0 }: Pick<Segment, 'durationSec' | 'distanceM'>,
    units: Units,
): string {
    if (durationSec === undefined) {
        return `${formatDistance(distanceM, units, 1).replace(/\.0$/, '')} ${units}`;
    }
    const usesSeconds = durationSec < MIN_ROUNDED_DURATION_SEC && durationSec % 60 !== 0;
    return usesSeconds ? `${durationSec} s` : `${Math.round(durationSec / 60)} min`;
}
