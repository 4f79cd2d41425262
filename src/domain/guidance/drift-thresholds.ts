import type { Segment } from '../schema/plan';
import { NoiseEstimator } from '../track/noise-estimator';
import { getSpeedRangeMps } from './pace-band';
import type { PaceWindow } from './pace-window';

const THRESHOLD_PER_POSITION_NOISE = 17;

const SPEED_THRESHOLD_SEC = 160;
const SPEED_NOISE_SAMPLE_COUNT = 120;
/** A change of pace is a few large samples, whereas noise persists, so samples are clipped. */
const UNCLIPPED_SAMPLE_COUNT = 10;
const MAX_SAMPLE_RATIO = 2;
const MAX_SAMPLE_OFFSET_MPS = 0.01;

/** The distance lost or gained that GPS error can explain. */
export interface DriftThreshold {
    /** Call it once for each step that is added to `window`. */
    updateThresholdM(window: PaceWindow, segment: Segment): number;
}

/** Position error is bounded, so the threshold is proportional to the noise. */
export class PositionThreshold implements DriftThreshold {
    private readonly noise = new NoiseEstimator();

    updateThresholdM(window: PaceWindow): number {
        const changeMps = window.getSpeedChangeMps(1);
        if (changeMps !== null) this.noise.addSample(changeMps * window.getLastStep().durationSec);
        return THRESHOLD_PER_POSITION_NOISE * this.noise.meanM;
    }
}

/**
 * Summed speed error is a random walk, which the band's width pulls back to 0. For a constant rate
 * of false alerts, the threshold is therefore proportional to the variance divided by that width.
 */
export class SpeedThreshold implements DriftThreshold {
    private noiseMps = 0;
    private sampleCount = 0;

    updateThresholdM(window: PaceWindow, segment: Segment): number {
        // Consecutive speeds would hide the error of a receiver that smooths them.
        const changeMps = window.getSpeedChangeMps(Math.floor(window.getStepCount() / 2));
        if (changeMps !== null) this.addNoiseSample(changeMps);

        const { minMps, maxMps } = getSpeedRangeMps(segment);
        return (SPEED_THRESHOLD_SEC * this.noiseMps * this.noiseMps) / (maxMps - minMps);
    }

    private addNoiseSample(changeMps: number): void {
        const maxSampleMps = MAX_SAMPLE_RATIO * this.noiseMps + MAX_SAMPLE_OFFSET_MPS;
        const isClipped = this.sampleCount >= UNCLIPPED_SAMPLE_COUNT;
        const sampleMps = isClipped ? Math.min(changeMps, maxSampleMps) : changeMps;
        this.sampleCount = Math.min(this.sampleCount + 1, SPEED_NOISE_SAMPLE_COUNT);
        this.noiseMps += (sampleMps - this.noiseMps) / this.sampleCount;
    }
}
