import type { MediaStoreFactory } from '@/api';
import type { Services } from '@/services';
import { SourceCache } from '@/storage/source-cache';

import { openAccountMedia, removeUnusedMedia } from './account-media';
import { SourceRegistry } from './community/source-registry';
import { LISTENERS } from './listeners';
import type { OperationContext } from './operation';
import { OPERATIONS } from './operations';
import { Outbox } from './outbox';
import { RestartingListener } from './restarting-listener';
import { syncStoreTransactions } from './store-transactions';
import type { SyncContext } from './sync-context';
import { createSyncStore } from './sync-store';

export interface AccountSync {
    context: SyncContext;
    restartListeners(): void;
    dispose(): void;
}

/** Runs the outbox and the listeners of one account according to connectivity. */
export function startAccountSync(
    { api, storage }: Pick<OperationContext, 'api' | 'storage'>,
    services: Pick<Services, 'billing' | 'clock' | 'files' | 'network' | 'system'>,
    createMediaStore: MediaStoreFactory,
): AccountSync {
    const { network, system } = services;
    const syncStore = createSyncStore(storage);
    const sources = new SourceRegistry(api, new SourceCache(storage), services.clock);
    const media = openAccountMedia(api, services, createMediaStore);
    const operationContext: OperationContext = { api, storage, services, sources, media };
    const outbox = new Outbox({
        context: operationContext,
        operations: OPERATIONS,
        onStateChange: (state) => syncStore.setState(state),
        // New snapshots replace the dismissed edits with the server's values.
        onDismiss: restartListeners,
    });
    const context: SyncContext = { ...operationContext, outbox, syncStore };
    const listeners = LISTENERS.map(
        (subscribe) => new RestartingListener((events) => subscribe(context, events)),
    );
    let isOnline = false;

    function stopListeners(): void {
        listeners.forEach((listener) => listener.stopListening());
    }

    function updateListeners(): void {
        if (isOnline) listeners.forEach((listener) => listener.startListening());
        else stopListeners();
    }

    function restartListeners(): void {
        stopListeners();
        updateListeners();
    }

    const unwatchConnectivity = network.watchConnectivity((isNowOnline) => {
        isOnline = isNowOnline;
        sources.setOnline(isOnline);
        outbox.setOnline(isOnline);
        updateListeners();
    });
    const unwatchForeground = system.watchForeground(() => {
        outbox.resetBackoff();
        updateListeners();
    });
    const unwatchTransactions = syncStoreTransactions(context);
    void removeUnusedMedia(context);

    return {
        context,
        restartListeners,
        dispose() {
            unwatchConnectivity();
            unwatchForeground();
            unwatchTransactions();
            outbox.dispose();
            sources.dispose();
            isOnline = false;
            stopListeners();
        },
    };
}
