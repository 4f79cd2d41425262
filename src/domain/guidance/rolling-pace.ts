import type { WorkoutType } from '../schema';
import type { Segment } from '../schema/plan';
import { DriftDetector } from './drift-detector';
import type { DriftThreshold } from './drift-thresholds';
import { getPaceStatus } from './pace-band';
import { PaceWindow } from './pace-window';
import type { GuidanceSample, PaceDeviation, PaceStatus } from './types';

const MIN_DEVIATION_SEC = 15;
const RECENT_PACE_SEC = 5;
const MAX_RIDE_GRADE = 0.03;
/** A longer time without new distance is a stop or a signal gap, and restarts the window. */
const MAX_SAMPLE_INTERVAL_SEC = 5;
/** The pace of a shorter window is too erratic to display. */
const MIN_DISPLAYED_WINDOW_SEC = 3;

/** The rolling pace of one source of distance, and its deviation from the band. */
export class RollingPace {
    private readonly driftDetector: DriftDetector;
    private window: PaceWindow | null = null;
    private status: PaceStatus | null = null;
    private statusDurationSec = 0;

    constructor(
        private readonly type: WorkoutType,
        threshold: DriftThreshold,
    ) {
        this.driftDetector = new DriftDetector(threshold);
    }

    restartWindow(): void {
        this.window = null;
        this.status = null;
        this.resetDrift();
    }

    resetDrift(): void {
        this.driftDetector.resetSums();
    }

    addSample(sample: GuidanceSample, segment: Segment | null): void {
        // A rejected fix adds no distance either, so such a sample says nothing about the pace.
        if (this.window !== null && sample.distanceM <= this.window.getLastSample().distanceM)
            return;

        const window = this.getCurrentWindow(sample.activeSec);
        if (window === null) {
            this.restartWindow();
            this.window = new PaceWindow(sample);
            return;
        }

        const intervalSec = sample.activeSec - window.getLastSample().activeSec;
        if (intervalSec <= 0) return;
        window.addSample(sample);
        if (segment === null) return;

        this.driftDetector.addStep(window, segment);
        const isSteep = this.type === 'ride' && Math.abs(window.getGrade()) > MAX_RIDE_GRADE;
        const status = isSteep ? null : getPaceStatus(window.getPaceSecPerKm(), segment);
        if (status !== this.status) this.statusDurationSec = 0;
        this.status = status;
        this.statusDurationSec += intervalSec;
    }

    getPaceSecPerKm(activeSec: number): number | null {
        const window = this.getCurrentWindow(activeSec);
        if (window === null || window.getDurationSec() < MIN_DISPLAYED_WINDOW_SEC) return null;
        return window.getPaceSecPerKm();
    }

    /** Returns a deviation that has lasted, exceeds the noise and continues at `activeSec`. */
    findDeviation(activeSec: number, segment: Segment): PaceDeviation | null {
        const { status } = this;
        if (status === null || status === 'onTarget') return null;
        if (this.statusDurationSec < MIN_DEVIATION_SEC) return null;
        if (!this.driftDetector.isConfirmed(status)) return null;

        const recentPace = this.getCurrentWindow(activeSec)?.getPaceSecPerKm(RECENT_PACE_SEC);
        return getPaceStatus(recentPace ?? null, segment) === status ? status : null;
    }

    private getCurrentWindow(activeSec: number): PaceWindow | null {
        if (this.window === null) return null;
        const ageSec = activeSec - this.window.getLastSample().activeSec;
        return ageSec <= MAX_SAMPLE_INTERVAL_SEC ? this.window : null;
    }
}
