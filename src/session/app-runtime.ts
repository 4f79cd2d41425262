import { createStore, type StoreApi } from 'zustand/vanilla';

import {
    type AuthApi,
    AuthClient,
    type AuthUser,
    createFirestoreMediaStore,
    FirebaseClient,
    type FirebaseSettings,
    type MediaStoreFactory,
} from '@/api';
import { HeartRateMonitor, type RecorderState } from '@/recording';
import type { Services } from '@/services';
import { removeImageCopies } from '@/services/image-picker/image-copies';
import type { Unsubscribe } from '@/services/listeners';
import { activeAccountFormat } from '@/storage/formats';
import { openDeviceStorage, type TypedStorage } from '@/storage/typed-storage';

import {
    deleteAccount,
    type DeletionOutcome,
    getSignInMethod,
    type SignInMethod,
} from './account-deletion';
import { type AccountSession, openAccountSession } from './account-session';
import { releaseTokens, startDeletionMonitor } from './deletion-monitor';
import { startLiveActivity } from './live-activity';
import { startReminders } from './reminders';
import { createSignInApi, SignInStorageError } from './sign-in';
import { startWatchContext } from './watch-context';
import { startWidgets } from './widgets';

export interface AppDependencies {
    services: Services;
    firebase: FirebaseSettings;
    /** Called for each session. Defaults to the Firestore adapter. */
    createMediaStore?: MediaStoreFactory;
}

export interface AppState {
    session: AccountSession | null;
    /** True until the network service reports otherwise. */
    isOnline: boolean;
}

export interface AppRuntime {
    services: Services;
    deviceStorage: TypedStorage;
    /** A sign-in also rejects with `SignInStorageError`. */
    auth: AuthApi;
    heartRateMonitor: HeartRateMonitor;
    store: StoreApi<AppState>;
    /** Closes the session at once. Unsynced data stays stored until the account's next sign-in. */
    signOut(): Promise<void>;
    /** How `deleteAccount` reauthenticates. `null` while signed out. */
    getSignInMethod(): SignInMethod | null;
    /**
     * Reauthenticates, deletes the account on the server, signs out and removes the account's local
     * data. Rejects with `ApiError`, and removes nothing, unless the server confirms the deletion.
     */
    deleteAccount(password?: string): Promise<DeletionOutcome>;
    dispose(): Promise<void>;
}

/**
 * Opens the stored account synchronously, because Firebase Auth can wait for the network before
 * it reports the user. From its first report onward, the session follows Firebase Auth.
 */
export function createAppRuntime({
    services,
    firebase,
    createMediaStore = createFirestoreMediaStore,
}: AppDependencies): AppRuntime {
    const deviceStorage = openDeviceStorage(services.keyValue);
    const client = new FirebaseClient(firebase, services);
    const auth = new AuthClient(client);
    const heartRateMonitor = new HeartRateMonitor({ services, deviceStorage });
    const store = createStore<AppState>(() => ({ session: null, isOnline: true }));
    const deletionDependencies = { services, deviceStorage, auth, store, signOut };
    let hasAuthReported = false;
    let sessionError: SignInStorageError | null = null;
    let cancelDeferredClose: Unsubscribe | undefined;

    function openSession(user: AuthUser): void {
        const session = openAccountSession(user, {
            services,
            client,
            deviceStorage,
            heartRateMonitor,
            createMediaStore,
        });
        store.setState({ session });
    }

    function completeSignIn(user: AuthUser): void {
        try {
            deviceStorage.writeValue(activeAccountFormat, user);
        } catch (error) {
            sessionError = new SignInStorageError(error);
            // Otherwise Firebase Auth would not report this user at the next attempt.
            void auth.signOut();
            return;
        }
        sessionError = null;
        openSession(user);
    }

    function closeSession(): void {
        const { session } = store.getState();
        if (!session) return;
        cancelDeferredClose?.();
        deviceStorage.removeValue(activeAccountFormat);
        session.dispose();
        store.setState({ session: null });
    }

    async function signOut(): Promise<void> {
        const { session } = store.getState();
        closeSession();
        if (session) releaseTokens(deletionDependencies, session.userId);
        await auth.signOut();
    }

    /** Revoked credentials must not stop GPS during a workout. Requests fail in the meantime. */
    function closeSessionAfterRecording({ recorder }: AccountSession): void {
        function closeIfIdle({ recording }: RecorderState): void {
            if (!recording || recording.status === 'interrupted') closeSession();
        }

        cancelDeferredClose = recorder.store.subscribe(closeIfIdle);
        closeIfIdle(recorder.store.getState());
    }

    function reconcileSession(user: AuthUser | null): void {
        cancelDeferredClose?.();
        const { session } = store.getState();
        const isInterruptedSignOut = !hasAuthReported && user !== null && session === null;
        hasAuthReported = true;
        if (isInterruptedSignOut) {
            void auth.signOut();
            return;
        }
        if (user?.userId === session?.userId) return;
        if (!user && session) return closeSessionAfterRecording(session);

        closeSession();
        if (user) completeSignIn(user);
    }

    // At launch, no picked image is still being encoded.
    removeImageCopies(services.files).catch((error: unknown) =>
        console.warn('removeImageCopies failed', error),
    );

    const activeAccount = deviceStorage.tryReadValue(activeAccountFormat);
    if (activeAccount) openSession(activeAccount);

    const unwatchUser = auth.watchUser(reconcileSession);
    const unwatchConnectivity = services.network.watchConnectivity((isOnline) =>
        store.setState({ isOnline }),
    );
    const stopReminders = startReminders({ services, deviceStorage, store });
    const stopDeletionMonitor = startDeletionMonitor(deletionDependencies);
    const stopWatchContext =
        services.watch && startWatchContext({ services, deviceStorage, store }, services.watch);
    const stopWidgets = startWidgets({ widgets: services.widgets, services, deviceStorage, store });
    const stopLiveActivity = startLiveActivity({
        liveActivity: services.liveActivity,
        services,
        store,
    });

    return {
        services,
        deviceStorage,
        auth: createSignInApi(auth, deviceStorage, () => sessionError),
        heartRateMonitor,
        store,
        signOut,
        getSignInMethod() {
            const { session } = store.getState();
            return session && getSignInMethod(session);
        },
        deleteAccount: (password) => deleteAccount(deletionDependencies, password),
        async dispose() {
            stopReminders();
            stopDeletionMonitor();
            stopWatchContext?.();
            stopWidgets();
            stopLiveActivity();
            unwatchUser();
            unwatchConnectivity();
            store.getState().session?.dispose();
            heartRateMonitor.dispose();
            await client.dispose();
        },
    };
}
