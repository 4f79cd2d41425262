import type { Segment } from '../schema/plan';
import { NoiseEstimator } from '../track/noise-estimator';
import { METERS_PER_UNIT } from '../units';
import type { PaceDeviation } from './types';

const THRESHOLD_PER_NOISE = 17;

/**
 * Distinguishes a real deviation from GPS error, which can exceed a band's width over 20 s.
 * Position error is bounded, whereas the distance lost or gained against the band's edge keeps
 * growing in a real deviation. That distance is summed (CUSUM) up to a threshold that is
 * proportional to the measured noise, so a clean signal adds no delay.
 */
export class DriftDetector {
    private readonly noise = new NoiseEstimator();
    private lastSpeedMps: number | null = null;
    private sumsM: Record<PaceDeviation, number> = { slow: 0, fast: 0 };

    addStep(stepM: number, intervalSec: number, segment: Segment): void {
        const speedMps = stepM / intervalSec;
        if (this.lastSpeedMps !== null) {
            this.noise.addSample(Math.abs(speedMps - this.lastSpeedMps) * intervalSec);
        }
        this.lastSpeedMps = speedMps;

        const minStepM = (intervalSec * METERS_PER_UNIT.km) / segment.targetHighSecPerKm;
        const maxStepM = (intervalSec * METERS_PER_UNIT.km) / segment.targetLowSecPerKm;
        this.addToSum('slow', minStepM - stepM);
        this.addToSum('fast', stepM - maxStepM);
    }

    isConfirmed(deviation: PaceDeviation): boolean {
        return this.sumsM[deviation] >= this.getThresholdM();
    }

    /** Keeps the noise estimate, which describes the receiver. */
    resetSums(): void {
        this.sumsM = { slow: 0, fast: 0 };
        this.lastSpeedMps = null;
    }

    private addToSum(deviation: PaceDeviation, changeM: number): void {
        const sumM = Math.max(0, this.sumsM[deviation] + changeM);
        this.sumsM[deviation] = Math.min(sumM, this.getThresholdM());
    }

    private getThresholdM(): number {
        return THRESHOLD_PER_NOISE * this.noise.meanM;
    }
}
