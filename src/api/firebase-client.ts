import { deleteApp, type FirebaseApp, getApps, initializeApp } from 'firebase/app';
import {
    type Auth,
    connectAuthEmulator,
    getReactNativePersistence,
    initializeAuth,
    type Persistence,
} from 'firebase/auth';
import {
    connectFirestoreEmulator,
    disableNetwork,
    enableNetwork,
    type Firestore,
    getFirestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions, getFunctions } from 'firebase/functions';

import type { Services } from '@/services';
import type { KeyValueService } from '@/services/key-value';
import type { Unsubscribe } from '@/services/listeners';

import { ApiError, toApiError } from './api-error';

export interface FirebaseSettings {
    options: { apiKey: string; projectId: string; appId: string };
    emulators?: { host: string; authPort: number; firestorePort: number; functionsPort: number };
    /** Defaults to a persistence over `services.keyValue`. */
    authPersistence?: Persistence;
}

/** The SDK keeps a global registry of apps by name, and each client needs its own app. */
function findUnusedAppName(): string {
    const usedNames = getApps().map((app) => app.name);
    let index = 0;
    while (usedNames.includes(`client-${index}`)) index++;
    return `client-${index}`;
}

/** The SDK's keys contain `appName`, which is removed so that a later client finds the session. */
function createAuthPersistence(keyValue: KeyValueService, appName: string): Persistence {
    const store = keyValue.openStore('auth');
    const getStoreKey = (key: string): string => key.replace(`:${appName}`, '');
    return getReactNativePersistence({
        getItem: async (key) => store.getString(getStoreKey(key)) ?? null,
        setItem: async (key, value) => store.set(getStoreKey(key), value),
        removeItem: async (key) => store.remove(getStoreKey(key)),
    });
}

/** The SDK instances of one runtime. */
export class FirebaseClient {
    readonly auth: Auth;
    readonly firestore: Firestore;
    readonly functions: Functions;
    private readonly app: FirebaseApp;
    private readonly unwatchConnectivity: Unsubscribe;
    private isOnline = true;

    constructor(
        readonly settings: FirebaseSettings,
        services: Pick<Services, 'keyValue' | 'network'>,
    ) {
        this.app = initializeApp(settings.options, findUnusedAppName());
        this.auth = initializeAuth(this.app, {
            persistence:
                settings.authPersistence ?? createAuthPersistence(services.keyValue, this.app.name),
        });
        this.firestore = getFirestore(this.app);
        this.functions = getFunctions(this.app);

        if (settings.emulators) {
            const { host, authPort, firestorePort, functionsPort } = settings.emulators;
            connectAuthEmulator(this.auth, `http://${host}:${authPort}`, { disableWarnings: true });
            connectFirestoreEmulator(this.firestore, host, firestorePort);
            connectFunctionsEmulator(this.functions, host, functionsPort);
        }

        this.unwatchConnectivity = services.network.watchConnectivity((isOnline) =>
            this.setOnline(isOnline),
        );
    }

    /** Rejects only with `ApiError`. A timeout does not cancel the request. */
    async sendRequest<Result>(timeoutMs: number, request: () => Promise<Result>): Promise<Result> {
        if (!this.isOnline) throw new ApiError('offline', 'The device has no network connection');

        let timer: ReturnType<typeof setTimeout> | undefined;
        const timeout = new Promise<never>((_, reject) => {
            timer = setTimeout(
                () => reject(new ApiError('timeout', `No response within ${timeoutMs} ms`)),
                timeoutMs,
            );
        });
        try {
            return await Promise.race([request(), timeout]);
        } catch (error) {
            throw toApiError(error);
        } finally {
            clearTimeout(timer);
        }
    }

    dispose(): Promise<void> {
        this.unwatchConnectivity();
        return deleteApp(this.app);
    }

    /** On React Native, Firestore cannot detect a reconnection and would wait for its backoff. */
    private setOnline(isOnline: boolean): void {
        if (isOnline === this.isOnline) return;
        this.isOnline = isOnline;
        void (isOnline ? enableNetwork(this.firestore) : disableNetwork(this.firestore));
    }
}
