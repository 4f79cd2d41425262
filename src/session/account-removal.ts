import type { StoreApi } from 'zustand/vanilla';

import type { AuthClient } from '@/api';
import { removeAccountWatchFiles } from '@/crud/watch';
import type { Services } from '@/services';
import { removeAllFiles } from '@/services/files';
import { removeImageCopies } from '@/services/image-picker/image-copies';
import { SHARED_FILE_DIRECTORY_NAME } from '@/services/sharing';
import { removeTokens, storeDeletedAccount } from '@/storage/device-accounts';
import { openAccountStorage, type TypedStorage } from '@/storage/typed-storage';
import { removeAccountMedia } from '@/sync';

import type { AppState } from './app-runtime';

export interface DeletionDependencies {
    services: Services;
    deviceStorage: TypedStorage;
    auth: AuthClient;
    store: StoreApi<AppState>;
    signOut(): Promise<void>;
}

/** Signs out of an account that the server has deleted, and removes its local data. Idempotent. */
export async function removeLocalAccount(
    { services, deviceStorage, store, signOut }: DeletionDependencies,
    userId: string,
): Promise<void> {
    // First, so that the next launch completes an interrupted removal.
    storeDeletedAccount(deviceStorage, { userId, isCleared: false });

    const { session } = store.getState();
    if (session?.userId === userId) {
        await signOut();
        // Through the session's instances, so that its requests in flight can store nothing.
        session.storage.destroyStore();
        await session.media.cache.evictImages(() => true);
    } else {
        openAccountStorage(services.keyValue, userId).destroyStore();
    }

    await removeAccountMedia(services.files, userId);
    await removeAllFiles(services.files.openDirectory('cache', SHARED_FILE_DIRECTORY_NAME));
    await removeImageCopies(services.files);
    services.video.removeTemporaryVideos();
    if (services.watch) await removeAccountWatchFiles(services.watch, userId);
    removeTokens(deviceStorage, userId);
    storeDeletedAccount(deviceStorage, { userId, isCleared: true });
}
