import { getEntitlement } from '@/crud/subscription';
import { getEntitlementStatus } from '@/domain/plan-state';
import type { Entitlement } from '@/domain/schema';
import { entitlementFormat } from '@/storage/formats';

import { useClockValue } from './use-clock-value';
import { useLocalQuery } from './use-local-query';
import { useSession } from './use-session';

/** `null` until it has been downloaded to this device. */
export function useEntitlement(): Entitlement | null {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['entitlement'],
        formats: [entitlementFormat],
        readData: () => getEntitlement(session),
    });
}

export function useEntitlementStatus(): 'unknown' | 'free' | 'active' | 'lapsed' {
    const entitlement = useEntitlement();

    return useClockValue((clock) =>
        entitlement ? getEntitlementStatus(entitlement, clock.getWallTimeMs()) : 'unknown',
    );
}
