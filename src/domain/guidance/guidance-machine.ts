import type { WorkoutType } from '../schema';
import type { Segment } from '../schema/plan';
import { METERS_PER_UNIT } from '../units';
import { getPaceStatus, getTargetPaceSecPerKm } from './pace-band';
import { PaceMonitor } from './pace-monitor';
import { type GuidanceProgress, INITIAL_PROGRESS } from './progress';
import { SegmentTimeline } from './segment-timeline';
import { SplitCounter } from './split-counter';
import type { Cue, GuidanceSample, GuidanceState } from './types';

const ENDING_SEC = 10;
/** With less time remaining, the ending cue would delay the next segment's cue. */
const MIN_ENDING_SEC = 5;
const START_SAMPLE: GuidanceSample = {
    activeSec: 0,
    distanceM: 0,
    movingSec: 0,
    altM: null,
    speedMps: null,
};

export interface GuidanceOptions {
    type: WorkoutType;
    /** Empty for an unguided recording, which gets only split cues. */
    segments: Segment[];
    /** The stored progress of a recovered recording. Boundaries after `activeSec` are dropped. */
    progress?: GuidanceProgress;
    activeSec?: number;
    lastSample?: GuidanceSample;
}

/** Converts samples and time to cues; see docs/guidance.md. Each input has a constant cost. */
export class GuidanceMachine {
    private readonly segments: Segment[];
    private readonly timeline: SegmentTimeline;
    private readonly paceMonitor: PaceMonitor;
    private readonly splitCounter: SplitCounter;
    private activeSec: number;
    private isPaused = false;
    private segmentIndex: number;
    private isStartAnnounced: boolean;
    private isEndingAnnounced: boolean;

    constructor({
        type,
        segments,
        progress = INITIAL_PROGRESS,
        activeSec = 0,
        lastSample = START_SAMPLE,
    }: GuidanceOptions) {
        const boundaries = progress.boundaries.filter((entry) => entry.activeSec <= activeSec);
        this.segments = segments;
        this.timeline = new SegmentTimeline(segments, boundaries, activeSec, lastSample);
        this.paceMonitor = new PaceMonitor(type);
        this.splitCounter = new SplitCounter(progress.splitTotals, lastSample);
        this.activeSec = activeSec;
        this.segmentIndex = this.timeline.getSegmentIndex();
        this.isStartAnnounced = boundaries.length > 0 || segments.length === 0;
        this.isEndingAnnounced = this.estimateRemainingSec() <= ENDING_SEC;
    }

    /** Samples must be in time order. They can be older than the last `advanceTime`. */
    addSample(sample: GuidanceSample): void {
        this.splitCounter.addSample(sample);
        if (this.segments.length === 0) return;

        this.timeline.addSample(sample);
        this.applySegmentChange();
        if (!this.isPaused && sample.activeSec >= this.timeline.getSegmentStart().activeSec) {
            this.paceMonitor.addSample(sample, this.timeline.getSegment());
        }
    }

    /** Returns the cues that apply at `activeSec`. Call it once after each batch of samples. */
    advanceTime(activeSec: number): Cue[] {
        this.activeSec = activeSec;
        this.timeline.advanceTime(activeSec);
        this.applySegmentChange();
        if (this.isPaused) return [];

        const segmentCue = this.takeSegmentCue();
        const splitCues = this.splitCounter.takeCues(activeSec);
        return segmentCue === null ? splitCues : [segmentCue, ...splitCues];
    }

    /** Ends the segment that `getState` last reported, unless it has ended by `activeSec`. */
    skipSegment(activeSec: number): void {
        this.timeline.advanceTime(activeSec);
        if (this.timeline.getSegmentIndex() === this.segmentIndex) this.timeline.skipSegment();
        this.applySegmentChange();
    }

    startPause(): void {
        this.isPaused = true;
        this.paceMonitor.restartWindow();
    }

    endPause(): void {
        this.isPaused = false;
    }

    /** Returns `null` for an unguided recording. */
    getState(): GuidanceState | null {
        if (this.segments.length === 0) return null;

        const paceSecPerKm = this.paceMonitor.getPaceSecPerKm(this.activeSec);
        return {
            segments: this.segments,
            ...this.timeline.getPosition(),
            paceSecPerKm,
            paceStatus: getPaceStatus(paceSecPerKm, this.timeline.getSegment()),
        };
    }

    getProgress(): GuidanceProgress {
        return { boundaries: this.timeline.boundaries, splitTotals: this.splitCounter.totals };
    }

    private applySegmentChange(): void {
        if (this.timeline.getSegmentIndex() === this.segmentIndex) return;

        this.segmentIndex = this.timeline.getSegmentIndex();
        this.isStartAnnounced = false;
        this.isEndingAnnounced = false;
        this.paceMonitor.restartWindow();
    }

    private takeSegmentCue(): Cue | null {
        const segment = this.timeline.getSegment();
        const remainingSec = this.estimateRemainingSec();
        if (!this.isStartAnnounced) {
            this.isStartAnnounced = true;
            this.isEndingAnnounced = remainingSec <= ENDING_SEC;
            if (segment === null) return { type: 'completion' };
            return { type: 'segmentStart', ...this.timeline.getPosition() };
        }
        if (segment === null || this.isEndingAnnounced) return null;

        if (remainingSec <= ENDING_SEC) {
            this.isEndingAnnounced = true;
            return remainingSec >= MIN_ENDING_SEC ? { type: 'segmentEnding', remainingSec } : null;
        }
        const paceStatus = this.paceMonitor.takeAlert(this.activeSec, segment);
        return paceStatus === null ? null : { type: 'paceAlert', paceStatus };
    }

    private estimateRemainingSec(): number {
        const segment = this.timeline.getSegment();
        const { remainingSec, remainingM } = this.timeline.getPosition();
        if (segment === null || remainingM === null) return remainingSec ?? 0;

        const paceSecPerKm =
            this.paceMonitor.getPaceSecPerKm(this.activeSec) ?? getTargetPaceSecPerKm(segment);
        return Math.round((remainingM * paceSecPerKm) / METERS_PER_UNIT.km);
    }
}
