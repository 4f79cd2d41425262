import { z } from 'zod';

import {
    computeSegmentTimes,
    type Cue,
    GuidanceMachine,
    type GuidanceOptions,
    type GuidanceSample,
    type GuidanceState,
} from '@/domain/guidance';
import { type Segment, segmentSchema } from '@/domain/schema/plan';
import type { Pause, TimeRange } from '@/domain/track';

import type { JournaledGuidance } from './journal-format';
import type { RecorderDependencies, StartOptions } from './types';

/** Returns no segments, so that the recording is unguided, if `getPlanSegments` fails. */
export function loadSegments(
    { planWorkoutId }: StartOptions,
    getPlanSegments: RecorderDependencies['getPlanSegments'],
): Segment[] {
    if (!planWorkoutId) return [];

    try {
        return z.array(segmentSchema).parse(getPlanSegments(planWorkoutId) ?? []);
    } catch (error) {
        console.warn(`getPlanSegments failed for planWorkoutId "${planWorkoutId}"`, error);
        return [];
    }
}

/** The GuidanceMachine of a recording. An exception in it ends the guidance, not the recording. */
export class LiveGuidance {
    readonly segments: Segment[];

    private readonly machine: GuidanceMachine;
    private hasFailed = false;

    constructor(options: GuidanceOptions) {
        this.segments = options.segments;
        this.machine = new GuidanceMachine(options);
    }

    addSample(sample: GuidanceSample): void {
        this.runOperation(() => this.machine.addSample(sample));
    }

    advanceTime(activeSec: number): Cue[] {
        return this.runOperation(() => this.machine.advanceTime(activeSec)) ?? [];
    }

    skipSegment(activeSec: number): void {
        this.runOperation(() => this.machine.skipSegment(activeSec));
    }

    startPause(activeSec: number): void {
        this.runOperation(() => this.machine.startPause());
        this.advanceTime(activeSec);
    }

    endPause(): void {
        this.runOperation(() => this.machine.endPause());
    }

    getState(): GuidanceState | null {
        return this.runOperation(() => this.machine.getState());
    }

    getData(): JournaledGuidance {
        return { segments: this.segments, progress: this.machine.getProgress() };
    }

    /** Returns `undefined` if the recording is unguided or the boundaries are incomplete. */
    getSegmentTimes(track: { pauses: Pause[]; endSec: number }): TimeRange[] | undefined {
        if (this.segments.length === 0 || this.hasFailed) return undefined;

        const { boundaries } = this.machine.getProgress();
        return computeSegmentTimes(boundaries, this.segments.length, track);
    }

    private runOperation<Result>(operation: () => Result): Result | null {
        if (this.hasFailed) return null;

        try {
            return operation();
        } catch (error) {
            this.hasFailed = true;
            console.warn('GuidanceMachine failed; the recording continues unguided', error);
            return null;
        }
    }
}
