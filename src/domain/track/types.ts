import type { Workout } from '@/domain/schema';

import type { HeartRateTotals } from './heart-rate-totals';

export interface TrackPoint {
    /** Whole seconds from the start, pauses included. */
    t: number;
    lat: number;
    lng: number;
    altM: number | null;
    hr: number | null;
    /** Horizontal accuracy that the receiver reported. */
    accuracyM?: number;
}

/** Whole seconds from the start, on the same axis as `TrackPoint.t`. */
export interface TimeRange {
    startSec: number;
    endSec: number;
}

/** A point at `startSec` precedes the pause, and a point at `endSec` follows it. */
export type Pause = TimeRange;

export interface Track {
    points: TrackPoint[];
    pauses: Pause[];
    /** Elapsed seconds at Finish, pauses included. Defaults to the last point's `t`. */
    endSec?: number;
    /** The actual start and end of each plan segment. */
    segmentTimes?: TimeRange[];
    /** Counts towards `avgHr` and `maxHr` at the save. `encodeTrack` does not store it. */
    heartRateWithoutFix?: HeartRateTotals;
}

export type WorkoutStats = Pick<
    Workout,
    'durationSec' | 'movingSec' | 'distanceM' | 'elevGainM' | 'avgHr' | 'maxHr' | 'avgPaceSecPerKm'
>;

/** Metres east (`x`) and north (`y`) of the first fix. */
export interface PlanePoint {
    x: number;
    y: number;
}

/** The filter's output after one point. `distanceM` and `movingSec` are cumulative. */
export interface TrackSample extends PlanePoint {
    t: number;
    distanceM: number;
    movingSec: number;
    altM: number | null;
    hr: number | null;
    /** The time that `hr` represents in averages and zones; 0 if `hr` is null. */
    hrWeightSec: number;
}

export interface TrackAnalysis {
    type: Workout['type'];
    stats: WorkoutStats;
    /** One sample for each point outside the pauses, in increasing `t`. */
    samples: TrackSample[];
    /** The samples at which the position advanced, in one array for each continuous part. */
    lines: TrackSample[][];
}
