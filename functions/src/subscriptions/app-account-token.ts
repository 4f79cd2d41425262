import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { formatAppAccountToken } from '@/domain/schema';

import { computeSha256 } from '../sha256';

export function computeAppAccountToken(userId: string): string {
    return formatAppAccountToken(computeSha256(userId));
}

/**
 * The account from which `appAccountToken` is derived. A digest cannot be inverted, so it is found
 * only among `candidateIds` and the accounts that have had an entitlement written.
 */
export async function findPayerId(
    firestore: Firestore,
    transaction: Transaction,
    appAccountToken: string,
    candidateIds: (string | null)[],
): Promise<string | null> {
    const token = appAccountToken.toLowerCase();
    const candidateId = candidateIds.find(
        (userId) => userId !== null && computeAppAccountToken(userId) === token,
    );
    if (candidateId) return candidateId;

    const accounts = await transaction.get(
        firestore.collection('accounts').where('appAccountToken', '==', token),
    );
    return accounts.docs.at(0)?.id ?? null;
}
