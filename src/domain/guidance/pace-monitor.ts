import type { WorkoutType } from '../schema';
import type { Segment } from '../schema/plan';
import { DriftDetector } from './drift-detector';
import { PaceWindow } from './pace-window';
import type { GuidanceSample, PaceDeviation, PaceStatus } from './types';

const MIN_DEVIATION_SEC = 15;
const SILENCE_SEC = 60;
const RECENT_PACE_SEC = 5;
const MAX_RIDE_GRADE = 0.03;
/** A longer time without new distance is a stop or a signal gap, and restarts the window. */
const MAX_SAMPLE_INTERVAL_SEC = 5;
/** The pace of a shorter window is too erratic to display. */
const MIN_DISPLAYED_WINDOW_SEC = 3;

export function getPaceStatus(
    paceSecPerKm: number | null,
    segment: Segment | null,
): PaceStatus | null {
    if (paceSecPerKm === null || segment === null) return null;
    if (paceSecPerKm > segment.targetHighSecPerKm) return 'slow';
    return paceSecPerKm < segment.targetLowSecPerKm ? 'fast' : 'onTarget';
}

/** The rolling pace and the rules of pace alerts. */
export class PaceMonitor {
    private readonly driftDetector = new DriftDetector();
    private window: PaceWindow | null = null;
    private status: PaceStatus | null = null;
    private statusDurationSec = 0;
    private lastAlertSec = -Infinity;

    constructor(private readonly type: WorkoutType) {}

    /** The silence after an alert continues. */
    restartWindow(): void {
        this.window = null;
        this.status = null;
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

        const previous = window.getLastSample();
        const intervalSec = sample.activeSec - previous.activeSec;
        if (intervalSec <= 0) return;
        window.addSample(sample);
        if (segment === null) return;

        this.driftDetector.addStep(sample.distanceM - previous.distanceM, intervalSec, segment);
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

    /** Returns the alert that is due at `activeSec`, if any, and starts the silence after it. */
    takeAlert(activeSec: number, segment: Segment): PaceDeviation | null {
        const { status } = this;
        if (status === null || status === 'onTarget' || segment.effort === 'walk') return null;
        if (this.statusDurationSec < MIN_DEVIATION_SEC) return null;
        if (activeSec - this.lastAlertSec <= SILENCE_SEC) return null;
        if (!this.driftDetector.isConfirmed(status)) return null;

        const recentPace = this.getCurrentWindow(activeSec)?.getPaceSecPerKm(RECENT_PACE_SEC);
        if (getPaceStatus(recentPace ?? null, segment) !== status) return null;

        this.lastAlertSec = activeSec;
        this.driftDetector.resetSums();
        return status;
    }

    private getCurrentWindow(activeSec: number): PaceWindow | null {
        if (this.window === null) return null;
        const ageSec = activeSec - this.window.getLastSample().activeSec;
        return ageSec <= MAX_SAMPLE_INTERVAL_SEC ? this.window : null;
    }
}
