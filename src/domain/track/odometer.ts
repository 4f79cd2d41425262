import { NoiseEstimator } from './noise-estimator';

export const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_STOP_SEC = 5;

/** Real movement explains second differences up to this size; only the excess is filtered. */
const NOISE_FLOOR_M = 0.6;
const NOISE_PER_ACCURACY = 0.1;
const SMOOTHING_SEC_PER_NOISE_M = 2;
const STOP_RADIUS_PER_NOISE = 10;
const WARM_UP_STOP_RADIUS_M = 10;
/** Movement below MIN_MOVING_SPEED_MPS adds distance in steps of this length. */
const SLOW_STEP_M = 5;

const SPEED_SMOOTHING_SEC = 6;
const MAX_FIX_AGE_SEC = 10;

/**
 * Smooths positions in proportion to their noise, and sums distance and moving time.
 *
 * The anchor is the last position that added distance. It follows the smoothed position until the
 * speed falls below MIN_MOVING_SPEED_MPS, and is then held until the position leaves the stop
 * radius. Drift during a stop therefore adds nothing, and slow movement is only delayed.
 */
export class Odometer {
    distanceM = 0;
    movingSec = 0;
    lineCount = 0;
    anchorX = 0;
    anchorY = 0;
    anchorSec = -1;

    /** The velocity between the last two fixes, unsmoothed. */
    hasVelocity = false;
    eastMps = 0;
    northMps = 0;
    readonly noise = new NoiseEstimator();

    private fixSec = 0;
    private smoothedX = 0;
    private smoothedY = 0;
    /** The offset from the smoothed position to the last fix. */
    private lagX = 0;
    private lagY = 0;
    private anchorPathM = 0;
    private isAnchorHeld = true;
    private heldDistanceM = 0;
    private smoothedSpeedMps: number | null = null;

    /** Moves by `eastM` and `northM` from the last fix without adding distance. */
    startLine(t: number, eastM: number, northM: number): void {
        this.smoothedX += this.lagX + eastM;
        this.smoothedY += this.lagY + northM;
        this.lagX = 0;
        this.lagY = 0;
        this.fixSec = t;
        this.anchorX = this.smoothedX;
        this.anchorY = this.smoothedY;
        this.anchorSec = t;
        this.anchorPathM = this.distanceM;
        this.isAnchorHeld = true;
        this.heldDistanceM = 0;
        this.lineCount += 1;
    }

    endLine(): void {
        this.hasVelocity = false;
        this.smoothedSpeedMps = null;
    }

    /** Adds the fix that is `eastM` and `northM` from the last one. */
    addStep(t: number, eastM: number, northM: number, accuracyM: number): void {
        const intervalSec = t - this.fixSec;
        const noiseM = this.updateNoise(eastM, northM, intervalSec, accuracyM);

        const smoothingSec = 1 + SMOOTHING_SEC_PER_NOISE_M * noiseM;
        const gain = intervalSec < smoothingSec ? intervalSec / smoothingSec : 1;
        const residualX = this.lagX + eastM;
        const residualY = this.lagY + northM;
        const residualM = Math.sqrt(residualX * residualX + residualY * residualY);
        const lagRatio = 1 - gain;
        this.smoothedX += gain * residualX;
        this.smoothedY += gain * residualY;
        this.lagX = lagRatio * residualX;
        this.lagY = lagRatio * residualY;
        this.fixSec = t;

        const stepM = gain * residualM;
        const speedMps = stepM / intervalSec;
        if (this.isAnchorHeld || speedMps < MIN_MOVING_SPEED_MPS) {
            this.updateHeldAnchor(intervalSec, speedMps, residualM - stepM, noiseM);
        } else {
            this.advanceAnchor(stepM, residualM - stepM, intervalSec, speedMps);
        }
    }

    getCurrentSpeedMps(nowSec: number): number | null {
        const isStopped = isStop(this.heldDistanceM, this.fixSec - this.anchorSec);
        return isStopped || nowSec - this.fixSec > MAX_FIX_AGE_SEC ? null : this.smoothedSpeedMps;
    }

    /** Returns the noise above NOISE_FLOOR_M. */
    private updateNoise(
        eastM: number,
        northM: number,
        intervalSec: number,
        accuracyM: number,
    ): number {
        const eastMps = eastM / intervalSec;
        const northMps = northM / intervalSec;
        if (this.hasVelocity) {
            // GPS error resembles a random walk, whose velocity variance is inversely proportional
            // to intervalSec. The product is the equivalent second difference at 1 Hz.
            const deltaX = eastMps - this.eastMps;
            const deltaY = northMps - this.northMps;
            this.noise.addSample(Math.sqrt((deltaX * deltaX + deltaY * deltaY) * intervalSec));
        }
        this.hasVelocity = true;
        this.eastMps = eastMps;
        this.northMps = northMps;

        const reportedNoiseM = NOISE_PER_ACCURACY * accuracyM;
        return Math.max(this.noise.meanM, reportedNoiseM, NOISE_FLOOR_M) - NOISE_FLOOR_M;
    }

    private updateHeldAnchor(
        intervalSec: number,
        speedMps: number,
        lagM: number,
        noiseM: number,
    ): void {
        const isMoving = speedMps >= MIN_MOVING_SPEED_MPS;
        const radiusM = this.noise.isReady ? STOP_RADIUS_PER_NOISE * noiseM : WARM_UP_STOP_RADIUS_M;
        const offsetM = Math.hypot(this.smoothedX - this.anchorX, this.smoothedY - this.anchorY);
        if (offsetM <= (isMoving ? radiusM : radiusM + SLOW_STEP_M)) {
            this.isAnchorHeld = true;
            this.heldDistanceM = offsetM;
            return;
        }

        const heldSec = this.fixSec - intervalSec - this.anchorSec;
        let movingSec = heldSec + intervalSec;
        if (!isMoving && isStop(offsetM, movingSec)) {
            movingSec = 0;
            this.smoothedSpeedMps = null;
        } else if (isMoving && isStop(this.heldDistanceM, heldSec)) {
            const radiusCrossingSec = Math.round(Math.min(this.heldDistanceM, radiusM) / speedMps);
            movingSec = Math.min(heldSec, radiusCrossingSec) + intervalSec;
            this.smoothedSpeedMps = null;
        }

        this.advanceAnchor(offsetM, lagM, movingSec, speedMps);
        this.isAnchorHeld = !isMoving;
        this.heldDistanceM = 0;
    }

    private advanceAnchor(stepM: number, lagM: number, movingSec: number, speedMps: number): void {
        this.anchorX = this.smoothedX;
        this.anchorY = this.smoothedY;
        this.anchorSec = this.fixSec;
        this.anchorPathM += stepM;

        // Without lagM, smoothing would shorten every line by its last few seconds.
        const distanceM = this.anchorPathM + lagM;
        if (distanceM > this.distanceM) this.distanceM = distanceM;
        if (movingSec === 0) return;

        this.movingSec += movingSec;
        const previousMps = this.smoothedSpeedMps ?? speedMps;
        const gain = movingSec / (movingSec + SPEED_SMOOTHING_SEC);
        this.smoothedSpeedMps = previousMps + gain * (speedMps - previousMps);
    }
}

function isStop(distanceM: number, durationSec: number): boolean {
    return durationSec >= MIN_STOP_SEC && distanceM < MIN_MOVING_SPEED_MPS * durationSec;
}
