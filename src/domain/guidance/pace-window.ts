import { METERS_PER_UNIT } from '../units';
import type { GuidanceSample } from './types';

const WINDOW_SEC = 20;

interface Movement {
    distanceM: number;
    durationSec: number;
}

/** The samples of the last WINDOW_SEC. Their `activeSec` and `distanceM` strictly increase. */
export class PaceWindow {
    private readonly samples: GuidanceSample[];

    constructor(firstSample: GuidanceSample) {
        this.samples = [firstSample];
    }

    addSample(sample: GuidanceSample): void {
        this.samples.push(sample);
        while (this.getDurationSec() > WINDOW_SEC) this.samples.shift();
    }

    getLastSample(): GuidanceSample {
        return this.samples[this.samples.length - 1];
    }

    getDurationSec(): number {
        return this.getLastSample().activeSec - this.samples[0].activeSec;
    }

    /** A step is the movement between two consecutive samples. */
    getStepCount(): number {
        return this.samples.length - 1;
    }

    /** `getStepCount` must be at least 1. */
    getLastStep(): Movement {
        return this.getMovement(this.getStepCount() - 1, this.getStepCount());
    }

    /**
     * The absolute difference in speed between the last `stepCount` steps and the `stepCount` steps
     * before them. Returns `null` if `stepCount` is 0 or the window has too few steps.
     */
    getSpeedChangeMps(stepCount: number): number | null {
        const endIndex = this.getStepCount();
        if (stepCount === 0 || endIndex < 2 * stepCount) return null;

        const earlier = this.getMovement(endIndex - 2 * stepCount, endIndex - stepCount);
        const later = this.getMovement(endIndex - stepCount, endIndex);
        return Math.abs(
            later.distanceM / later.durationSec - earlier.distanceM / earlier.durationSec,
        );
    }

    /** Returns `null` if the last `durationSec` contain only one sample. */
    getPaceSecPerKm(durationSec: number = WINDOW_SEC): number | null {
        const last = this.getLastSample();
        const first = this.samples.find(
            ({ activeSec }) => last.activeSec - activeSec <= durationSec,
        );
        if (first === undefined || first === last) return null;

        const distanceKm = (last.distanceM - first.distanceM) / METERS_PER_UNIT.km;
        return Math.round((last.activeSec - first.activeSec) / distanceKm);
    }

    /** The rise per metre; 0 if it is unknown. */
    getGrade(): number {
        const first = this.samples[0];
        const last = this.getLastSample();
        if (first === last || first.altM === null || last.altM === null) return 0;
        return (last.altM - first.altM) / (last.distanceM - first.distanceM);
    }

    private getMovement(startIndex: number, endIndex: number): Movement {
        const start = this.samples[startIndex];
        const end = this.samples[endIndex];
        return {
            distanceM: end.distanceM - start.distanceM,
            durationSec: end.activeSec - start.activeSec,
        };
    }
}
