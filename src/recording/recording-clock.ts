import type { ClockService } from '@/services/clock';
import type { LocationSample } from '@/services/location';

/** A smaller difference between the wall clock and the monotonic clock is not a jump. */
const MIN_CLOCK_JUMP_MS = 1000;
const TIMESTAMP_TOLERANCE_MS = 2000;
/** Timestamps with a constant offset for this long come from a clock other than the wall clock. */
const SKEW_CONFIRMATION_MS = 5000;

export interface TimedSample {
    sample: LocationSample;
    elapsedMs: number;
}

/**
 * The time axis of one recording. Elapsed time follows the monotonic clock and includes pauses.
 * An origin is the timestamp that corresponds to an elapsed time of 0.
 */
export class RecordingClock {
    private readonly monotonicOriginMs: number;
    private wallOriginMs: number;
    private lastSampleOriginMs: number;
    private lastSampleElapsedMs = 0;
    private suspectedSkew: { originMs: number; sinceElapsedMs: number } | null = null;

    constructor(
        private readonly clock: ClockService,
        initialElapsedMs: number,
    ) {
        this.monotonicOriginMs = clock.getMonotonicTimeMs() - initialElapsedMs;
        this.wallOriginMs = clock.getWallTimeMs() - initialElapsedMs;
        this.lastSampleOriginMs = this.wallOriginMs;
    }

    getElapsedMs(): number {
        return Math.round(this.clock.getMonotonicTimeMs() - this.monotonicOriginMs);
    }

    /** Sorts `samples`, and drops those dated in the future or before the last accepted one. */
    resolveSampleTimes(samples: LocationSample[]): TimedSample[] {
        if (samples.length === 0) return [];

        const nowMs = this.getElapsedMs();
        this.updateWallOrigin(nowMs);
        const timedSamples = samples
            .map((sample) => ({
                sample,
                elapsedMs: this.convertTimestamp(sample.timestampMs, nowMs),
            }))
            .filter(
                ({ elapsedMs }) =>
                    elapsedMs >= this.lastSampleElapsedMs && !isInFuture(elapsedMs, nowMs),
            )
            .sort((a, b) => a.elapsedMs - b.elapsedMs);

        const newest = timedSamples.at(-1);
        if (newest === undefined) {
            this.detectSkew(samples[samples.length - 1].timestampMs, nowMs);
            return [];
        }
        this.lastSampleElapsedMs = newest.elapsedMs;
        this.lastSampleOriginMs = newest.sample.timestampMs - newest.elapsedMs;
        this.suspectedSkew = null;
        return timedSamples.map(({ sample, elapsedMs }) => ({
            sample,
            elapsedMs: Math.min(elapsedMs, nowMs),
        }));
    }

    private updateWallOrigin(nowMs: number): void {
        const originMs = this.clock.getWallTimeMs() - nowMs;
        if (Math.abs(originMs - this.wallOriginMs) >= MIN_CLOCK_JUMP_MS)
            this.wallOriginMs = originMs;
    }

    /**
     * After a jump, `timestampMs` can follow the old or the new wall clock. Fixes arrive promptly,
     * so the later interpretation is correct unless it is in the future.
     */
    private convertTimestamp(timestampMs: number, nowMs: number): number {
        const laterMs = timestampMs - Math.min(this.wallOriginMs, this.lastSampleOriginMs);
        const earlierMs = timestampMs - Math.max(this.wallOriginMs, this.lastSampleOriginMs);
        return isInFuture(laterMs, nowMs) ? earlierMs : laterMs;
    }

    /** Android can date fixes by satellite time, which differs from a wall clock set by hand. */
    private detectSkew(rejectedTimestampMs: number, nowMs: number): void {
        const originMs = rejectedTimestampMs - nowMs;
        const skew = this.suspectedSkew;
        if (skew === null || Math.abs(originMs - skew.originMs) > TIMESTAMP_TOLERANCE_MS) {
            this.suspectedSkew = { originMs, sinceElapsedMs: nowMs };
        } else if (nowMs - skew.sinceElapsedMs >= SKEW_CONFIRMATION_MS) {
            this.lastSampleOriginMs = originMs;
        }
    }
}

function isInFuture(elapsedMs: number, nowMs: number): boolean {
    return elapsedMs > nowMs + TIMESTAMP_TOLERANCE_MS;
}
