import type { AccountApi, MediaStoreFactory } from '@/api';
import { parseWorkoutId } from '@/domain/community';
import type { Services } from '@/services';
import { type FileDirectory, type FileService, removeAllFiles } from '@/services/files';
import { workoutFormat } from '@/storage/formats';
import { MediaCache } from '@/storage/media-cache';
import { MediaDirectory } from '@/storage/media-directory';

import { listCachedWorkoutIds } from './community/feed-cache';
import type { AccountMedia } from './operation';
import { photoWriteOperation, setAvatarOperation } from './operations/media';
import type { SyncContext } from './sync-context';

function openUploadDirectory(files: FileService, userId: string): FileDirectory {
    return files.openDirectory('document', `uploads-${userId}`);
}

function openCacheDirectory(files: FileService, userId: string): FileDirectory {
    return files.openDirectory('cache', `media-${userId}`);
}

export async function removeAccountMedia(files: FileService, userId: string): Promise<void> {
    await removeAllFiles(openUploadDirectory(files, userId));
    await removeAllFiles(openCacheDirectory(files, userId));
}

export function openAccountMedia(
    api: AccountApi,
    { clock, files }: Pick<Services, 'clock' | 'files'>,
    createMediaStore: MediaStoreFactory,
): AccountMedia {
    const uploads = new MediaDirectory(openUploadDirectory(files, api.userId));
    const cache = new MediaCache(new MediaDirectory(openCacheDirectory(files, api.userId)));
    return { uploads, cache, store: createMediaStore({ api, clock, files, cache }) };
}

/**
 * Removes uploaded files, and the images of other users' workouts whose visibility no listener
 * watches. It runs when a session opens, because no view holds their URIs then.
 */
export async function removeUnusedMedia({
    storage,
    outbox,
    sources,
    media,
}: SyncContext): Promise<void> {
    function isQueued(path: string): boolean {
        const photos = outbox.listPayloads(photoWriteOperation).map(({ photo }) => photo);
        return (
            photos.some((photo) => path === photo.storagePath || path === photo.thumbnailPath) ||
            outbox.listPayloads(setAvatarOperation).some(({ avatarUrl }) => path === avatarUrl)
        );
    }

    const cachedWorkoutIds = listCachedWorkoutIds(sources.cache);
    function isUnwatched(path: string): boolean {
        const workoutId = parseWorkoutId(path);
        if (workoutId === null || cachedWorkoutIds.includes(workoutId)) return false;
        return !storage.hasValue(workoutFormat, workoutId);
    }

    try {
        await Promise.all([
            media.uploads.removeImages((path) => !isQueued(path)),
            media.cache.evictImages(isUnwatched),
        ]);
    } catch (error) {
        console.warn('Removing unused media files failed', error);
    }
}
