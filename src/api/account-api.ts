import type { User } from 'firebase/auth';
import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { type CallableName, type CallableRequest, SCHEMA_VERSION } from '@/domain/schema';

import { ApiError, isRefusal } from './api-error';
import type { FirebaseClient } from './firebase-client';

const REQUEST_TIMEOUT_MS = 30_000;

type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>;

/** Sends the requests of one account, and only while Firebase Auth has that account's user. */
export class AccountApi {
    readonly firestore: Firestore;

    constructor(
        private readonly client: FirebaseClient,
        readonly userId: string,
    ) {
        this.firestore = client.firestore;
    }

    /** Rejects only with `ApiError`. */
    sendRequest<Result>(
        request: () => Promise<Result>,
        timeoutMs: number = REQUEST_TIMEOUT_MS,
    ): Promise<Result> {
        return this.client.sendRequest(timeoutMs, async () => {
            await this.client.auth.authStateReady();
            // The functions SDK would send the request without a token if the refresh failed.
            await this.requireUser().getIdToken();
            const user = this.requireUser();
            try {
                return await request();
            } catch (error) {
                if (this.client.auth.currentUser === user) throw error;
                // A denial under other credentials is not a refusal of the request.
                throw new ApiError('unknown', `userId ${this.userId} signed out during a request`);
            }
        });
    }

    /**
     * Every write is a transaction, because the SDK queues a plain write while offline and replays
     * it at an arbitrary later time.
     */
    async runTransaction<Result>(
        updateDocuments: TransactionCallback<Result>,
        timeoutMs: number = REQUEST_TIMEOUT_MS,
    ): Promise<Result> {
        try {
            return await this.attemptTransaction(updateDocuments, timeoutMs);
        } catch (error) {
            if (!isRefusal(error)) throw error;
            // Rules run before preconditions, so a document that is created or deleted between
            // the reads and the commit causes a denial. A second attempt reads the new state.
            return this.attemptTransaction(updateDocuments, timeoutMs);
        }
    }

    async callFunction<Name extends CallableName>(
        name: Name,
        request: Omit<CallableRequest<Name>, 'schemaVersion'>,
    ): Promise<unknown> {
        const callable = httpsCallable(this.client.functions, name);
        // The SDK would encode an undefined field as null, which an optional field rejects.
        const json = JSON.stringify({ ...request, schemaVersion: SCHEMA_VERSION });
        const { data } = await this.sendRequest(() => callable(JSON.parse(json)));
        return data;
    }

    /** The outbox owns retries, so the SDK makes none. */
    private attemptTransaction<Result>(
        updateDocuments: TransactionCallback<Result>,
        timeoutMs: number,
    ): Promise<Result> {
        const updateAsUser: TransactionCallback<Result> = async (transaction) => {
            const result = await updateDocuments(transaction);
            // The user can change between the reads and the commit.
            this.requireUser();
            return result;
        };
        return this.sendRequest(
            () => runTransaction(this.firestore, updateAsUser, { maxAttempts: 1 }),
            timeoutMs,
        );
    }

    private requireUser(): User {
        const user = this.client.auth.currentUser;
        if (user?.uid !== this.userId) {
            throw new ApiError('unknown', `userId ${this.userId} is not signed in`);
        }
        return user;
    }
}
