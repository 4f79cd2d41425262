import { getEntitlementStatus } from '@/domain/plan-state';
import { type AccountEntitlement, entitlementFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';

/** Returns `null` until the entitlement is downloaded. */
export function getEntitlement({ storage }: AccountContext): AccountEntitlement | null {
    return storage.tryReadValue(entitlementFormat);
}

export function hasActiveEntitlement(account: AccountContext): boolean {
    const nowMs = account.services.clock.getWallTimeMs();
    return getEntitlementStatus(getEntitlement(account), nowMs) === 'active';
}
