import { useEffect } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { HeartRateMonitor } from '@/recording';

import { useRuntime } from './use-runtime';

export function useHeartRateState(): ExtractState<HeartRateMonitor['store']> {
    return useStore(useRuntime().heartRateMonitor.store);
}

/** Keeps the paired sensor connected while the component is mounted. */
export function useHeartRateConnection(): void {
    const { heartRateMonitor } = useRuntime();

    useEffect(() => heartRateMonitor.acquireConnection(), [heartRateMonitor]);
}
