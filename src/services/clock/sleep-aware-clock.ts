export interface TimeSource {
    getWallTimeMs(): number;
    /** Monotonic, but may stop while the device sleeps. */
    getUptimeMs(): number;
}

/** Smaller differences between the clocks are left to accumulate, so rounding adds no time. */
const MIN_DRIFT_MS = 100;

/**
 * A monotonic clock that includes device sleep. Sleep and a forward change of the wall clock both
 * appear as wall time gaining on uptime. The device cannot sleep while the app is in the
 * foreground, so the gain counts as sleep only in the background.
 */
export class SleepAwareClock {
    private sleepMs = 0;
    private wallOffsetMs: number;

    constructor(
        private readonly source: TimeSource,
        private isForeground: boolean,
    ) {
        this.wallOffsetMs = source.getWallTimeMs() - source.getUptimeMs();
    }

    getTimeMs(): number {
        const uptimeMs = this.source.getUptimeMs();
        this.measureSleep(uptimeMs);
        return uptimeMs + this.sleepMs;
    }

    setForeground(isForeground: boolean): void {
        if (isForeground) this.measureSleep(this.source.getUptimeMs());
        this.isForeground = isForeground;
    }

    private measureSleep(uptimeMs: number): void {
        const driftMs = this.source.getWallTimeMs() - uptimeMs - this.wallOffsetMs;
        if (Math.abs(driftMs) < MIN_DRIFT_MS) return;

        this.wallOffsetMs += driftMs;
        if (driftMs > 0 && !this.isForeground) this.sleepMs += driftMs;
    }
}
