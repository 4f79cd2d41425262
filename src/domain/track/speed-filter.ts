import { MIN_MOVING_SPEED_MPS, type Odometer } from './odometer';

const MAX_INTERVAL_SEC = 5;
const SMOOTHING_SEC = 4;
/** A measurement varies, so a value that repeats more often than this is stale. */
const MAX_REPEAT_COUNT = 3;
/** A larger multiple of the odometer's speed is an error, which would distort the calibration. */
const MAX_SPEED_RATIO = 3;
/** Position error is a fraction of a percent of the distance covered in this time. */
const CALIBRATION_SEC = 600;
/** Both sums start here, so that the position error of the first fixes has little weight. */
const INITIAL_CALIBRATION_M = 500;

interface SpeedFix {
    t: number;
    distanceM: number;
    smoothedMps: number;
}

/**
 * Calibrates and smooths the speed that the receiver reports. Its error is far smaller than that of
 * a speed derived from positions, but a bias would never average out, so it is scaled to agree with
 * the odometer's distance. It affects no saved value.
 */
export class SpeedFilter {
    /** The calibrated speed of the last point, unsmoothed; null if it has no usable speed. */
    speedMps: number | null = null;

    private lastFix: SpeedFix | null = null;
    private lastReportedMps: number | undefined;
    private repeatCount = 0;
    private odometerSumM = INITIAL_CALIBRATION_M;
    private reportedSumM = INITIAL_CALIBRATION_M;

    constructor(private readonly odometer: Odometer) {}

    /** Call it after the point at `t` has been offered to the odometer. */
    addSpeed(t: number, reportedMps: number | undefined): void {
        this.repeatCount = reportedMps === this.lastReportedMps ? this.repeatCount + 1 : 0;
        this.lastReportedMps = reportedMps;
        if (reportedMps === undefined || !this.isSpeedUsable(t, reportedMps)) {
            this.speedMps = null;
            return;
        }

        const { distanceM } = this.odometer;
        const previous = this.getRecentFix(t);
        const intervalSec = t - (previous?.t ?? t);
        if (previous !== null) {
            const decay = 1 - intervalSec / CALIBRATION_SEC;
            this.odometerSumM = decay * this.odometerSumM + distanceM - previous.distanceM;
            this.reportedSumM = decay * this.reportedSumM + reportedMps * intervalSec;
        }
        this.speedMps = (reportedMps * this.odometerSumM) / this.reportedSumM;

        const previousMps = previous?.smoothedMps ?? this.speedMps;
        const gain = intervalSec / (intervalSec + SMOOTHING_SEC);
        const smoothedMps = previousMps + gain * (this.speedMps - previousMps);
        this.lastFix = { t, distanceM, smoothedMps };
    }

    /** Keeps the calibration, which describes the receiver. */
    endLine(): void {
        this.lastFix = null;
    }

    /** Falls back to the odometer's speed, and is null whenever that is. */
    getCurrentSpeedMps(nowSec: number): number | null {
        const odometerMps = this.odometer.getCurrentSpeedMps(nowSec);
        if (odometerMps === null) return null;
        return this.getRecentFix(nowSec)?.smoothedMps ?? odometerMps;
    }

    /** The fix must be accepted, and both the receiver and the odometer must show movement. */
    private isSpeedUsable(t: number, reportedMps: number): boolean {
        const odometerMps = this.odometer.getCurrentSpeedMps(t);
        if (odometerMps === null || this.odometer.fixSec !== t) return false;

        return (
            this.repeatCount <= MAX_REPEAT_COUNT &&
            reportedMps >= MIN_MOVING_SPEED_MPS &&
            reportedMps <= MAX_SPEED_RATIO * odometerMps
        );
    }

    private getRecentFix(nowSec: number): SpeedFix | null {
        const { lastFix } = this;
        return lastFix !== null && nowSec - lastFix.t <= MAX_INTERVAL_SEC ? lastFix : null;
    }
}
