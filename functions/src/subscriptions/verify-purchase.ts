import { HttpsError } from 'firebase-functions/https';

import type { Entitlement } from '@/domain/schema';

import type { FunctionDependencies } from '../dependencies';
import { recordPurchase } from './record-purchase';
import { VerificationError } from './store-transaction';

/** The transaction is recorded for its owner even if that is not `userId`. */
export async function verifyPurchase(
    dependencies: FunctionDependencies,
    userId: string,
    signedTransaction: string,
): Promise<Entitlement> {
    const storeTransaction = await dependencies
        .verifyTransaction(signedTransaction)
        .catch((error: unknown) => {
            if (!(error instanceof VerificationError)) throw error;
            throw new HttpsError(
                'invalid-argument',
                `signedTransaction is invalid: ${error.message}`,
            );
        });

    const owner = await recordPurchase(dependencies, storeTransaction, userId);
    if (owner?.userId !== userId) {
        throw new HttpsError(
            'already-exists',
            `originalTransactionId ${storeTransaction.originalTransactionId} belongs to another account`,
        );
    }
    return owner.entitlement;
}
