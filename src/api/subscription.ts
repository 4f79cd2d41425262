import { doc } from 'firebase/firestore';
import { z } from 'zod';

import { appAccountTokenRecordSchema, type Entitlement, entitlementSchema } from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';
import { type AccountEntitlement, accountEntitlementSchema } from '@/storage/formats';

import type { AccountApi } from './account-api';
import { type DocumentObserver, watchDocument } from './watch-document';

const otherAccountErrorSchema = z.object({
    cause: z.object({ code: z.literal('functions/already-exists') }),
});

/** Resolves to the token by which the server credits a purchase to this account. */
export async function issueAppAccountToken(api: AccountApi): Promise<string> {
    const response = await api.callFunction('issueAppAccountToken', {});
    return appAccountTokenRecordSchema.parse(response).appAccountToken;
}

/** Resolves to `null` if the purchase belongs to another account. */
export async function verifyPurchase(
    api: AccountApi,
    signedTransaction: string,
): Promise<Entitlement | null> {
    try {
        const response = await api.callFunction('verifyPurchase', { signedTransaction });
        return entitlementSchema.parse(response);
    } catch (error) {
        if (otherAccountErrorSchema.safeParse(error).success) return null;
        throw error;
    }
}

export function watchEntitlement(
    api: AccountApi,
    observer: DocumentObserver<AccountEntitlement>,
): Unsubscribe {
    const reference = doc(api.firestore, 'accounts', api.userId);
    return watchDocument(reference, accountEntitlementSchema, observer);
}
