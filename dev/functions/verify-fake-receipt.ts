import {
    parsePayload,
    type StoreTransaction,
    storeTransactionSchema,
    VerificationError,
} from '../../functions/src/subscriptions/store-transaction';

const fakeReceiptSchema = storeTransactionSchema.omit({ transactionId: true });

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new VerificationError('a fake receipt must be JSON', { cause: error });
    }
}

/** The receipts of a purchase share one transactionId, so a later one can shorten the expiry. */
export async function verifyFakeReceipt(signedTransaction: string): Promise<StoreTransaction> {
    const receipt = parsePayload(fakeReceiptSchema, parseJson(signedTransaction));
    return { ...receipt, transactionId: receipt.originalTransactionId };
}
