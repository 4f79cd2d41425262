import { useQuery } from '@tanstack/react-query';

import { type LocalDate, resolveLocalTimeMs } from '@/domain/dates';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { useServices } from '@/hooks/use-runtime';

const REFRESH_INTERVAL_MS = 60_000;

/** `undefined` while loading, and if the health store cannot be read. */
export function useStepCount(today: LocalDate, isPermitted: boolean): number | undefined {
    const { clock, health } = useServices();
    const isForeground = useIsForeground();

    return useQuery({
        queryKey: ['stepCount', today],
        queryFn: () =>
            health.getStepCount(resolveLocalTimeMs(today, 0, clock), clock.getWallTimeMs()),
        enabled: isPermitted,
        refetchInterval: isForeground && REFRESH_INTERVAL_MS,
    }).data;
}
