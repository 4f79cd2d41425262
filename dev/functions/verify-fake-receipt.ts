import { z } from 'zod';

import { computeAppAccountToken } from '../../functions/src/subscriptions/app-account-token';
import {
    parsePayload,
    type StoreTransaction,
    storeTransactionSchema,
    VerificationError,
} from '../../functions/src/subscriptions/store-transaction';

const fakeReceiptSchema = storeTransactionSchema
    .omit({ transactionId: true, appAccountToken: true })
    .extend({ payerId: z.string().optional() });

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new VerificationError('a fake receipt must be JSON', { cause: error });
    }
}

/** The receipts of a purchase share one transactionId, so a later one can shorten the expiry. */
export async function verifyFakeReceipt(signedTransaction: string): Promise<StoreTransaction> {
    const { payerId, ...receipt } = parsePayload(fakeReceiptSchema, parseJson(signedTransaction));
    return {
        ...receipt,
        transactionId: receipt.originalTransactionId,
        appAccountToken: payerId && computeAppAccountToken(payerId),
    };
}
