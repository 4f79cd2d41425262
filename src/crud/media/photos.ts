import { nanoid } from 'nanoid';

import { PHOTO_SLOTS } from '@/api';
import { getPhotoPaths } from '@/domain/community';
import { MAX_PHOTO_COUNT, type Photo } from '@/domain/schema';
import { workoutFormat } from '@/storage/formats';
import { photoWriteOperation } from '@/sync';
import { getOwnPhotosSource } from '@/sync/community';

import type { AccountContext } from '../account-context';
import { SourceReader } from '../community/source-reader';
import { encodeImage, PHOTO_LIMITS, THUMBNAIL_LIMITS } from './encode-image';

/** Includes the photos that are still queued. */
function listPhotos(account: AccountContext, workoutId: string): Photo[] {
    return new SourceReader(account).peekValue(getOwnPhotosSource(workoutId)) ?? [];
}

async function addPhoto(account: AccountContext, workoutId: string, uri: string): Promise<void> {
    const { services, media, outbox } = account;
    const { base64, width, height } = await encodeImage(services.imagePicker, uri, PHOTO_LIMITS);
    const thumbnail = await encodeImage(services.imagePicker, uri, THUMBNAIL_LIMITS);

    const photos = listPhotos(account, workoutId);
    const slot = PHOTO_SLOTS.find((candidate) => photos.every((photo) => photo.slot !== candidate));
    if (slot === undefined) return;

    const identity = { id: nanoid(), workoutId, slot };
    const paths = getPhotoPaths(identity);
    await media.uploads.writeImage(paths.storagePath, base64);
    await media.uploads.writeImage(paths.thumbnailPath, thumbnail.base64);
    if (!outbox.isOpen) return;

    // Photos are shown in order of createdAt, and the clock can have been set back.
    const createdAt = Math.max(
        services.clock.getWallTimeMs(),
        ...photos.map((photo) => photo.createdAt + 1),
    );
    outbox.enqueueEntry(photoWriteOperation, {
        type: 'addPhoto',
        photo: { ...identity, ...paths, width, height, createdAt },
    });
}

/**
 * Opens the system picker for the workout's free slots, and resolves when the selected images are
 * stored and queued. If an image cannot be encoded or stored, it adds the others and then rejects.
 */
export async function addPhotos(account: AccountContext, workoutId: string): Promise<void> {
    const maxCount = MAX_PHOTO_COUNT - listPhotos(account, workoutId).length;
    if (maxCount <= 0 || !account.storage.hasValue(workoutFormat, workoutId)) return;

    const errors: unknown[] = [];
    for (const uri of await account.services.imagePicker.pickImages({ maxCount })) {
        await addPhoto(account, workoutId, uri).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
}

/** Also cancels the photo's queued upload. Does nothing for an unknown `photoId`. */
export function removePhoto(account: AccountContext, workoutId: string, photoId: string): void {
    const photo = listPhotos(account, workoutId).find(({ id }) => id === photoId);
    if (!photo) return;
    account.outbox.enqueueEntry(
        photoWriteOperation,
        { type: 'removePhoto', photo },
        (write) => write.photo.id === photoId,
    );
}
