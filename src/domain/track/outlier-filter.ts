import CheapRuler from 'cheap-ruler';

import type { WorkoutType } from '@/domain/schema';

import type { Odometer } from './odometer';
import type { TrackPoint } from './types';

const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS: Record<WorkoutType, number> = { run: 12, ride: 35, hike: 12, walk: 12 };
const MAX_ACCELERATION_MPS2 = 5;
const JUMP_TOLERANCE_M = 15;
const JUMP_TOLERANCE_PER_NOISE = 3;
/** This many rejected fixes that agree with each other replace the accepted position. */
const RELOCATION_FIX_COUNT = 5;
/** The first fix of a line has no other fix to confirm it, so fewer fixes replace it. */
const FIRST_FIX_RELOCATION_FIX_COUNT = 2;
const MAX_SCALE_LATITUDE_CHANGE_DEG = 0.01;

/** Rejects inaccurate and unreachable fixes, and passes the rest to `odometer` in metres. */
export class OutlierFilter {
    private readonly maxSpeedMps: number;
    private readonly odometer: Odometer;

    private lastFix: TrackPoint | null = null;
    private isLineOpen = false;
    private firstRejectedFix: TrackPoint | null = null;
    private rejectedFixCount = 0;

    private scaleLatitude = Infinity;
    private metersPerDegreeLng = 0;
    private metersPerDegreeLat = 0;

    constructor(type: WorkoutType, odometer: Odometer) {
        this.maxSpeedMps = MAX_SPEED_MPS[type];
        this.odometer = odometer;
    }

    /** Returns whether `fix` is accepted. `fix.t` must exceed that of every earlier fix. */
    addFix(fix: TrackPoint): boolean {
        const { t, lat, lng, accuracyM = 0 } = fix;
        const isValid = lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180;
        if (!isValid || accuracyM > MAX_ACCURACY_M) return false;

        const lastFix = this.lastFix ?? fix;
        const eastM = wrapLongitude(lng - lastFix.lng) * this.metersPerDegreeLng;
        const northM = (lat - lastFix.lat) * this.metersPerDegreeLat;

        if (!this.isLineOpen) {
            this.odometer.startLine(t, eastM, northM);
            this.isLineOpen = true;
        } else if (this.isReachable(eastM, northM, t - lastFix.t)) {
            this.odometer.addStep(t, eastM, northM, accuracyM);
        } else {
            return this.tryRelocation(fix);
        }

        this.lastFix = fix;
        this.firstRejectedFix = null;
        if (Math.abs(lat - this.scaleLatitude) > MAX_SCALE_LATITUDE_CHANGE_DEG) this.setScale(lat);
        return true;
    }

    /** The next fix starts a new line, at any distance from the last one. */
    endLine(): void {
        this.isLineOpen = false;
        this.odometer.endLine();
    }

    private isReachable(eastM: number, northM: number, intervalSec: number): boolean {
        const { hasVelocity, eastMps, northMps, noise } = this.odometer;
        const toleranceM = JUMP_TOLERANCE_M + JUMP_TOLERANCE_PER_NOISE * noise.meanM;

        const maxStepM = toleranceM + this.maxSpeedMps * intervalSec;
        if (eastM * eastM + northM * northM > maxStepM * maxStepM) return false;
        if (!hasVelocity) return true;

        const eastErrorM = eastM - eastMps * intervalSec;
        const northErrorM = northM - northMps * intervalSec;
        const maxErrorM = toleranceM + (MAX_ACCELERATION_MPS2 * intervalSec * intervalSec) / 2;
        return eastErrorM * eastErrorM + northErrorM * northErrorM <= maxErrorM * maxErrorM;
    }

    /** Recovers from a wrong accepted position, such as a bad first fix. The jump adds nothing. */
    private tryRelocation(fix: TrackPoint): boolean {
        const firstFix = this.firstRejectedFix;
        if (firstFix === null || !this.areFixesConsistent(firstFix, fix)) {
            this.firstRejectedFix = fix;
            this.rejectedFixCount = 1;
            return false;
        }

        this.rejectedFixCount += 1;
        const requiredCount = this.odometer.hasVelocity
            ? RELOCATION_FIX_COUNT
            : FIRST_FIX_RELOCATION_FIX_COUNT;
        if (this.rejectedFixCount < requiredCount) return false;

        this.endLine();
        this.addFix(firstFix);
        return this.addFix(fix);
    }

    private areFixesConsistent(from: TrackPoint, to: TrackPoint): boolean {
        const ruler = new CheapRuler(from.lat, 'meters');
        const distanceM = ruler.distance([from.lng, from.lat], [to.lng, to.lat]);
        return distanceM <= JUMP_TOLERANCE_M + this.maxSpeedMps * (to.t - from.t);
    }

    private setScale(lat: number): void {
        const ruler = new CheapRuler(lat, 'meters');
        this.scaleLatitude = lat;
        this.metersPerDegreeLng = ruler.distance([0, 0], [1, 0]);
        this.metersPerDegreeLat = ruler.distance([0, 0], [0, 1]);
    }
}

function wrapLongitude(differenceDeg: number): number {
    if (differenceDeg > 180) return differenceDeg - 360;
    return differenceDeg < -180 ? differenceDeg + 360 : differenceDeg;
}
