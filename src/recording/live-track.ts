import type { GuidanceSample } from '@/domain/guidance';
import type { NormalizedRoute, WorkoutType } from '@/domain/schema';
import {
    type HeartRateTotals,
    MAX_HR_WEIGHT_SEC,
    TrackAccumulator,
    type Pause,
    type TrackPoint,
    type WorkoutStats,
} from '@/domain/track';

import { MAX_DURATION_SEC } from './limits';

export interface LiveTrackData {
    points: TrackPoint[];
    /** The pauses that have ended. */
    pauses: Pause[];
    /** The start of the current pause, if there is one. */
    pauseStartSec: number | null;
    heartRateWithoutFix?: HeartRateTotals;
}

/** The points, pauses and statistics of a recording. It ends at MAX_DURATION_SEC. */
export class LiveTrack {
    private readonly accumulator: TrackAccumulator;
    private readonly points: TrackPoint[] = [];
    private readonly pauses: Pause[] = [];
    /** Held back from the accumulator until a point follows, since earlier points can be late. */
    private readonly pendingPauses: Pause[] = [];
    private pauseStartSec: number | null;
    private pausedSec = 0;
    private heartRateWithoutFix?: HeartRateTotals;
    private lastHeartRateSec = 0;

    constructor(type: WorkoutType, data: LiveTrackData) {
        const { points, pauses, pauseStartSec, heartRateWithoutFix } = data;
        this.accumulator = new TrackAccumulator(type);
        this.pauseStartSec = pauseStartSec;
        pauses.forEach((pause) => this.addPause(pause));
        points.forEach((point) => this.addPoint(point));
        if (heartRateWithoutFix) this.addHeartRateTotals(heartRateWithoutFix);
    }

    /** The arrays are not copies, so the cost is constant. */
    getData(): LiveTrackData {
        const { points, pauses, pauseStartSec, heartRateWithoutFix } = this;
        return { points, pauses, pauseStartSec, heartRateWithoutFix };
    }

    isPaused(): boolean {
        return this.pauseStartSec !== null;
    }

    /** Returns false, and ignores `point`, if it is out of order, in a pause or over the limit. */
    addPoint(point: TrackPoint, reportedSpeedMps?: number): boolean {
        const { t } = point;
        if (t <= this.getLastPointSec() || t > this.getEndSec(t)) return false;

        while (this.pendingPauses.length > 0 && this.pendingPauses[0].startSec < t) {
            if (t < this.pendingPauses[0].endSec) return false;
            this.accumulator.addPause(this.pendingPauses[0]);
            this.pendingPauses.shift();
        }
        this.points.push(point);
        this.accumulator.addPoint(point, reportedSpeedMps);
        return true;
    }

    /**
     * Counts `hr` for the time since the previous measurement, except the MAX_HR_WEIGHT_SEC after a
     * point, which the next point's heart rate covers. Returns whether any time counts.
     */
    addHeartRateWithoutFix(t: number, hr: number): boolean {
        const startSec = Math.max(
            this.lastHeartRateSec,
            this.getLastPointSec() + MAX_HR_WEIGHT_SEC,
            this.pauses.at(-1)?.endSec ?? 0,
        );
        if (this.isPaused() || t <= startSec) return false;

        const totalSec = Math.min(t - startSec, MAX_HR_WEIGHT_SEC);
        this.lastHeartRateSec = t;
        this.addHeartRateTotals({ weightedSum: hr * totalSec, totalSec, maxHr: hr });
        return true;
    }

    /** Has no effect during a pause. The pause never starts before the last point or pause. */
    startPause(startSec: number): void {
        const lastResumeSec = this.pauses.at(-1)?.endSec ?? 0;
        this.pauseStartSec = this.getEndSec(
            Math.max(startSec, this.getLastPointSec(), lastResumeSec),
        );
    }

    endPause(endSec: number): void {
        const startSec = this.pauseStartSec;
        if (startSec !== null && endSec > startSec) this.addPause({ startSec, endSec });
        this.pauseStartSec = null;
    }

    /** The end of the track if it were finished at `nowSec`; the current pause is excluded. */
    getEndSec(nowSec: number): number {
        return this.pauseStartSec ?? Math.min(nowSec, MAX_DURATION_SEC + this.pausedSec);
    }

    getDurationSec(nowSec: number): number {
        return this.getEndSec(nowSec) - this.pausedSec;
    }

    getCurrentPauseSec(nowSec: number): number {
        return this.pauseStartSec === null ? 0 : nowSec - this.pauseStartSec;
    }

    getStats(nowSec: number): WorkoutStats {
        return { ...this.accumulator.getStats(), durationSec: this.getDurationSec(nowSec) };
    }

    /** The totals at the last point. */
    getLastSample(): GuidanceSample {
        const { durationSec, distanceM, movingSec } = this.accumulator.getStats();
        const altM = this.points.at(-1)?.altM ?? null;
        const speedMps = this.accumulator.getLastPointSpeedMps();
        return { activeSec: durationSec, distanceM, movingSec, altM, speedMps };
    }

    getCurrentSpeedMps(nowSec: number): number | null {
        if (this.isPaused() || this.pendingPauses.length > 0) return null;
        return this.accumulator.getCurrentSpeedMps(nowSec);
    }

    getRouteShape(): NormalizedRoute {
        return this.accumulator.getRouteShape();
    }

    private addPause(pause: Pause): void {
        this.pauses.push(pause);
        this.pendingPauses.push(pause);
        this.pausedSec += pause.endSec - pause.startSec;
    }

    private addHeartRateTotals(totals: HeartRateTotals): void {
        const { weightedSum = 0, totalSec = 0, maxHr = 0 } = this.heartRateWithoutFix ?? {};
        this.heartRateWithoutFix = {
            weightedSum: weightedSum + totals.weightedSum,
            totalSec: totalSec + totals.totalSec,
            maxHr: Math.max(maxHr, totals.maxHr),
        };
        this.accumulator.addHeartRateTotals(totals);
    }

    private getLastPointSec(): number {
        return this.points.at(-1)?.t ?? -1;
    }
}
