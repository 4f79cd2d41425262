import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RecorderState, Recording } from '@/recording';

import { useIsForeground } from './use-is-foreground';
import { useSession } from './use-session';

/** Shorter than a second, so that timer drift never makes the display skip one. */
const REFRESH_INTERVAL_MS = 340;

export function useRecorderState<Slice>(selectSlice: (state: RecorderState) => Slice): Slice {
    return useStore(useSession().recorder.store, selectSlice);
}

/**
 * Re-renders only when a field of the selected slice changes. The caller's parent must unmount it
 * when the recording ends.
 */
export function useRecording<Slice>(selectSlice: (recording: Recording) => Slice): Slice {
    return useRecorderState(
        useShallow(({ recording }) => {
            if (!recording) throw new Error('useRecording requires a recording in progress');
            return selectSlice(recording);
        }),
    );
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
