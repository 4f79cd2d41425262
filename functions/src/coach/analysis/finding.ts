import type { NumberedSpan } from './measure-workout';
import type { Band } from './pacing';

export type EasySegmentLabel = 'warmup' | 'recover' | 'cooldown';

export type Finding =
    | {
          type: 'goalFinished' | 'gentleWalk' | 'totals' | 'partialSplit';
          distanceM: number;
          movingSec: number;
      }
    | { type: 'cutShort'; measure: 'durationSec' | 'distanceM'; actual: number; planned: number }
    | { type: 'blockCutShort'; actualSec: number; plannedSec: number }
    | { type: 'repeatsCompleted' | 'repeatsCutShort'; completedCount: number; plannedCount: number }
    | { type: 'mainSetMissed' | 'unguided' | 'wind' }
    | {
          type:
              | 'onTarget'
              | 'nearTarget'
              | 'aheadOfGoal'
              | 'easyTooHard'
              | 'fasterThanTarget'
              | 'slowerThanTarget'
              | 'slowEasyPace';
          speedMps: number;
      }
    | { type: 'easySegmentTooFast'; label: EasySegmentLabel; speedMps: number; band: Band }
    | { type: 'timeInBand'; fraction: number }
    | { type: 'splitsOnTarget'; splits: NumberedSpan[] }
    | { type: 'fastestSplit' | 'onlySplit' | 'mixedSplit' | 'hill'; span: NumberedSpan }
    /** `span` is null if the opening is the first third of the main segment. */
    | { type: 'fastStart'; span: NumberedSpan | null; firstMps: number; secondMps: number }
    | { type: 'fade' | 'negativeSplit' | 'evenHalves'; firstMps: number; secondMps: number }
    | {
          type: 'evenRepeats' | 'unevenRepeats' | 'fadingRepeats';
          faster: NumberedSpan;
          slower: NumberedSpan;
      }
    | { type: 'heartRateDrift' | 'steadyHeartRate'; firstHr: number; secondHr: number };

export type FindingType = Finding['type'];

/** `context` explains a figure without fault; `fact` is a neutral figure. */
export type FindingCategory = 'strength' | 'deviation' | 'context' | 'fact';

/** Within a category, the order is the priority in a note. */
export const FINDING_CATEGORIES: Record<FindingType, FindingCategory> = {
    goalFinished: 'strength',
    gentleWalk: 'strength',
    aheadOfGoal: 'strength',
    negativeSplit: 'strength',
    onTarget: 'strength',
    nearTarget: 'strength',
    evenRepeats: 'strength',
    evenHalves: 'strength',
    timeInBand: 'strength',
    repeatsCompleted: 'strength',
    steadyHeartRate: 'strength',
    splitsOnTarget: 'strength',

    cutShort: 'deviation',
    blockCutShort: 'deviation',
    repeatsCutShort: 'deviation',
    mainSetMissed: 'deviation',
    easyTooHard: 'deviation',
    fastStart: 'deviation',
    fade: 'deviation',
    fadingRepeats: 'deviation',
    unevenRepeats: 'deviation',
    fasterThanTarget: 'deviation',
    slowerThanTarget: 'deviation',
    easySegmentTooFast: 'deviation',
    heartRateDrift: 'deviation',

    unguided: 'context',
    wind: 'context',
    hill: 'context',
    slowEasyPace: 'context',

    totals: 'fact',
    fastestSplit: 'fact',
    onlySplit: 'fact',
    mixedSplit: 'fact',
    partialSplit: 'fact',
};
