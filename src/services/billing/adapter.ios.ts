import { SUBSCRIPTION_PRODUCT_IDS } from '@/domain/schema';

import type { BillingService, Offer } from '.';
import { storeBilling } from '../../../modules/store-billing';

const PERIODS: Offer['period'][] = ['year', 'month'];

async function getOffers(): Promise<Offer[]> {
    const products = await storeBilling.getProducts(Object.values(SUBSCRIPTION_PRODUCT_IDS));
    return PERIODS.flatMap((period) => {
        const product = products.find(({ id }) => id === SUBSCRIPTION_PRODUCT_IDS[period]);
        return product ? [{ ...product, period }] : [];
    });
}

export function createBillingAdapter(): BillingService {
    return {
        getOffers,
        purchase: (offerId, appAccountToken) =>
            storeBilling.purchaseProduct(offerId, appAccountToken),
        restore: () => storeBilling.restoreTransactions(),
        onEntitlementChange(listener) {
            const subscription = storeBilling.addListener('onTransaction', listener);
            return () => subscription.remove();
        },
        listUnfinishedTransactions: () => storeBilling.listUnfinishedTransactions(),
        finishTransaction: (transactionId) => storeBilling.finishTransaction(transactionId),
    };
}
