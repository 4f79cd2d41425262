import { createStore } from 'zustand/vanilla';

import { AuthClient, createFirestoreMediaStore, FirebaseClient } from '@/api';
import { HeartRateMonitor } from '@/recording';
import { openAccountSession } from '@/session/account-session';
import { openDeviceStorage } from '@/storage/typed-storage';

/** Only the account sessions of `createAppRuntime`, whose widgets take most of a sequence's time. */
export function createSessionRuntime({ services, firebase }) {
    const deviceStorage = openDeviceStorage(services.keyValue);
    const client = new FirebaseClient(firebase, services);
    const auth = new AuthClient(client);
    const store = createStore(() => ({ session: null }));
    const dependencies = {
        services,
        client,
        deviceStorage,
        heartRateMonitor: new HeartRateMonitor({ services, deviceStorage }),
        createMediaStore: createFirestoreMediaStore,
    };

    function replaceSession(user) {
        store.getState().session?.dispose();
        store.setState({ session: null });
        if (user) store.setState({ session: openAccountSession(user, dependencies) });
    }

    const unwatchUser = auth.watchUser(replaceSession);
    return {
        auth,
        store,
        signOut: () => auth.signOut(),
        dispose() {
            unwatchUser();
            replaceSession(null);
            return client.dispose();
        },
    };
}
