import type { ClockService } from '@/services/clock';

const FROZEN_CLOCK: ClockService = {
    getWallTimeMs: () => Date.UTC(2027, 0, 6, 12),
    getMonotonicTimeMs: () => 0,
    getUtcOffsetMin: () => 0,
};

/** `baseClock` plus an offset. The default base is frozen at 2027-01-06T12:00Z, a Wednesday. */
export class FakeClock implements ClockService {
    private wallOffsetMs = 0;
    private monotonicOffsetMs = 0;
    private utcOffsetMin: number | null = null;

    constructor(private readonly baseClock: ClockService = FROZEN_CLOCK) {}

    getWallTimeMs(): number {
        return this.baseClock.getWallTimeMs() + this.wallOffsetMs;
    }

    getMonotonicTimeMs(): number {
        return this.baseClock.getMonotonicTimeMs() + this.monotonicOffsetMs;
    }

    getUtcOffsetMin(timeMs: number): number {
        return this.utcOffsetMin ?? this.baseClock.getUtcOffsetMin(timeMs);
    }

    /** Advances the wall clock and the monotonic clock. */
    advanceTime(durationMs: number): void {
        this.wallOffsetMs += durationMs;
        this.monotonicOffsetMs += durationMs;
    }

    /** Sets only the wall clock, as the user or the network does. */
    setWallTime(timeMs: number): void {
        this.wallOffsetMs = timeMs - this.baseClock.getWallTimeMs();
    }

    setUtcOffset(utcOffsetMin: number): void {
        this.utcOffsetMin = utcOffsetMin;
    }
}
