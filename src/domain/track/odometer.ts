import { NoiseEstimator } from './noise-estimator';

export const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_STOP_SEC = 5;

/** Real movement explains second differences up to this size; only the excess is smoothed. */
const NOISE_FLOOR_M = 0.5;
/** Receivers report about this accuracy with their best signal. */
const OPEN_SKY_ACCURACY_M = 5;
const NOISE_PER_ACCURACY = 0.07;
const SMOOTHING_LENGTH_PER_NOISE = 7;
const MIN_SMOOTHING_SPEED_MPS = 1;
const STOP_RADIUS_PER_NOISE = 11;
const WARM_UP_STOP_RADIUS_M = 10;
/** Movement below MIN_MOVING_SPEED_MPS adds distance in steps of this length. */
const SLOW_STEP_M = 5;

const MIN_SPEED_SMOOTHING_SEC = 6;
const SPEED_SMOOTHING_SEC_PER_NOISE_M = 5;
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
    /** The time of the last accepted fix. */
    fixSec = 0;

    /** The velocity between the last two fixes, unsmoothed. */
    hasVelocity = false;
    eastMps = 0;
    northMps = 0;
    readonly noise = new NoiseEstimator();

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

        // Smoothing spans a length, not a time: noise inflates short steps more than long ones.
        const smoothingM =
            noiseM > NOISE_FLOOR_M ? SMOOTHING_LENGTH_PER_NOISE * (noiseM - NOISE_FLOOR_M) : 0;
        const recentSpeedMps = Math.max(this.smoothedSpeedMps ?? 0, MIN_SMOOTHING_SPEED_MPS);
        const smoothingSec = 1 + smoothingM / recentSpeedMps;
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
            this.advanceAnchor(stepM, residualM - stepM, intervalSec);
        }
    }

    getCurrentSpeedMps(nowSec: number): number | null {
        const isStopped = isStop(this.heldDistanceM, this.fixSec - this.anchorSec);
        return isStopped || nowSec - this.fixSec > MAX_FIX_AGE_SEC ? null : this.smoothedSpeedMps;
    }

    /** Returns the larger of the measured noise and the noise that `accuracyM` implies. */
    private updateNoise(
        eastM: number,
        northM: number,
        intervalSec: number,
        accuracyM: number,
    ): number {
        const eastMps = eastM / intervalSec;
        const northMps = northM / intervalSec;
        if (this.hasVelocity) {
            // Only the change in velocity across the mean direction counts: a change along it does
            // not lengthen the path. At 1 Hz, this is the lateral second difference.
            const meanX = (eastMps + this.eastMps) / 2;
            const meanY = (northMps + this.northMps) / 2;
            const crossProduct = eastMps * this.northMps - northMps * this.eastMps;
            const squaredSpeed = meanX * meanX + meanY * meanY || 1;
            this.noise.addSample(Math.sqrt((crossProduct * crossProduct) / squaredSpeed));
        }
        this.hasVelocity = true;
        this.eastMps = eastMps;
        this.northMps = northMps;

        const reportedNoiseM = NOISE_PER_ACCURACY * (accuracyM - OPEN_SKY_ACCURACY_M);
        return reportedNoiseM > this.noise.meanM ? reportedNoiseM : this.noise.meanM;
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

        const elapsedSec = this.fixSec - this.anchorSec;
        const departureM = Math.min(this.heldDistanceM, radiusM) + lagM;
        const stoppedSec = this.estimateStoppedSec(elapsedSec - intervalSec, departureM, speedMps);
        const movingSec = !isMoving && isStop(offsetM, elapsedSec) ? 0 : elapsedSec - stoppedSec;
        if (movingSec < elapsedSec) this.smoothedSpeedMps = null;

        this.advanceAnchor(offsetM, lagM, movingSec);
        this.isAnchorHeld = !isMoving;
        this.heldDistanceM = 0;
    }

    /** Returns `heldSec` without the time to cover `departureM`, or 0 if it is not a stop. */
    private estimateStoppedSec(heldSec: number, departureM: number, speedMps: number): number {
        if (!isStop(this.heldDistanceM, heldSec)) return 0;

        const departureSec = Math.round(departureM / Math.max(speedMps, MIN_MOVING_SPEED_MPS));
        const stoppedSec = heldSec - departureSec;
        return stoppedSec >= MIN_STOP_SEC ? stoppedSec : 0;
    }

    private advanceAnchor(stepM: number, lagM: number, movingSec: number): void {
        this.anchorX = this.smoothedX;
        this.anchorY = this.smoothedY;
        this.anchorSec = this.fixSec;
        this.anchorPathM += stepM;

        // Without lagM, smoothing would shorten every line by its last few seconds.
        const changeM = this.anchorPathM + lagM - this.distanceM;
        const addedM = changeM > 0 ? changeM : 0;
        this.distanceM += addedM;
        this.movingSec += movingSec;
        if (movingSec === 0) return;

        const speedMps = addedM / movingSec;
        const previousMps = this.smoothedSpeedMps ?? speedMps;
        const smoothingSec =
            MIN_SPEED_SMOOTHING_SEC + SPEED_SMOOTHING_SEC_PER_NOISE_M * this.noise.meanM;
        const gain = movingSec / (movingSec + smoothingSec);
        this.smoothedSpeedMps = previousMps + gain * (speedMps - previousMps);
    }
}

function isStop(distanceM: number, durationSec: number): boolean {
    return durationSec >= MIN_STOP_SEC && distanceM < MIN_MOVING_SPEED_MPS * durationSec;
}
