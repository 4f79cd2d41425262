import { doc, getDocFromServer, type Transaction } from 'firebase/firestore';

import { parseMediaPath, parsePhotoSlot } from '@/domain/community';
import { type Media, mediaSchema } from '@/domain/schema';
import type { ClockService } from '@/services/clock';
import type { FileService } from '@/services/files';
import { type MediaStore, SlotConflictError } from '@/services/media';
import type { MediaCache } from '@/storage/media-cache';

import type { AccountApi } from './account-api';
import { ApiError } from './api-error';
import { addSchemaVersion, addUpdatedAt, parseDocument } from './documents';
import { getPhotoRef } from './photos';
import { deleteMatchingDocument } from './write-document';

/** The largest image takes this long at about 25 kbit/s. A removal reads the image too. */
const MEDIA_TIMEOUT_MS = 300_000;
/** Exceeds the timeouts of a photo's upload, so an older image without a photo is abandoned. */
const RESERVATION_TIMEOUT_MS = 3_600_000;

export interface MediaStoreDependencies {
    api: AccountApi;
    clock: ClockService;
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

/** Whether `path` is a photo's, and another image has its slot and is listed or still reserves it. */
async function hasSlotConflict(
    { api, clock }: MediaStoreDependencies,
    transaction: Transaction,
    path: string,
): Promise<boolean> {
    const photoSlot = parsePhotoSlot(path);
    if (photoSlot === null) return false;

    const { documentPath, imageId } = parseMediaPath(path);
    const image = await transaction.get(doc(api.firestore, documentPath));
    if (!image.exists() || image.get('imageId') === imageId) return false;

    const ageMs = clock.getWallTimeMs() - image.get('updatedAt').toMillis();
    if (ageMs < RESERVATION_TIMEOUT_MS) return true;

    const photo = await transaction.get(getPhotoRef(api, photoSlot));
    return photo.exists();
}

/** A repeated write renews the reservation of a photo's slot. */
async function writeImage(
    dependencies: MediaStoreDependencies,
    path: string,
    base64: string,
): Promise<void> {
    const { api } = dependencies;
    const { documentPath, imageId } = parseMediaPath(path);
    const media: Media = { imageId, data: base64 };
    const isStored = await api.runTransaction(async (transaction) => {
        if (await hasSlotConflict(dependencies, transaction, path)) return false;

        transaction.set(doc(api.firestore, documentPath), addSchemaVersion(addUpdatedAt(media)));
        return true;
    }, MEDIA_TIMEOUT_MS);
    if (!isStored) throw new SlotConflictError(path);
}

/** Keeps each image in a Firestore document, so the rules of its workout or profile apply to it. */
export function createFirestoreMediaStore(dependencies: MediaStoreDependencies): MediaStore {
    const { api, files, cache } = dependencies;
    return {
        async upload(localUri, path) {
            const base64 = await files.readBase64(localUri);
            await writeImage(dependencies, path, base64);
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
