import { addDocumentMetadata } from '../document-metadata';
import type { FunctionDependencies } from '../dependencies';

const PAGE_SIZE = 200;

/** Clears `isSubscriber` on expired accounts, in transactions that exclude a concurrent renewal. */
export async function expireEntitlements({
    firestore,
    getNowMs,
}: FunctionDependencies): Promise<void> {
    const expiredAccountsQuery = firestore
        .collection('accounts')
        .where('isSubscriber', '==', true)
        .where('subscriptionExpiresAt', '<=', getNowMs())
        .limit(PAGE_SIZE);

    let accountCount: number;
    do {
        accountCount = await firestore.runTransaction(async (transaction) => {
            const accounts = await transaction.get(expiredAccountsQuery);
            for (const { ref } of accounts.docs) {
                transaction.update(ref, addDocumentMetadata({ isSubscriber: false }));
            }
            return accounts.size;
        });
    } while (accountCount === PAGE_SIZE);
}
