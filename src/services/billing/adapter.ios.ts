import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { formatAppAccountToken, SUBSCRIPTION_PRODUCT_IDS } from '@/domain/schema';

import type { BillingService, Offer, PurchaseResult } from '.';
import { storeBilling } from '../../../modules/store-billing';

const PERIODS: Offer['period'][] = ['year', 'month'];

async function getOffers(): Promise<Offer[]> {
    const products = await storeBilling.getProducts(Object.values(SUBSCRIPTION_PRODUCT_IDS));
    return PERIODS.flatMap((period) => {
        const product = products.find(({ id }) => id === SUBSCRIPTION_PRODUCT_IDS[period]);
        return product ? [{ ...product, period }] : [];
    });
}

async function purchaseOffer(offerId: string, userId: string): Promise<PurchaseResult> {
    const userIdDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, userId);
    return storeBilling.purchaseProduct(offerId, formatAppAccountToken(userIdDigest));
}

export function createBillingAdapter(): BillingService {
    return {
        getOffers,
        purchase: purchaseOffer,
        restore: () => storeBilling.restoreTransactions(),
        onEntitlementChange(listener) {
            const subscription = storeBilling.addListener('onTransaction', listener);
            return () => subscription.remove();
        },
        listUnfinishedTransactions: () => storeBilling.listUnfinishedTransactions(),
        finishTransaction: (transactionId) => storeBilling.finishTransaction(transactionId),
    };
}
