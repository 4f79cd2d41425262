import { getEntitlement } from '@/crud/subscription';
import { getEntitlementStatus } from '@/domain/plan-state';
import type { Entitlement } from '@/domain/schema';
import { type AccountEntitlement, entitlementFormat } from '@/storage/formats';

import { useClockValue } from './use-clock-value';
import { useLocalQuery } from './use-local-query';
import { useIsOnline } from './use-runtime';
import { useSession } from './use-session';

const OFFLINE_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** `null` until it has been downloaded to this device. */
export function useEntitlement(): AccountEntitlement | null {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['entitlement'],
        formats: [entitlementFormat],
        readData: () => getEntitlement(session),
    });
}

/** An offline device cannot learn of a renewal, so it extends the last known expiry. */
export function useEffectiveEntitlement(): Entitlement | null {
    const entitlement = useEntitlement();
    const isOnline = useIsOnline();
    if (isOnline || !entitlement?.isSubscriber || entitlement.subscriptionExpiresAt === null)
        return entitlement;

    return {
        ...entitlement,
        subscriptionExpiresAt: entitlement.subscriptionExpiresAt + OFFLINE_GRACE_PERIOD_MS,
    };
}

export function useEntitlementStatus(): 'unknown' | 'free' | 'active' | 'lapsed' {
    const entitlement = useEffectiveEntitlement();

    return useClockValue((clock) =>
        entitlement ? getEntitlementStatus(entitlement, clock.getWallTimeMs()) : 'unknown',
    );
}
