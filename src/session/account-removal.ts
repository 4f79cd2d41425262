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

    await removeAccountMedia(services.files, userId);
    await removeAllFiles(services.files.openDirectory('cache', SHARED_FILE_DIRECTORY_NAME));
    await removeImageCopies(services.files);
    services.video.removeTemporaryVideos();
    if (services.watch) await removeAccountWatchFiles(services.watch, userId);
    removeTokens(deviceStorage, userId);
    storeDeletedAccount(deviceStorage, { userId, isCleared: true });
}
