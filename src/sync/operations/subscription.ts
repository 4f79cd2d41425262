import { z } from 'zod';

import { isRefusal, verifyPurchase } from '@/api';
import type { Entitlement } from '@/domain/schema';
import type { StoreTransaction } from '@/services/billing';
import { patchEntitlement } from '@/storage/entitlement';

import { defineOperation, type OperationContext, type OutboxQueue } from '../operation';

/** One queue, so that an older response cannot overwrite a newer entitlement. */
const ENTITLEMENT_QUEUE: OutboxQueue = {
    key: 'firestore/entitlement',
    requiresNetwork: true,
    workoutId: null,
};

/**
 * Stores the entitlement that the server derives from `transaction`, then finishes `transaction`.
 * Resolves to `null`, and leaves it unfinished, if it belongs to another account.
 */
export async function verifyTransaction(
    { api, storage, services }: OperationContext,
    transaction: StoreTransaction,
): Promise<Entitlement | null> {
    const entitlement = await verifyPurchase(api, transaction.signedTransaction);
    if (!entitlement) return null;

    patchEntitlement(storage, entitlement);
    await services.billing.finishTransaction(transaction.id);
    return entitlement;
}

export const verifyTransactionOperation = defineOperation({
    type: 'verifyTransaction',
    payloadSchema: z.object({ id: z.string(), signedTransaction: z.string() }),
    getQueue: () => ENTITLEMENT_QUEUE,
    async sendPayload(context, transaction) {
        try {
            await verifyTransaction(context, transaction);
        } catch (error) {
            if (!isRefusal(error)) throw error;
            // The transaction stays unfinished, so the next session submits it again.
            console.warn(`The server refused transaction ${transaction.id}`, error);
        }
    },
});
