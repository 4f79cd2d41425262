import { useCallback, useSyncExternalStore } from 'react';

import type { ClockService } from '@/services/clock';

import { useServices } from './use-runtime';

const MS_PER_MINUTE = 60_000;

/** A primitive derived from the time. It is recomputed each minute and in the foreground. */
export function useClockValue<Value extends string | null>(
    getValue: (clock: ClockService) => Value,
): Value {
    const { clock, system } = useServices();

    const watchClock = useCallback(
        (onChange: () => void) => {
            let timer: ReturnType<typeof setTimeout>;
            function scheduleNextMinute(): void {
                timer = setTimeout(
                    () => {
                        onChange();
                        scheduleNextMinute();
                    },
                    MS_PER_MINUTE - (clock.getWallTimeMs() % MS_PER_MINUTE),
                );
            }
            scheduleNextMinute();
            const unwatchForeground = system.watchForeground(onChange);
            return () => {
                clearTimeout(timer);
                unwatchForeground();
            };
        },
        [clock, system],
    );

    return useSyncExternalStore(watchClock, () => getValue(clock));
}
