import type { Sport, TemplateKey } from '../../schema/plan';
import type { PaceZone } from '../targets';

export type Phase = 'build' | 'light' | 'taper' | 'goal';

/** The main part of a session. `['intervals', 5, 3]` is 5 × 3 min at interval pace. */
export type RepeatSet = readonly [
    type: 'intervals' | 'tempo' | 'climbing' | 'runWalk',
    repeatCount: number,
    repeatMinutes: number,
];

/** One week for a typical athlete. `repeatSets` are in order of priority. */
export type WeekTemplate = readonly [
    phase: Phase,
    longKmOrSet: number | RepeatSet,
    easyMinutes: number,
    ...repeatSets: RepeatSet[],
];

export interface DurationLimits {
    minMinutes?: number;
    maxMinutes?: number;
}

export interface TemplateDefinition {
    sport: Sport;
    goalPaceZone: PaceZone;
    /** The lowest `daysPerWeek` at which a week's second repeat set is scheduled. */
    minDaysForSecondSet?: number;
    /** Sessions without a repeat set are walks. */
    hasWalkDays?: boolean;
    firstLongLimits?: DurationLimits;
    peakLongLimits?: DurationLimits;
    /** The template to suggest to an athlete outside the given fitness limit. */
    prerequisite?: { key: TemplateKey; maxRecent5kSec?: number; minLongestRideKm?: number };
    /** The long distance of the last week is the goal. */
    weeks: readonly WeekTemplate[];
}

export interface PlanTemplate extends TemplateDefinition {
    key: TemplateKey;
    weekCount: number;
    goalDistanceM: number;
}
