import { waitFor } from '@testing-library/react-native';

import { createSharedWorkoutQuery } from '@/crud/community';
import { addPhotos, removePhoto } from '@/crud/media';
import { getWorkout, saveWorkout } from '@/crud/workout';

import { readServerDocument, writeServerDocument } from '../support/server';
import { createRecording } from '../support/workouts';
import { createSecondDevice, createSignedInDevice } from './support/device';
import { getValue } from './support/live-queries';

const HOUR_MS = 3_600_000;

let firstDevice;
let secondDevice;
let workoutId;

/** Resolves to the id of the photo. Neither device listens, so both choose slot 0. */
async function addPhoto({ account }) {
    await addPhotos(account, workoutId);
    return getValue(createSharedWorkoutQuery(account, workoutId)).photos[0].id;
}

/** Adds a photo, and suspends its upload `before` or `after` the first image with `pathPart`. */
async function startSuspendedUpload(device, pathPart, moment = 'before') {
    const { store } = device.account.media;
    const uploadImage = store.upload;
    let resumeUpload;
    async function suspendOnce(path) {
        if (resumeUpload || !path.includes(pathPart)) return;
        await new Promise((resolve) => (resumeUpload = resolve));
    }
    jest.spyOn(store, 'upload').mockImplementation(async (localUri, path) => {
        if (moment === 'before') await suspendOnce(path);
        await uploadImage(localUri, path);
        if (moment === 'after') await suspendOnce(path);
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
    // The age of a reservation is measured from a server timestamp.
    firstDevice.services.clock.setWallTime(Date.now());
    secondDevice.services.clock.setWallTime(Date.now());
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

test('removing a photo also removes the image that an earlier attempt left in another slot', async () => {
    const photoId = await addPhoto(firstDevice);
    await firstDevice.waitUntilSynced();
    await writeServerDocument(`workouts/${workoutId}/media/1`, { imageId: photoId });

    removePhoto(firstDevice.account, workoutId, photoId);
    await firstDevice.waitUntilSynced();

    expect(await readSlot(1)).toEqual([null, null, null]);
});

describe('2 hours after an upload was suspended', () => {
    async function addPhotoLater(device) {
        device.services.clock.advanceTime(2 * HOUR_MS);
        const photoId = await addPhoto(device);
        await device.waitUntilSynced();
        return photoId;
    }

    test('another photo takes its slot', async () => {
        await startSuspendedUpload(firstDevice, '/media/0-thumbnail/');

        const secondPhotoId = await addPhotoLater(secondDevice);

        expect(await readSlot(0)).toEqual(Array(3).fill(secondPhotoId));
    });

    test('it moves to the next slot if only its document was missing', async () => {
        const { photoId, resumeUpload } = await startSuspendedUpload(
            firstDevice,
            '/media/0-thumbnail/',
            'after',
        );
        const secondPhotoId = await addPhotoLater(secondDevice);

        resumeUpload();
        await firstDevice.waitUntilSynced();

        expect(await readSlot(0)).toEqual(Array(3).fill(secondPhotoId));
        expect(await readSlot(1)).toEqual(Array(3).fill(photoId));
    });

    test('it keeps the images of a photo that was completed in its slot meanwhile', async () => {
        const { resumeUpload } = await startSuspendedUpload(firstDevice, '/media/0/');
        const secondPhotoId = await addPhoto(secondDevice);
        await secondDevice.waitUntilSynced();
        firstDevice.services.clock.advanceTime(2 * HOUR_MS);

        resumeUpload();
        await firstDevice.waitUntilSynced();

        expect(await readSlot(0)).toEqual(Array(3).fill(secondPhotoId));
    });
});
