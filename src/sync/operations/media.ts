import { z } from 'zod';

import { ApiError, deletePhoto, downloadPhotos, patchProfile, PHOTO_SLOTS, setPhoto } from '@/api';
import { getPhotoPaths } from '@/domain/community';
import type { Photo } from '@/domain/schema';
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

/** Moves `photo` to a free slot if another device has taken its own. */
function assignSlot(photo: Photo, serverPhotos: Photo[]): Photo {
    const usedSlots = serverPhotos.map(({ slot }) => slot);
    const slot = [photo.slot, ...PHOTO_SLOTS].find((candidate) => !usedSlots.includes(candidate));
    if (slot === undefined) {
        throw new ApiError('refused', `workoutId ${photo.workoutId} has no free photo slot`);
    }
    return { ...photo, slot, ...getPhotoPaths({ ...photo, slot }) };
}

/** The images come first, so that a viewer can load each photo that is listed. */
async function uploadPhoto(context: OperationContext, localPhoto: Photo): Promise<Photo> {
    const serverPhotos = await downloadPhotos(context.api, localPhoto.workoutId);
    const uploadedPhoto = serverPhotos.find(({ id }) => id === localPhoto.id);
    if (uploadedPhoto) return uploadedPhoto;

    const photo = assignSlot(localPhoto, serverPhotos);
    await uploadImage(context, localPhoto.storagePath, photo.storagePath);
    await uploadImage(context, localPhoto.thumbnailPath, photo.thumbnailPath);
    await setPhoto(context.api, photo);
    return photo;
}

/** A photo without a document can still have images, from an interrupted upload. */
async function removePhoto({ api, media }: OperationContext, localPhoto: Photo): Promise<Photo> {
    const serverPhotos = await downloadPhotos(api, localPhoto.workoutId);
    const photo = serverPhotos.find(({ id }) => id === localPhoto.id) ?? localPhoto;
    await media.store.remove(photo.storagePath);
    await media.store.remove(photo.thumbnailPath);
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
