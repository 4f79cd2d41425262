import type { Segment } from '../schema/plan';
import { interpolateSamples } from './interpolation';
import type { SegmentBoundary } from './progress';
import type { GuidanceSample, SegmentPosition } from './types';

const FIRST_BOUNDARY: SegmentBoundary = { activeSec: 0, distanceM: 0 };

/** Determines the current segment from the time, the distance and the skips. */
export class SegmentTimeline {
    private previousSample: GuidanceSample;

    constructor(
        private readonly segments: Segment[],
        public boundaries: SegmentBoundary[],
        private activeSec: number,
        private lastSample: GuidanceSample,
    ) {
        this.previousSample = lastSample;
        if (boundaries.length === 0) this.boundaries = [FIRST_BOUNDARY];
    }

    getSegmentIndex(): number {
        return this.boundaries.length - 1;
    }

    /** Returns `null` after the last segment. */
    getSegment(): Segment | null {
        return this.segments[this.getSegmentIndex()] ?? null;
    }

    getSegmentStart(): SegmentBoundary {
        return this.boundaries[this.getSegmentIndex()];
    }

    getPosition(): SegmentPosition {
        const { durationSec, distanceM } = this.getSegment() ?? {};
        const start = this.getSegmentStart();
        const coveredSec = this.activeSec - start.activeSec;
        const coveredM = Math.max(0, this.lastSample.distanceM - start.distanceM);
        return {
            segmentIndex: this.getSegmentIndex(),
            remainingSec: durationSec === undefined ? null : durationSec - coveredSec,
            remainingM: distanceM === undefined ? null : Math.round(distanceM - coveredM),
        };
    }

    addSample(sample: GuidanceSample): void {
        this.previousSample = this.lastSample;
        this.lastSample = sample;

        // The distance of a boundary that the clock or a skip set is known only at the next fix.
        const startSec = this.getSegmentStart().activeSec;
        if (this.previousSample.activeSec < startSec) {
            this.boundaries = [...this.boundaries.slice(0, -1), this.createBoundary(startSec)];
        }
        this.advanceTime(sample.activeSec);
    }

    advanceTime(activeSec: number): void {
        this.activeSec = Math.max(this.activeSec, activeSec);
        for (let end = this.findSegmentEnd(); end !== null; end = this.findSegmentEnd()) {
            this.boundaries = [...this.boundaries, end];
        }
    }

    skipSegment(): void {
        if (this.getSegment() === null) return;
        this.boundaries = [...this.boundaries, this.createBoundary(this.activeSec)];
    }

    /** Returns `null` unless the current segment has ended. */
    private findSegmentEnd(): SegmentBoundary | null {
        const segment = this.getSegment();
        if (segment === null) return null;

        const start = this.getSegmentStart();
        if (segment.durationSec !== undefined) {
            const endSec = start.activeSec + segment.durationSec;
            return this.activeSec >= endSec ? this.createBoundary(endSec) : null;
        }

        const endM = start.distanceM + (segment.distanceM ?? 0);
        if (this.lastSample.distanceM < endM) return null;
        const end = interpolateSamples(this.previousSample, this.lastSample, 'distanceM', endM);
        return { activeSec: Math.max(start.activeSec, Math.round(end.activeSec)), distanceM: endM };
    }

    private createBoundary(activeSec: number): SegmentBoundary {
        const { previousSample, lastSample } = this;
        const totals = interpolateSamples(previousSample, lastSample, 'activeSec', activeSec);
        return { activeSec, distanceM: totals.distanceM };
    }
}
