import { AppState } from 'react-native';

import type { ClockService } from '.';
import { SleepAwareClock } from './sleep-aware-clock';

export function createClockAdapter(): ClockService {
    // performance.now() reads mach_absolute_time on iOS and CLOCK_MONOTONIC on Android. Both stop
    // while the device sleeps.
    const monotonicClock = new SleepAwareClock(
        { getWallTimeMs: () => Date.now(), getUptimeMs: () => performance.now() },
        AppState.currentState === 'active',
    );
    AppState.addEventListener('change', (state) =>
        monotonicClock.setForeground(state === 'active'),
    );

    return {
        getWallTimeMs: () => Date.now(),
        getMonotonicTimeMs: () => monotonicClock.getTimeMs(),
        // Subtraction, because negating an offset of 0 gives -0, which Firestore stores as a float.
        getUtcOffsetMin: (timeMs) => 0 - new Date(timeMs).getTimezoneOffset(),
    };
}
