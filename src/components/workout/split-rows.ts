import { scaleLinear } from 'd3-scale';

import type { Split, WorkoutType } from '@/domain/schema';
import { computeSpeedMps, formatElevationChange, METERS_PER_UNIT } from '@/domain/units';
import { i18n } from '@/locale';
import {
    describeDistance,
    describeHeartRate,
    describePaceOrSpeed,
    formatMeasurement,
} from '@/locale/measurements';

const MIN_BAR_FRACTION = 0.35;
/** The bars span at least this share of the top speed, so even splits get even bars. */
const MIN_SPEED_SPREAD = 0.2;

export interface SplitRow {
    /** The split's number, or the distance of a partial split. */
    name: string;
    speed: string;
    elevation: string;
    heartRate: string;
    barFraction: number;
    isFastest: boolean;
    /** The whole row as one sentence, for screen readers. */
    label: string;
}

function isFullSplit({ distanceM, unit }: Split): boolean {
    return Math.round(distanceM) >= Math.round(METERS_PER_UNIT[unit]);
}

function getSpeedMps({ distanceM, durationSec }: Split): number {
    return computeSpeedMps(distanceM, durationSec) ?? 0;
}

/** A partial split shows its pace pro rata, and is never marked as the fastest. */
export function createSplitRows(splits: Split[], type: WorkoutType): SplitRow[] {
    const speedsMps = splits.map(getSpeedMps);
    const maxSpeedMps = Math.max(...speedsMps);
    const minSpeedMps = Math.min(...speedsMps, maxSpeedMps * (1 - MIN_SPEED_SPREAD));
    const scaleBar = scaleLinear([minSpeedMps, maxSpeedMps], [MIN_BAR_FRACTION, 1]);
    const fastestIndex = speedsMps.indexOf(
        Math.max(...splits.filter(isFullSplit).map(getSpeedMps)),
    );

    return splits.map((split, index) => {
        const distance = describeDistance(split.distanceM, split.unit);
        const speed = describePaceOrSpeed(speedsMps[index], type, split.unit);
        const elevation = {
            value: formatElevationChange(split.elevDeltaM, split.unit),
            unit: i18n.t(`units.elevation.${split.unit}`),
        };
        const heartRate = describeHeartRate(split.avgHr);
        const details = (split.avgHr === null ? [speed, elevation] : [speed, elevation, heartRate])
            .map(formatMeasurement)
            .join(', ');

        return {
            name: isFullSplit(split) ? String(split.index) : distance.value,
            speed: speed.value,
            elevation: elevation.value,
            heartRate: heartRate.value,
            barFraction: scaleBar(speedsMps[index]),
            isFastest: index === fastestIndex,
            label: isFullSplit(split)
                ? i18n.t('summary.splits.fullLabel', {
                      unit: i18n.t(`summary.splits.unit.${split.unit}`),
                      index: split.index,
                      details,
                  })
                : i18n.t('summary.splits.partialLabel', {
                      distance: formatMeasurement(distance),
                      details,
                  }),
        };
    });
}
