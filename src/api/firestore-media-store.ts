import { doc, getDocFromServer } from 'firebase/firestore';

import { parseMediaPath, parseWorkoutId } from '@/domain/community';
import { type Media, mediaSchema } from '@/domain/schema';
import type { FileService } from '@/services/files';
import { type MediaStore, SlotConflictError } from '@/services/media';
import type { MediaCache } from '@/storage/media-cache';

import type { AccountApi } from './account-api';
import { ApiError } from './api-error';
import { addSchemaVersion, addUpdatedAt, parseDocument } from './documents';
import { deleteMatchingDocument } from './write-document';

/** The largest image takes this long at about 25 kbit/s. A removal reads the image too. */
const MEDIA_TIMEOUT_MS = 300_000;

export interface MediaStoreDependencies {
    api: AccountApi;
    files: FileService;
    cache: MediaCache;
}

export type MediaStoreFactory = (dependencies: MediaStoreDependencies) => MediaStore;

async function downloadBase64(api: AccountApi, path: string): Promise<string> {
    const { documentPath, imageId } = parseMediaPath(path);
    const snapshot = await api.sendRequest(
        () => getDocFromServer(doc(api.firestore, documentPath)),
        MEDIA_TIMEOUT_MS,
    );
    const media = parseDocument(snapshot, mediaSchema);
    if (media?.imageId !== imageId) throw new ApiError('refused', `path ${path} has no image`);
    return media.data;
}

/** Resolves to false, and writes nothing, if `path` is a photo's and its slot has another image. */
function writeImage(api: AccountApi, path: string, base64: string): Promise<boolean> {
    const { documentPath, imageId } = parseMediaPath(path);
    const reference = doc(api.firestore, documentPath);
    const isPhoto = parseWorkoutId(path) !== null;
    const media: Media = { imageId, data: base64 };
    return api.runTransaction(async (transaction) => {
        if (isPhoto) {
            const snapshot = await transaction.get(reference);
            if (snapshot.exists()) return snapshot.get('imageId') === imageId;
        }
        transaction.set(reference, addSchemaVersion(addUpdatedAt(media)));
        return true;
    }, MEDIA_TIMEOUT_MS);
}

/** Keeps each image in a Firestore document, so the rules of its workout or profile apply to it. */
export function createFirestoreMediaStore({
    api,
    files,
    cache,
}: MediaStoreDependencies): MediaStore {
    return {
        async upload(localUri, path) {
            const base64 = await files.readBase64(localUri);
            const isStored = await writeImage(api, path, base64);
            if (!isStored) throw new SlotConflictError(path);
            // A full disk must not repeat a completed upload.
            await Promise.allSettled([cache.storeImage(path, base64)]);
        },
        getUrl: (path) => cache.loadImage(path, () => downloadBase64(api, path)),
        async remove(path) {
            const { documentPath, imageId } = parseMediaPath(path);
            const reference = doc(api.firestore, documentPath);
            await deleteMatchingDocument(api, reference, 'imageId', imageId, MEDIA_TIMEOUT_MS);
            await cache.evictImages((cachedPath) => cachedPath === path);
        },
    };
}
