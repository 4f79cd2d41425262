import type { NormalizedRoute, WorkoutType } from '@/domain/schema';

import type { HeartRateTotals } from './heart-rate-totals';
import { LiveRoute } from './live-route';
import { SpeedFilter } from './speed-filter';
import { TrackFilter } from './track-filter';
import type { Pause, TrackPoint, WorkoutStats } from './types';

/**
 * The live statistics and route of a recording. Pass points through `roundTrackPoint` first, so
 * that the saved track yields identical statistics. Add no point during a pause.
 */
export class TrackAccumulator {
    private readonly filter: TrackFilter;
    private readonly speedFilter: SpeedFilter;
    private readonly route = new LiveRoute();

    constructor(type: WorkoutType) {
        this.filter = new TrackFilter(type);
        this.speedFilter = new SpeedFilter(this.filter.odometer);
    }

    addPoint(point: TrackPoint, reportedSpeedMps?: number): void {
        if (!this.filter.addPoint(point)) return;

        this.speedFilter.addSpeed(point.t, reportedSpeedMps);
        const { anchorSec, anchorX, anchorY, lineCount } = this.filter.odometer;
        if (anchorSec !== point.t) return;
        this.route.addVertex({ x: anchorX, y: anchorY, lineIndex: lineCount - 1 });
    }

    /** Call it when `pause` has ended, before any later point is added. */
    addPause(pause: Pause): void {
        this.filter.addPause(pause);
        this.speedFilter.endLine();
    }

    addHeartRateTotals(totals: HeartRateTotals): void {
        this.filter.addHeartRateTotals(totals);
    }

    /** `endSec` is the elapsed time, pauses included. It defaults to the last point's `t`. */
    getStats(endSec?: number): WorkoutStats {
        return this.filter.getStats(endSec);
    }

    /** Returns null when stationary, or if no fix was accepted in the 10 s before `nowSec`. */
    getCurrentSpeedMps(nowSec: number): number | null {
        return this.speedFilter.getCurrentSpeedMps(nowSec);
    }

    /** The calibrated `reportedSpeedMps` of the last point; null if it is absent or unusable. */
    getLastPointSpeedMps(): number | null {
        return this.speedFilter.speedMps;
    }

    getRouteShape(): NormalizedRoute {
        return this.route.getShape();
    }
}
