import type { Sport } from '../schema/plan';
import type { PlanContext } from './context';
import { requireFitnessValue } from './targets';
import type { DurationLimits, WeekTemplate } from './templates/types';

/** Long distances are multiples of this. */
export const DISTANCE_STEP_KM: Record<Sport, number> = { run: 0.5, ride: 1 };

/** Keeps a progression for an athlete who can already cover the peak distance. */
const MAX_FIRST_TO_PEAK_RATIO = 0.75;

/** A long session exceeds the longest earlier one by at most the larger of these. */
const MAX_LONG_INCREASE = { ratio: 0.3, distanceKm: 5 };

function getMaxLongKm(weeks: readonly WeekTemplate[]): number {
    return Math.max(...weeks.map(([, longKm]) => (typeof longKm === 'number' ? longKm : 0)));
}

function clampToDuration(
    { paces, template }: PlanContext,
    distanceKm: number,
    { minMinutes = 0, maxMinutes = Infinity }: DurationLimits = {},
): number {
    const stepKm = DISTANCE_STEP_KM[template.sport];
    const minKm = (minMinutes * 60) / paces.easy;
    const maxKm = (maxMinutes * 60) / paces.easy;
    return Math.floor(Math.min(Math.max(distanceKm, minKm), maxKm) / stepKm) * stepKm;
}

/** Maps `templateKm` linearly from the template's first and peak distances to the athlete's. */
function scaleToAthlete(context: PlanContext, templateKm: number): number {
    const { weeks, sport, firstLongLimits, peakLongLimits } = context.template;
    const templateFirstKm = getMaxLongKm(weeks.slice(0, 1));
    const templatePeakKm = getMaxLongKm(weeks.slice(0, -1));
    const currentKm =
        sport === 'ride'
            ? requireFitnessValue(context.input.fitnessInput, 'longestRideKm')
            : templateFirstKm;

    const peakKm = clampToDuration(context, templatePeakKm, peakLongLimits);
    const firstKm = Math.min(
        clampToDuration(context, currentKm, firstLongLimits),
        peakKm * MAX_FIRST_TO_PEAK_RATIO,
    );
    const progress = (templateKm - templateFirstKm) / (templatePeakKm - templateFirstKm);
    return firstKm + progress * (peakKm - firstKm);
}

/** The long distance of the week at `weekIndex`, before the limit on weekly time applies. */
export function getTargetLongKm(
    context: PlanContext,
    weekIndex: number,
    templateKm: number,
    longestEarlierKm: number,
): number {
    const { weeks, sport } = context.template;
    const stepKm = DISTANCE_STEP_KM[sport];
    const roundToStep = (distanceKm: number): number => Math.round(distanceKm / stepKm) * stepKm;
    if (weekIndex === 0) return roundToStep(scaleToAthlete(context, templateKm));

    // A reduced distance is relative to `longestEarlierKm`, which can be below its own target.
    const templateRatio = templateKm / getMaxLongKm(weeks.slice(0, weekIndex));
    if (templateRatio < 1) return roundToStep(longestEarlierKm * templateRatio);

    const { ratio, distanceKm } = MAX_LONG_INCREASE;
    const maxKm = longestEarlierKm + Math.max(longestEarlierKm * ratio, distanceKm);
    return roundToStep(Math.min(scaleToAthlete(context, templateKm), maxKm));
}
