import { useQuery } from '@tanstack/react-query';

import { getMidnightMs, type LocalDate } from '@/domain/dates';
import { useServices } from '@/hooks/use-runtime';

const REFRESH_INTERVAL_MS = 60_000;

/** `undefined` while loading, and if the health store cannot be read. */
export function useStepCount(today: LocalDate, isPermitted: boolean): number | undefined {
    const { clock, health } = useServices();

    return useQuery({
        queryKey: ['stepCount', today],
        queryFn: () => {
            const nowMs = clock.getWallTimeMs();
            // On a day with a DST change, the offset at midnight differs from the offset now.
            const estimatedMidnightMs = getMidnightMs(today, clock.getUtcOffsetMin(nowMs));
            return health.getStepCount(
                getMidnightMs(today, clock.getUtcOffsetMin(estimatedMidnightMs)),
                nowMs,
            );
        },
        enabled: isPermitted,
        refetchInterval: REFRESH_INTERVAL_MS,
    }).data;
}
