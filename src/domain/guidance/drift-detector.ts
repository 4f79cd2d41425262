import type { Segment } from '../schema/plan';
import type { DriftThreshold } from './drift-thresholds';
import { getSpeedRangeMps } from './pace-band';
import type { PaceWindow } from './pace-window';
import type { PaceDeviation } from './types';

/**
 * Distinguishes a real deviation from GPS error, which can exceed a band's width over 20 s. The
 * error averages out, whereas the distance lost or gained against the band's edge keeps growing in
 * a real deviation. That distance is summed (CUSUM) up to a threshold that grows with the measured
 * noise, so a clean signal adds no delay.
 */
export class DriftDetector {
    private thresholdM = 0;
    private sumsM: Record<PaceDeviation, number> = { slow: 0, fast: 0 };

    constructor(private readonly threshold: DriftThreshold) {}

    /** Adds the step between the last two samples of `window`. */
    addStep(window: PaceWindow, segment: Segment): void {
        const { distanceM, durationSec } = window.getLastStep();
        const { minMps, maxMps } = getSpeedRangeMps(segment);
        this.thresholdM = this.threshold.updateThresholdM(window, segment);
        this.addToSum('slow', minMps * durationSec - distanceM);
        this.addToSum('fast', distanceM - maxMps * durationSec);
    }

    isConfirmed(deviation: PaceDeviation): boolean {
        return this.sumsM[deviation] >= this.thresholdM;
    }

    /** Keeps the threshold's noise estimate, which describes the receiver. */
    resetSums(): void {
        this.sumsM = { slow: 0, fast: 0 };
    }

    private addToSum(deviation: PaceDeviation, changeM: number): void {
        const sumM = Math.max(0, this.sumsM[deviation] + changeM);
        this.sumsM[deviation] = Math.min(sumM, this.thresholdM);
    }
}
