import { waitFor } from '@testing-library/react-native';

import { createSharedWorkoutQuery } from '@/crud/community';
import { addPhotos, removePhoto } from '@/crud/media';
import { getWorkout, saveWorkout } from '@/crud/workout';

import { readServerDocument } from '../support/server';
import { createRecording } from '../support/workouts';
import { createSecondDevice, createSignedInDevice } from './support/device';
import { getValue } from './support/live-queries';

let firstDevice;
let secondDevice;
let workoutId;

/** Resolves to the id of the photo. Neither device listens, so both choose slot 0. */
async function addPhoto({ account }) {
    await addPhotos(account, workoutId);
    return getValue(createSharedWorkoutQuery(account, workoutId)).photos[0].id;
}

/** Adds a photo, and suspends its upload before the first image whose path contains `pathPart`. */
async function startSuspendedUpload(device, pathPart) {
    const { store } = device.account.media;
    const uploadImage = store.upload;
    let resumeUpload;
    jest.spyOn(store, 'upload').mockImplementation(async (localUri, path) => {
        if (!resumeUpload && path.includes(pathPart)) {
            await new Promise((resolve) => (resumeUpload = resolve));
        }
        return uploadImage(localUri, path);
    });
    const photoId = await addPhoto(device);
    await waitFor(() => expect(resumeUpload).toBeDefined());
    return { photoId, resumeUpload };
}

/** The photo ids in the photo, image and thumbnail documents of `slot`. */
async function readSlot(slot) {
    const documents = await Promise.all(
        [`photos/${slot}`, `media/${slot}`, `media/${slot}-thumbnail`].map((path) =>
            readServerDocument(`workouts/${workoutId}/${path}`),
        ),
    );
    return documents.map((document) => document?.imageId ?? document?.id ?? null);
}

beforeEach(async () => {
    firstDevice = await createSignedInDevice();
    const recording = createRecording();
    workoutId = recording.id;
    saveWorkout(firstDevice.account, recording);
    await firstDevice.waitUntilSynced();
    secondDevice = await createSecondDevice(firstDevice);
    await waitFor(() => expect(getWorkout(secondDevice.account, workoutId)).not.toBeNull());
});

test.each([
    ['image', '/media/0/', 1, 0],
    ['thumbnail', '/media/0-thumbnail/', 0, 1],
])(
    'keeps both photos if another device uploads to the same slot before the %s',
    async (_, pathPart, expectedFirstSlot, expectedSecondSlot) => {
        const { photoId, resumeUpload } = await startSuspendedUpload(firstDevice, pathPart);
        const secondPhotoId = await addPhoto(secondDevice);
        await secondDevice.waitUntilSynced();

        resumeUpload();
        await firstDevice.waitUntilSynced();

        expect(await readSlot(expectedFirstSlot)).toEqual(Array(3).fill(photoId));
        expect(await readSlot(expectedSecondSlot)).toEqual(Array(3).fill(secondPhotoId));
    },
);

test('removing a photo releases the slot to which its interrupted upload had moved', async () => {
    await addPhoto(firstDevice);
    await firstDevice.waitUntilSynced();
    const { photoId } = await startSuspendedUpload(secondDevice, '/media/1-thumbnail/');

    removePhoto(secondDevice.account, workoutId, photoId);
    await secondDevice.relaunchApp();
    await secondDevice.waitUntilSynced();

    expect(await readSlot(1)).toEqual([null, null, null]);
});
