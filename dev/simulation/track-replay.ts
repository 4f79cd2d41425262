import type { Track, TrackPoint } from '@/domain/track';

/** Looks up a track by `t`, the whole seconds since the start of the recording that replays it. */
export class TrackReplay {
    readonly firstPoint: TrackPoint;
    readonly lastPoint: TrackPoint;
    private readonly pointsByTime: Map<number, TrackPoint>;

    constructor(private readonly track: Track) {
        this.firstPoint = track.points[0];
        this.lastPoint = track.points[track.points.length - 1];
        this.pointsByTime = new Map(track.points.map((point) => [point.t, point]));
    }

    /** Returns `null` between two points, and `lastPoint` after the end. */
    getPoint(t: number): TrackPoint | null {
        return t > this.lastPoint.t ? this.lastPoint : (this.pointsByTime.get(t) ?? null);
    }

    /** True from a pause's `startSec` until before its `endSec`. */
    isPaused(t: number): boolean {
        return this.track.pauses.some(({ startSec, endSec }) => startSec <= t && t < endSec);
    }
}
