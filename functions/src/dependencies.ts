import type { Firestore } from 'firebase-admin/firestore';

import type { NoteWriter } from './coach';
import type { StoreTransaction } from './subscriptions/store-transaction';

/** What an entry point passes to the functions. */
export interface FunctionDependencies {
    firestore: Firestore;
    getNowMs(): number;
    /** Rejects with a VerificationError unless the store issued `signedTransaction` for this app. */
    verifyTransaction(signedTransaction: string): Promise<StoreTransaction>;
    writeCoachNote: NoteWriter;
}
