import type { Units } from '../schema';
import type { Segment } from '../schema/plan';

/** The track filter's totals after one fix. */
export interface GuidanceSample {
    /** Whole seconds from the start, pauses excluded. */
    activeSec: number;
    distanceM: number;
    movingSec: number;
    altM: number | null;
    /** The receiver's own measurement at this fix, calibrated; `null` if it is unusable. */
    speedMps: number | null;
}

export type PaceStatus = 'slow' | 'onTarget' | 'fast';
export type PaceDeviation = Exclude<PaceStatus, 'onTarget'>;

export interface SegmentPosition {
    /** Equals the number of segments once the last one has ended. */
    segmentIndex: number;
    /** `null` unless the segment is timed. */
    remainingSec: number | null;
    /** `null` unless the segment is a distance. */
    remainingM: number | null;
}

export interface GuidanceState extends SegmentPosition {
    segments: Segment[];
    /** The rolling pace; `null` in a segment's first seconds, while paused or without movement. */
    paceSecPerKm: number | null;
    /** `null` if `paceSecPerKm` is, and after the last segment. */
    paceStatus: PaceStatus | null;
}

export interface SegmentStartCue extends SegmentPosition {
    type: 'segmentStart';
}

export interface SplitCue {
    type: 'split';
    units: Units;
    /** Starts at 1. */
    index: number;
    durationSec: number;
}

export type Cue =
    | SegmentStartCue
    | { type: 'segmentEnding'; remainingSec: number }
    | { type: 'paceAlert'; paceStatus: PaceDeviation }
    | { type: 'completion' }
    | SplitCue;
