import { waitFor } from '@testing-library/react-native';

import { createPersonQuery, createSharedWorkoutQuery } from '@/crud/community';
import { addPhotos, chooseAvatar, loadMediaUrl, removeAvatar, removePhoto } from '@/crud/media';
import { getProfile } from '@/crud/profile';
import { saveWorkout, updateWorkout } from '@/crud/workout';

import { createFriend } from '../support/community';
import { readServerDocument } from '../support/server';
import { createRecording } from '../support/workouts';
import { createSecondDevice, createSignedInDevice } from './support/device';
import { getValue, openQuery, waitForValue } from './support/live-queries';

const JPEG_URI = /^data:image\/jpeg;base64,\/9j\//;

let device;
let workoutId;

const listPhotos = ({ account } = device) =>
    getValue(createSharedWorkoutQuery(account, workoutId)).photos;

function saveRun() {
    const recording = createRecording();
    saveWorkout(device.account, recording);
    workoutId = recording.id;
}

async function relaunchOffline() {
    await device.endProcess();
    device.setOnline(false);
    device.launchApp();
}

beforeEach(async () => {
    device = await createSignedInDevice();
});

describe('photos added offline', () => {
    beforeEach(async () => {
        await relaunchOffline();
        saveRun();
        await addPhotos(device.account, workoutId);
    });

    test('are shown from local files after a relaunch', async () => {
        await device.relaunchApp();

        expect(listPhotos()).toMatchObject([{ isUploading: true }]);
        expect(await loadMediaUrl(device.account, listPhotos()[0].path)).toMatch(JPEG_URI);
    });

    test('are limited to 6', async () => {
        device.services.imagePicker.selectionCount = 8;

        await addPhotos(device.account, workoutId);

        expect(listPhotos()).toHaveLength(6);
    });

    test('are uploaded after their workout on reconnection', async () => {
        const [{ path }] = listPhotos();

        device.setOnline(true);
        await device.waitUntilSynced();

        const { account } = await createSecondDevice(device);
        await waitForValue(openQuery(createSharedWorkoutQuery(account, workoutId)), {
            photos: [{ path }],
        });
        expect(await loadMediaUrl(account, path)).toBe(await loadMediaUrl(device.account, path));
    });
});

describe('an uploaded photo', () => {
    beforeEach(async () => {
        saveRun();
        await addPhotos(device.account, workoutId);
        await device.waitUntilSynced();
    });

    test('is shown after an offline launch', async () => {
        await relaunchOffline();

        expect(listPhotos()).toMatchObject([{ isUploading: false }]);
        expect(await loadMediaUrl(device.account, listPhotos()[0].path)).toMatch(JPEG_URI);
    });

    test('is removed from the server with its images', async () => {
        removePhoto(device.account, workoutId, listPhotos()[0].id);
        await device.waitUntilSynced();

        expect(await readServerDocument(`workouts/${workoutId}/photos/0`)).toBeNull();
        expect(await readServerDocument(`workouts/${workoutId}/media/0`)).toBeNull();
        expect(await readServerDocument(`workouts/${workoutId}/media/0-thumbnail`)).toBeNull();
    });

    test('is kept when a second device picks the same slot', async () => {
        const secondDevice = await createSecondDevice(device);

        await addPhotos(secondDevice.account, workoutId);
        await secondDevice.waitUntilSynced();

        expect(await readServerDocument(`workouts/${workoutId}/photos/0`)).toMatchObject({
            id: listPhotos(device)[0].id,
        });
        expect(await readServerDocument(`workouts/${workoutId}/photos/1`)).toMatchObject({
            id: listPhotos(secondDevice)[0].id,
        });
    });
});

test('stalled uploads do not delay an edit of their workout', async () => {
    const upload = jest
        .spyOn(device.account.media.store, 'upload')
        .mockReturnValue(new Promise(() => {}));
    device.services.imagePicker.selectionCount = 6;
    saveRun();
    await addPhotos(device.account, workoutId);
    await waitFor(() => expect(upload).toHaveBeenCalled());

    updateWorkout(device.account, workoutId, { title: 'Edited' });
    await device.waitForSyncState({ pendingWorkoutIds: [], pendingCount: 6 });

    expect(await readServerDocument(`workouts/${workoutId}`)).toMatchObject({ title: 'Edited' });
});

test('a failed upload is retried', async () => {
    jest.spyOn(device.account.media.store, 'upload').mockRejectedValueOnce(
        new Error('Connection reset'),
    );
    saveRun();

    await addPhotos(device.account, workoutId);
    await device.waitUntilSynced();

    expect(await readServerDocument(`workouts/${workoutId}/media/0`)).toMatchObject({
        imageId: listPhotos()[0].id,
    });
});

test('an upload has a timeout of 5 minutes', async () => {
    const sendRequest = jest.spyOn(device.account.api, 'sendRequest');

    await chooseAvatar(device.account);
    await device.waitUntilSynced();

    expect(sendRequest).toHaveBeenCalledWith(expect.any(Function), 300_000);
});

describe('an avatar', () => {
    beforeEach(async () => {
        await chooseAvatar(device.account);
    });

    test('can be loaded by another user', async () => {
        const avatarPath = getProfile(device.account).avatarUrl;
        const { session } = await createFriend('Test Friend');

        await waitForValue(openQuery(createPersonQuery(session, device.account.userId)), {
            person: { avatarPath },
        });

        expect(await loadMediaUrl(session, avatarPath)).toMatch(JPEG_URI);
    });

    test('is removed from the server with its image', async () => {
        const profilePath = `users/${device.account.userId}`;
        await device.waitUntilSynced();

        removeAvatar(device.account);
        await device.waitUntilSynced();

        expect(await readServerDocument(profilePath)).toMatchObject({ avatarUrl: null });
        expect(await readServerDocument(`${profilePath}/media/avatar`)).toBeNull();
    });
});
