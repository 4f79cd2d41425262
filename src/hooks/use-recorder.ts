import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { RecorderState } from '@/recording';

import { useIsForeground } from './use-is-foreground';
import { useSession } from './use-session';

/** Shorter than a second, so that timer drift never makes the display skip one. */
const REFRESH_INTERVAL_MS = 340;

export function useRecorderState<Slice>(selectSlice: (state: RecorderState) => Slice): Slice {
    return useStore(useSession().recorder.store, selectSlice);
}

/** Keeps the displayed time and the timed cues advancing while no fixes arrive. */
export function useRecorderRefresh(): void {
    const { recorder } = useSession();
    const isForeground = useIsForeground();
    const isRunning = useRecorderState(
        ({ countdown, recording }) => countdown !== null || recording?.status === 'recording',
    );
    const isGuided = useRecorderState(({ recording }) => Boolean(recording?.guidance));
    const needsRefresh = isRunning && (isForeground || isGuided);

    useEffect(() => {
        if (!needsRefresh) return;
        const timer = setInterval(() => recorder.refreshState(), REFRESH_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [recorder, needsRefresh]);
}
