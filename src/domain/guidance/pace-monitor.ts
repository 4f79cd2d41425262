import type { WorkoutType } from '../schema';
import type { Segment } from '../schema/plan';
import { PositionThreshold, SpeedThreshold } from './drift-thresholds';
import { getPaceStatus } from './pace-band';
import { RollingPace } from './rolling-pace';
import type { GuidanceSample, PaceDeviation } from './types';

const SILENCE_SEC = 60;

/** Combines the paces from the receiver's speed and from positions, and decides on alerts. */
export class PaceMonitor {
    private readonly speedPace: RollingPace;
    private readonly positionPace: RollingPace;
    /** The integral of `speedMps` over time, up to `lastSpeedSec`. */
    private speedDistanceM = 0;
    private lastSpeedSec = 0;
    private lastAlertSec = -Infinity;

    constructor(type: WorkoutType) {
        this.speedPace = new RollingPace(type, new SpeedThreshold());
        this.positionPace = new RollingPace(type, new PositionThreshold());
    }

    /** The silence after an alert continues. */
    restartWindow(): void {
        this.speedPace.restartWindow();
        this.positionPace.restartWindow();
    }

    addSample(sample: GuidanceSample, segment: Segment | null): void {
        this.positionPace.addSample(sample, segment);
        if (sample.speedMps === null) return;

        this.speedDistanceM += sample.speedMps * (sample.activeSec - this.lastSpeedSec);
        this.lastSpeedSec = sample.activeSec;
        this.speedPace.addSample({ ...sample, distanceM: this.speedDistanceM }, segment);
    }

    getPaceSecPerKm(activeSec: number): number | null {
        return (
            this.speedPace.getPaceSecPerKm(activeSec) ??
            this.positionPace.getPaceSecPerKm(activeSec)
        );
    }

    /** Returns the alert that is due at `activeSec`, if any, and starts the silence after it. */
    takeAlert(activeSec: number, segment: Segment): PaceDeviation | null {
        if (segment.effort === 'walk' || activeSec - this.lastAlertSec <= SILENCE_SEC) return null;

        // Positions confirm a deviation first if the speed is very noisy.
        const deviation =
            this.speedPace.findDeviation(activeSec, segment) ??
            this.positionPace.findDeviation(activeSec, segment);
        if (deviation === null) return null;
        if (deviation !== getPaceStatus(this.getPaceSecPerKm(activeSec), segment)) return null;

        this.lastAlertSec = activeSec;
        this.speedPace.resetDrift();
        this.positionPace.resetDrift();
        return deviation;
    }
}
