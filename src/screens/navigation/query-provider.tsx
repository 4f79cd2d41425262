import {
    focusManager,
    onlineManager,
    QueryClient,
    QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { invalidateQueriesOnChange } from '@/hooks/use-local-query';
import { useIsOnline, useRuntime } from '@/hooks/use-runtime';
import type { TypedStorage } from '@/storage/typed-storage';

function createQueryClient(): QueryClient {
    // The default networkMode pauses queries while offline, including those that read local data.
    // Local storage is the cache, so a result is dropped with its last observer.
    const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
    return new QueryClient({
        defaultOptions: { queries: { ...options, refetchOnReconnect: true }, mutations: options },
    });
}

interface QueryProviderProps {
    accountStorage?: TypedStorage;
    children: ReactNode;
}

/** Each signed-in account mounts its own provider, so no cached result reaches the next account. */
export function QueryProvider({ accountStorage, children }: QueryProviderProps): ReactElement {
    const { deviceStorage, services } = useRuntime();
    const isOnline = useIsOnline();
    const [queryClient] = useState(createQueryClient);

    useEffect(
        () => invalidateQueriesOnChange(queryClient, deviceStorage),
        [queryClient, deviceStorage],
    );
    useEffect(
        () => accountStorage && invalidateQueriesOnChange(queryClient, accountStorage),
        [queryClient, accountStorage],
    );
    useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
    useEffect(() => services.system.watchForeground(() => focusManager.onFocus()), [services]);

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
