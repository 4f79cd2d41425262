import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-runtime';

const MAX_READY_ACCURACY_M = 20;
const FIX_TIMEOUT_MS = 20_000;

export type GpsReadiness = 'searching' | 'weak' | 'ready';

/** Requires location permission. */
export function useGpsReadiness(): GpsReadiness {
    const { location } = useServices();
    const [readiness, setReadiness] = useState<GpsReadiness>('searching');

    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        const unwatchPosition = location.watchForegroundPosition(({ accuracyM }) => {
            setReadiness((accuracyM ?? 0) <= MAX_READY_ACCURACY_M ? 'ready' : 'weak');
            clearTimeout(timer);
            timer = setTimeout(() => setReadiness('searching'), FIX_TIMEOUT_MS);
        });
        return () => {
            clearTimeout(timer);
            unwatchPosition();
        };
    }, [location]);

    return readiness;
}
