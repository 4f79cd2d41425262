import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { AppRuntime } from '@/session';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
    const runtime = use(RuntimeContext);
    if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
    return runtime;
}

export function useServices(): Services {
    return useRuntime().services;
}

export function useIsOnline(): boolean {
    return useStore(useRuntime().store, (state) => state.isOnline);
}

export function useIsSignedIn(): boolean {
    return useStore(useRuntime().store, (state) => state.session !== null);
}
