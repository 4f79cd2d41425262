import { useCallback, useSyncExternalStore } from 'react';

import type { LocalDate } from '@/domain/dates';
import { getToday } from '@/services/clock';

import { useServices } from './use-runtime';

const MS_PER_MINUTE = 60_000;

/** The local date. It changes at midnight, and when the clock or the time zone changes. */
export function useToday(): LocalDate {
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

    return useSyncExternalStore(watchClock, () => getToday(clock));
}
