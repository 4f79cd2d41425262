import {
    type Effort,
    type FitnessInput,
    LONGEST_RIDE_RANGE_KM,
    type Segment,
    type Sport,
} from '../schema/plan';
import { SECONDS_PER_HOUR } from '../units';

export type PaceZone = 'easy' | 'tempo' | 'interval';

/** Band centres in s/km. */
export type TrainingPaces = Record<PaceZone, number>;

export type Target = Pick<Segment, 'targetLowSecPerKm' | 'targetHighSecPerKm' | 'effort'>;

/** Multiples of 5K pace. */
const PACE_MULTIPLIERS: TrainingPaces = { easy: 1.25, tempo: 1.08, interval: 0.98 };

const MIN_EASY_RIDE_SPEED_KPH = 15;
const SPEED_GAIN_PER_DOUBLING_KPH = 2.3;

const BRISK_WALK_PACE_SEC_PER_KM = 690;
const MIN_WALK_TO_EASY_PACE_RATIO = 1.2;

/** Half the width of a band, as a fraction of its centre. Wind and grade widen those of rides. */
const BAND_TOLERANCES: Record<Sport, Record<Effort, number>> = {
    run: { walk: 0.15, recovery: 0.06, easy: 0.06, tempo: 0.025, interval: 0.022, race: 0.055 },
    ride: { walk: 0.15, recovery: 0.12, easy: 0.12, tempo: 0.08, interval: 0.08, race: 0.12 },
};

const RPE_RANGES: Record<Effort, { min: number; max: number }> = {
    walk: { min: 1, max: 2 },
    recovery: { min: 2, max: 3 },
    easy: { min: 3, max: 4 },
    tempo: { min: 6, max: 7 },
    interval: { min: 8, max: 9 },
    race: { min: 4, max: 7 },
};

/** From 0 to 1, for the heights of a segment chart. */
export const EFFORT_INTENSITIES: Record<Effort, number> = {
    walk: 0.25,
    recovery: 0.28,
    easy: 0.42,
    tempo: 0.75,
    race: 0.85,
    interval: 1,
};

/** Throws a RangeError if `fitnessInput` lacks `field`. */
export function requireFitnessValue(fitnessInput: FitnessInput, field: keyof FitnessInput): number {
    const value = fitnessInput[field];
    if (value === undefined) throw new RangeError(`fitnessInput.${field} is required`);
    return value;
}

/** The pace that `PACE_MULTIPLIERS` scale. For rides it is derived from an estimated easy speed. */
function getReferencePaceSecPerKm(sport: Sport, fitnessInput: FitnessInput): number {
    if (sport === 'run') return requireFitnessValue(fitnessInput, 'recent5kSec') / 5;

    const longestRideKm = requireFitnessValue(fitnessInput, 'longestRideKm');
    const doublingCount = Math.log2(longestRideKm / LONGEST_RIDE_RANGE_KM.min);
    const easySpeedKph = MIN_EASY_RIDE_SPEED_KPH + doublingCount * SPEED_GAIN_PER_DOUBLING_KPH;
    return SECONDS_PER_HOUR / easySpeedKph / PACE_MULTIPLIERS.easy;
}

export function getTrainingPaces(sport: Sport, fitnessInput: FitnessInput): TrainingPaces {
    const referencePaceSecPerKm = getReferencePaceSecPerKm(sport, fitnessInput);
    return {
        easy: Math.round(referencePaceSecPerKm * PACE_MULTIPLIERS.easy),
        tempo: Math.round(referencePaceSecPerKm * PACE_MULTIPLIERS.tempo),
        interval: Math.round(referencePaceSecPerKm * PACE_MULTIPLIERS.interval),
    };
}

export function createTargets(
    sport: Sport,
    paces: TrainingPaces,
    goalPaceZone: PaceZone,
): Record<Effort, Target> {
    function createTarget(effort: Effort, centerSecPerKm: number): Target {
        const toleranceSecPerKm = Math.round(centerSecPerKm * BAND_TOLERANCES[sport][effort]);
        return {
            targetLowSecPerKm: centerSecPerKm - toleranceSecPerKm,
            targetHighSecPerKm: centerSecPerKm + toleranceSecPerKm,
            effort,
        };
    }

    const walkPaceSecPerKm = Math.max(
        BRISK_WALK_PACE_SEC_PER_KM,
        Math.round(paces.easy * MIN_WALK_TO_EASY_PACE_RATIO),
    );
    return {
        walk: createTarget('walk', walkPaceSecPerKm),
        recovery: createTarget('recovery', paces.easy),
        easy: createTarget('easy', paces.easy),
        tempo: createTarget('tempo', paces.tempo),
        interval: createTarget('interval', paces.interval),
        race: createTarget('race', paces[goalPaceZone]),
    };
}

/** The rating of perceived exertion, from 1 to 10. */
export function getRpeRange(effort: Effort): { min: number; max: number } {
    return RPE_RANGES[effort];
}

/** The first segment with the highest effort, or `null` if `segments` is empty. */
export function getMainSegment(segments: readonly Segment[]): Segment | null {
    const maxRpe = Math.max(...segments.map(({ effort }) => RPE_RANGES[effort].max));
    return segments.find(({ effort }) => RPE_RANGES[effort].max === maxRpe) ?? null;
}
