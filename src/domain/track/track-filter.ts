import type { WorkoutType } from '@/domain/schema';

import { ElevationFilter } from './elevation-filter';
import type { HeartRateTotals } from './heart-rate-totals';
import { Odometer } from './odometer';
import { OutlierFilter } from './outlier-filter';
import type { Pause, Track, TrackPoint, WorkoutStats } from './types';

/** Limits the weight of the first heart rate after a signal gap. */
export const MAX_HR_WEIGHT_SEC = 15;

/** The one source of live and saved statistics. Each point has a constant cost. */
export class TrackFilter {
    readonly odometer = new Odometer();
    /** The smoothed altitude of the last point; null if it has none or its fix is rejected. */
    altM: number | null = null;
    /** The weight of the last point's heart rate; 0 if it has none. */
    hrWeightSec = 0;

    private readonly outlierFilter: OutlierFilter;
    private readonly elevationFilter = new ElevationFilter();

    private lastPointSec = -1;
    private lastPointDurationSec = 0;
    private resumeSec = 0;
    private pausedSec = 0;

    private hrWeightedSum = 0;
    private hrTotalSec = 0;
    private maxHr = 0;

    constructor(type: WorkoutType) {
        this.outlierFilter = new OutlierFilter(type, this.odometer);
    }

    /** Returns false, and ignores `point`, if it is not in time order. */
    addPoint(point: TrackPoint): boolean {
        const { t, altM, hr } = point;
        const { lastPointSec, resumeSec } = this;
        const isInOrder = t > lastPointSec && t >= resumeSec;
        if (!isInOrder) return false;

        const hasAltitude = this.outlierFilter.addFix(point) && altM !== null;
        this.altM = hasAltitude ? this.elevationFilter.addAltitude(t, altM) : null;

        // The heart rate comes from another sensor, so it counts even if the fix is rejected.
        this.hrWeightSec = 0;
        if (hr !== null && hr > 0) {
            const intervalSec = lastPointSec < resumeSec ? 1 : t - lastPointSec;
            this.hrWeightSec = intervalSec < MAX_HR_WEIGHT_SEC ? intervalSec : MAX_HR_WEIGHT_SEC;
            this.hrWeightedSum += hr * this.hrWeightSec;
            this.hrTotalSec += this.hrWeightSec;
            if (hr > this.maxHr) this.maxHr = hr;
        }

        this.lastPointSec = t;
        this.lastPointDurationSec = t - this.pausedSec;
        return true;
    }

    /** Ignores any part of `pause` that precedes the last point or overlaps the last pause. */
    addPause(pause: Pause): void {
        const startSec = Math.max(pause.startSec, this.resumeSec, this.lastPointSec);
        if (pause.endSec <= startSec) return;

        this.pausedSec += pause.endSec - startSec;
        this.resumeSec = pause.endSec;
        this.outlierFilter.endLine();
        this.elevationFilter.endLine();
    }

    addHeartRateTotals({ weightedSum, totalSec, maxHr }: HeartRateTotals): void {
        this.hrWeightedSum += weightedSum;
        this.hrTotalSec += totalSec;
        this.maxHr = Math.max(this.maxHr, maxHr);
    }

    /** Adds the points and pauses in time order. `onPoint` runs after each point that counts. */
    addTrack(track: Track, onPoint?: (point: TrackPoint) => void): void {
        const { points, pauses, heartRateWithoutFix } = track;
        if (heartRateWithoutFix) this.addHeartRateTotals(heartRateWithoutFix);

        const sortedPauses = [...pauses].sort((a, b) => a.startSec - b.startSec);
        let pauseIndex = 0;
        points.forEach((point) => {
            while (pauseIndex < pauses.length && sortedPauses[pauseIndex].startSec < point.t) {
                this.addPause(sortedPauses[pauseIndex]);
                pauseIndex += 1;
            }
            if (this.addPoint(point)) onPoint?.(point);
        });
        sortedPauses.slice(pauseIndex).forEach((pause) => this.addPause(pause));
    }

    getStats(endSec?: number): WorkoutStats {
        const { distanceM } = this.odometer;
        const movingSec = Math.round(this.odometer.movingSec);
        const hasHr = this.hrTotalSec > 0;
        return {
            durationSec: Math.round(this.getDurationSec(endSec)),
            movingSec,
            distanceM,
            elevGainM: this.elevationFilter.gainM,
            avgHr: hasHr ? Math.round(this.hrWeightedSum / this.hrTotalSec) : null,
            maxHr: hasHr ? Math.round(this.maxHr) : null,
            avgPaceSecPerKm: distanceM > 0 && movingSec > 0 ? (1000 * movingSec) / distanceM : null,
        };
    }

    private getDurationSec(endSec: number | undefined): number {
        if (endSec === undefined) return this.lastPointDurationSec;
        return Math.max(endSec, this.lastPointSec, this.resumeSec) - this.pausedSec;
    }
}
