import { isRefusal, issueAppAccountToken } from '@/api';
import { enqueueTransaction, verifyTransaction } from '@/sync';

import type { AccountContext } from '../account-context';
import { hasActiveEntitlement } from './get-entitlement';

/** `unverified`: the store took the payment, and the outbox retries the verification. */
export type PurchaseOutcome =
    'subscribed' | 'pending' | 'cancelled' | 'unverified' | 'otherAccount';

/**
 * Rejects before any payment if the server is unreachable. Also rejects if the store fails, or if
 * its transaction is invalid or has expired.
 */
export async function purchaseSubscription(
    account: AccountContext,
    offerId: string,
): Promise<PurchaseOutcome> {
    const appAccountToken = await issueAppAccountToken(account.api);
    const result = await account.services.billing.purchase(offerId, appAccountToken);
    if (result.status !== 'purchased') return result.status;

    const { transaction } = result;
    try {
        const entitlement = await verifyTransaction(account, transaction);
        if (!entitlement) return 'otherAccount';
    } catch (error) {
        if (isRefusal(error)) throw error;
        enqueueTransaction(account, transaction);
        return 'unverified';
    }

    if (!hasActiveEntitlement(account)) {
        throw new Error(`Transaction ${transaction.id} grants no active entitlement`);
    }
    return 'subscribed';
}
