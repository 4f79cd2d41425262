import { useState } from 'react';

import { useLocationPermission } from '@/hooks/use-permissions';
import type { LocationPermission } from '@/services/location';

export type BlockingPermission = Exclude<LocationPermission, 'granted' | 'undetermined'>;

export interface LocationGuard {
    permission: LocationPermission | undefined;
    /** Set while the explanation must be shown. Granting permission in the settings clears it. */
    blockingPermission: BlockingPermission | null;
    /** Requests permission if it is needed, then runs `onGranted` or shows the explanation. */
    requireLocation(onGranted?: () => void): void;
    dismissExplanation(): void;
}

export function useLocationGuard(): LocationGuard {
    const { permission, requestPermission } = useLocationPermission();
    const [wasRefused, setWasRefused] = useState(false);

    function requireLocation(onGranted?: () => void): void {
        if (permission === 'granted') return onGranted?.();
        requestPermission((answer) => (answer === 'granted' ? onGranted?.() : setWasRefused(true)));
    }

    function getBlockingPermission(): BlockingPermission | null {
        if (!wasRefused || !permission || permission === 'granted') return null;
        return permission === 'undetermined' ? 'denied' : permission;
    }

    return {
        permission,
        blockingPermission: getBlockingPermission(),
        requireLocation,
        dismissExplanation: () => setWasRefused(false),
    };
}
