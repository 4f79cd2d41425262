import { HttpsError } from 'firebase-functions/https';

import type { Entitlement } from '@/domain/schema';

import type { FunctionDependencies } from '../dependencies';
import { recordPurchase } from './record-purchase';
import { VerificationError } from './store-transaction';

export async function verifyPurchase(
    dependencies: FunctionDependencies,
    userId: string,
    signedTransaction: string,
): Promise<Entitlement | null> {
    try {
        const storeTransaction = await dependencies.verifyTransaction(signedTransaction);
        return await recordPurchase(dependencies, storeTransaction, userId);
    } catch (error) {
        if (!(error instanceof VerificationError)) throw error;
        throw new HttpsError('invalid-argument', `signedTransaction is invalid: ${error.message}`);
    }
}
