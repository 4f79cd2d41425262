import type { GuidanceSample } from './types';

type Axis = 'activeSec' | 'distanceM' | 'movingSec';

/** The totals at which `axis` equals `value`, limited to the range from `from` to `to`. */
export function interpolateSamples(
    from: GuidanceSample,
    to: GuidanceSample,
    axis: Axis,
    value: number,
): Record<Axis, number> {
    if (value >= to[axis]) return to;
    if (value <= from[axis]) return from;

    const fraction = (value - from[axis]) / (to[axis] - from[axis]);
    return {
        activeSec: from.activeSec + fraction * (to.activeSec - from.activeSec),
        distanceM: from.distanceM + fraction * (to.distanceM - from.distanceM),
        movingSec: from.movingSec + fraction * (to.movingSec - from.movingSec),
    };
}
