import { getLocalDate, type LocalDate } from '@/domain/dates';

export interface ClockService {
    /** Epoch milliseconds. Jumps when the user or the network sets the time. */
    getWallTimeMs(): number;
    /** Milliseconds from an arbitrary origin, device sleep included. Monotonic per process. */
    getMonotonicTimeMs(): number;
    /** The offset of the device's time zone at `timeMs`; positive east of Greenwich. */
    getUtcOffsetMin(timeMs: number): number;
}

export function getToday(clock: ClockService): LocalDate {
    const nowMs = clock.getWallTimeMs();
    return getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs));
}
