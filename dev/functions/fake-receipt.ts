/** The fields of an App Store transaction that the server uses. Dates are epoch milliseconds. */
export interface FakeReceipt {
    originalTransactionId: string;
    productId: string;
    purchaseDate: number;
    expiresDate: number;
    /** Of the receipts for one `originalTransactionId`, the one signed last applies. */
    signedDate: number;
    revocationDate?: number;
    appAccountToken?: string;
}

/** Returns a `signedTransaction` that only the dev functions accept. */
export function createFakeReceipt(receipt: FakeReceipt): string {
    return JSON.stringify(receipt);
}
