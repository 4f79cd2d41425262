import { z } from 'zod';

import {
    ApiError,
    createPhoto,
    deletePhoto,
    downloadPhotos,
    patchProfile,
    PHOTO_SLOTS,
} from '@/api';
import { getPhotoPaths } from '@/domain/community';
import type { Photo } from '@/domain/schema';
import { SlotConflictError } from '@/services/media';
import { isWorkoutDeleted } from '@/storage/workouts';

import { getOwnPhotosSource } from '../community/workout-sources';
import { photoWriteSchema } from '../community/writes';
import { defineOperation, type OperationContext, type OutboxQueue } from '../operation';
import { PROFILE_QUEUE } from './profile';
import { getWorkoutQueue } from './workout';

function createMediaQueue(recordPath: string): OutboxQueue {
    return { key: `media/${recordPath}`, requiresNetwork: true, workoutId: null, isMedia: true };
}

/** `localPath` is the path under which the image was queued. */
async function uploadImage(
    { media }: OperationContext,
    localPath: string,
    remotePath: string,
): Promise<void> {
    const localUri = await media.uploads.findUri(localPath);
    if (localUri === null) throw new ApiError('refused', `path ${localPath} has no local file`);
    await media.store.upload(localUri, remotePath);
}

/** `photo` in each slot that `serverPhotos` leave free, starting with its own. */
function listPlacements(photo: Photo, serverPhotos: Photo[]): Photo[] {
    return [...new Set([photo.slot, ...PHOTO_SLOTS])]
        .filter((slot) => serverPhotos.every((serverPhoto) => serverPhoto.slot !== slot))
        .map((slot) => ({ ...photo, slot, ...getPhotoPaths({ ...photo, slot }) }));
}

/**
 * The full image reserves the slot against other devices. The document is written last, so that a
 * viewer can load each photo that is listed.
 */
async function uploadPhoto(context: OperationContext, localPhoto: Photo): Promise<Photo> {
    const serverPhotos = await downloadPhotos(context.api, localPhoto.workoutId);
    const uploadedPhoto = serverPhotos.find(({ id }) => id === localPhoto.id);
    if (uploadedPhoto) return uploadedPhoto;

    for (const photo of listPlacements(localPhoto, serverPhotos)) {
        try {
            await uploadImage(context, localPhoto.storagePath, photo.storagePath);
            await uploadImage(context, localPhoto.thumbnailPath, photo.thumbnailPath);
            await createPhoto(context.api, photo);
            return photo;
        } catch (error) {
            if (!(error instanceof SlotConflictError)) throw error;
        }
    }
    throw new ApiError('refused', `workoutId ${localPhoto.workoutId} has no free photo slot`);
}

/** An interrupted upload can have left images of the photo in any slot that no other photo has. */
async function removePhoto({ api, media }: OperationContext, localPhoto: Photo): Promise<Photo> {
    const serverPhotos = await downloadPhotos(api, localPhoto.workoutId);
    const otherPhotos = serverPhotos.filter(({ id }) => id !== localPhoto.id);
    for (const { storagePath, thumbnailPath } of listPlacements(localPhoto, otherPhotos)) {
        await media.store.remove(thumbnailPath);
        // Last, because it releases the slot.
        await media.store.remove(storagePath);
    }
    const photo = serverPhotos.find(({ id }) => id === localPhoto.id) ?? localPhoto;
    await deletePhoto(api, photo);
    return photo;
}

/** Each slot has a queue, so a photo is removed before its replacement is uploaded. */
export const photoWriteOperation = defineOperation({
    type: 'photoWrite',
    payloadSchema: photoWriteSchema,
    getQueue: ({ photo }) => createMediaQueue(`workouts/${photo.workoutId}/${photo.slot}`),
    listPrerequisiteQueues: ({ photo }) => [getWorkoutQueue(photo.workoutId)],
    async sendPayload(context, { type, photo }) {
        if (isWorkoutDeleted(context.storage, photo.workoutId)) return;
        const completeWrite = context.sources.beginWrite([getOwnPhotosSource(photo.workoutId)]);
        const sendPhoto = type === 'addPhoto' ? uploadPhoto : removePhoto;
        completeWrite({ type, photo: await sendPhoto(context, photo) });
    },
});

export const setAvatarOperation = defineOperation({
    type: 'setAvatar',
    payloadSchema: z.object({
        avatarUrl: z.string().nullable(),
        /** The earlier avatars that the MediaStore can still have. */
        obsoletePaths: z.array(z.string()),
    }),
    supersedesQueue: true,
    getQueue: () => createMediaQueue('avatar'),
    listPrerequisiteQueues: () => [PROFILE_QUEUE],
    async sendPayload(context, { avatarUrl, obsoletePaths }) {
        if (avatarUrl !== null) await uploadImage(context, avatarUrl, avatarUrl);
        await patchProfile(context.api, { avatarUrl });
        for (const path of obsoletePaths) await context.media.store.remove(path);
    },
});
