import type { PlanDay, Segment } from '../schema/plan';
import { METERS_PER_UNIT } from '../units';

export interface Volume {
    durationSec: number;
    distanceM: number;
}

export interface WeeklyVolume extends Volume {
    week: number;
}

/** Derives the absent one of `durationSec` and `distanceM` from the centre of the band. */
export function estimateSegment(segment: Segment): Volume {
    const paceSecPerKm = (segment.targetLowSecPerKm + segment.targetHighSecPerKm) / 2;
    const { durationSec, distanceM = 0 } = segment;
    return durationSec === undefined
        ? { durationSec: (distanceM * paceSecPerKm) / METERS_PER_UNIT.km, distanceM }
        : { durationSec, distanceM: (durationSec * METERS_PER_UNIT.km) / paceSecPerKm };
}

export function estimateSession(segments: readonly Segment[]): Volume {
    const total = { durationSec: 0, distanceM: 0 };
    for (const segment of segments) {
        const { durationSec, distanceM } = estimateSegment(segment);
        total.durationSec += durationSec;
        total.distanceM += distanceM;
    }
    return total;
}

/** Sorted by week. `days` can be in any order. */
export function computeWeeklyVolumes(
    days: readonly Pick<PlanDay, 'week' | 'segments'>[],
): WeeklyVolume[] {
    const segmentsByWeek = new Map<number, Segment[]>();
    for (const { week, segments } of days) {
        segmentsByWeek.set(week, (segmentsByWeek.get(week) ?? []).concat(segments));
    }
    return [...segmentsByWeek]
        .map(([week, segments]) => ({ week, ...estimateSession(segments) }))
        .sort((first, second) => first.week - second.week);
}
