import type { BillingService } from '.';

/**
 * Google Play sells only through its billing library, which the app does not include, so Android
 * has no offers. An entitlement that the account bought on iOS still applies.
 */
export function createBillingAdapter(): BillingService {
    return {
        getOffers: async () => [],
        async purchase(offerId) {
            throw new RangeError(`offerId ${offerId} is not available on Android`);
        },
        restore: async () => [],
        onEntitlementChange: () => () => {},
        listUnfinishedTransactions: async () => [],
        finishTransaction: async () => {},
    };
}
