import { verifyTransaction } from '@/sync';

import type { AccountContext } from '../account-context';
import { hasActiveEntitlement } from './get-entitlement';

export type RestoreOutcome = 'subscribed' | 'nothingToRestore' | 'otherAccount';

/** Rejects if the store fails, and with `ApiError` if a verification fails. */
export async function restoreSubscription(account: AccountContext): Promise<RestoreOutcome> {
    let hasOtherOwner = false;
    for (const transaction of await account.services.billing.restore()) {
        const entitlement = await verifyTransaction(account, transaction);
        if (!entitlement) hasOtherOwner = true;
    }

    if (hasActiveEntitlement(account)) return 'subscribed';
    return hasOtherOwner ? 'otherAccount' : 'nothingToRestore';
}
