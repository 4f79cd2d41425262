import { getEntitlementStatus } from '@/domain/plan-state';
import type { Entitlement } from '@/domain/schema';
import { entitlementFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';

/** Returns `null` until the entitlement is downloaded. */
export function getEntitlement({ storage }: AccountContext): Entitlement | null {
    return storage.tryReadValue(entitlementFormat);
}

export function hasActiveEntitlement(account: AccountContext): boolean {
    const nowMs = account.services.clock.getWallTimeMs();
    return getEntitlementStatus(getEntitlement(account), nowMs) === 'active';
}
