import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { HttpsOptions } from 'firebase-functions/https';

import type { NoteWriter } from './coach';
import type { StravaSettings } from './strava/api/request';
import type { StoreTransaction } from './subscriptions/store-transaction';
import type { EnqueueTask } from './tasks/task';

export type SecretOptions = Pick<HttpsOptions, 'secrets'>;

/** What an entry point passes to the functions. */
export interface FunctionDependencies {
    firestore: Firestore;
    auth: Auth;
    getNowMs(): number;
    enqueueTask: EnqueueTask;
    getStravaSettings(): StravaSettings;
    /** Rejects with a VerificationError unless the store issued `signedTransaction` for this app. */
    verifyTransaction(signedTransaction: string): Promise<StoreTransaction>;
    writeCoachNote: NoteWriter;
}
