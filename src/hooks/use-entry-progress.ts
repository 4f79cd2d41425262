import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Animates from 0 to 1 on mount. With Reduce Motion, Reanimated sets 1 at once. */
export function useEntryProgress(durationMs: number): SharedValue<number> {
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(withTiming(1, { duration: durationMs }));
    }, [progress, durationMs]);

    return progress;
}
