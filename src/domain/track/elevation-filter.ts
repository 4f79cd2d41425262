import { NoiseEstimator } from './noise-estimator';

const WINDOW_SIZE = 5;
const MIN_RISE_M = 1;

/** Terrain and a barometer's resolution explain second differences up to this size. */
const NOISE_FLOOR_M = 0.25;
const SMOOTHING_SEC_PER_NOISE_M = 20;
const DEAD_BAND_PER_NOISE = 2;
/** Stronger filtering would remove real hills. */
const MAX_NOISE_M = 2;

/** Filters altitudes in proportion to their noise, and sums the elevation gain. */
export class ElevationFilter {
    gainM = 0;

    private readonly noise = new NoiseEstimator();
    private lastSec: number | null = null;
    private lastAltM = 0;
    private climbRateMps: number | null = null;
    private smoothedAltM = 0;
    private deadBandAltM = 0;

    private readonly window = new Array<number>(WINDOW_SIZE).fill(0);
    private windowIndex = 0;
    private windowSumM = 0;
    private referenceAltM = 0;

    /** Returns the smoothed altitude. `t` must exceed that of every earlier call. */
    addAltitude(t: number, altM: number): number {
        if (this.lastSec === null) {
            this.startLine(altM);
        } else {
            this.addToGain(this.removeNoise(altM, t - this.lastSec));
        }
        this.lastSec = t;
        this.lastAltM = altM;
        return this.smoothedAltM;
    }

    /** The change from the last altitude to the next one adds no gain. */
    endLine(): void {
        this.lastSec = null;
    }

    private startLine(altM: number): void {
        this.climbRateMps = null;
        this.smoothedAltM = altM;
        this.deadBandAltM = altM;
        this.window.fill(altM);
        this.windowSumM = WINDOW_SIZE * altM;
        this.referenceAltM = altM;
    }

    private removeNoise(altM: number, intervalSec: number): number {
        const climbRateMps = (altM - this.lastAltM) / intervalSec;
        if (this.climbRateMps !== null) {
            // The error resembles a random walk, whose rate has a variance inversely proportional
            // to intervalSec, so this is the equivalent second difference at 1 Hz.
            const deltaMps = climbRateMps - this.climbRateMps;
            this.noise.addSample(Math.sqrt(deltaMps * deltaMps * intervalSec));
        }
        this.climbRateMps = climbRateMps;
        const totalNoiseM = Math.min(this.noise.meanM, MAX_NOISE_M);
        const noiseM = totalNoiseM > NOISE_FLOOR_M ? totalNoiseM - NOISE_FLOOR_M : 0;

        const gain = intervalSec / (intervalSec + SMOOTHING_SEC_PER_NOISE_M * noiseM);
        this.smoothedAltM += gain * (altM - this.smoothedAltM);

        // GPS altitude also drifts too slowly for smoothing to remove; the dead band absorbs that.
        const deadBandM = DEAD_BAND_PER_NOISE * noiseM;
        const offsetM = this.smoothedAltM - this.deadBandAltM;
        if (offsetM > deadBandM) this.deadBandAltM = this.smoothedAltM - deadBandM;
        else if (offsetM < -deadBandM) this.deadBandAltM = this.smoothedAltM + deadBandM;
        return this.deadBandAltM;
    }

    private addToGain(altM: number): void {
        const { window, windowIndex } = this;
        this.windowSumM += altM - window[windowIndex];
        window[windowIndex] = altM;
        this.windowIndex = (windowIndex + 1) % WINDOW_SIZE;

        const meanAltM = this.windowSumM / WINDOW_SIZE;
        const riseM = meanAltM - this.referenceAltM;
        if (riseM > MIN_RISE_M) {
            this.gainM += riseM;
            this.referenceAltM = meanAltM;
        } else if (riseM < -MIN_RISE_M) {
            this.referenceAltM = meanAltM;
        }
    }
}
