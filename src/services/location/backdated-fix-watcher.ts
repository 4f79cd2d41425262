import type { LocationSample } from '.';
import type { Unsubscribe } from '../listeners';

interface BackdatedFixWatcherDependencies {
    watchPosition(listener: (sample: LocationSample) => void): Unsubscribe;
    onSample(sample: LocationSample): void;
}

/**
 * On Android, expo-location's task drops every fix that is not newer than the newest one of the
 * process, so it delivers nothing after the wall clock is set back. A position watch has no such
 * filter, and this forwards the fixes of one that the task drops. The watch must run beforehand,
 * because with the screen locked nothing but a fix runs JavaScript.
 */
export class BackdatedFixWatcher {
    private newestTaskTimestampMs = -Infinity;
    private unsubscribe: Unsubscribe | null = null;

    constructor(private readonly dependencies: BackdatedFixWatcherDependencies) {}

    observeTaskSamples(samples: LocationSample[]): void {
        for (const { timestampMs } of samples) {
            this.newestTaskTimestampMs = Math.max(this.newestTaskTimestampMs, timestampMs);
        }
    }

    /** Replaces the current watch. */
    startWatch(): void {
        this.stopWatch();
        this.unsubscribe = this.dependencies.watchPosition((sample) => {
            if (sample.timestampMs < this.newestTaskTimestampMs) this.dependencies.onSample(sample);
        });
    }

    /** Has no effect unless a watch is started. */
    restartWatch(): void {
        if (this.unsubscribe !== null) this.startWatch();
    }

    stopWatch(): void {
        this.unsubscribe?.();
        this.unsubscribe = null;
    }
}
