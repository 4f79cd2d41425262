import { type AccountEntitlement, entitlementFormat } from './formats';
import type { TypedStorage } from './typed-storage';

export const FREE_ENTITLEMENT: AccountEntitlement = {
    isSubscriber: false,
    subscriptionExpiresAt: null,
    stravaLinked: false,
    stravaRevoked: false,
};

/** For the result of a callable, which can precede the listener's snapshot. */
export function patchEntitlement(storage: TypedStorage, patch: Partial<AccountEntitlement>): void {
    const entitlement = storage.tryReadValue(entitlementFormat) ?? FREE_ENTITLEMENT;
    storage.writeValue(entitlementFormat, { ...entitlement, ...patch });
}
