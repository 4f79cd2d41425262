import { waitFor } from '@testing-library/react-native';

import {
    deleteWorkout,
    getWorkout,
    listWorkoutSummaries,
    loadTrack,
    saveWorkout,
    updateWorkout,
} from '@/crud/workout';

import { createSecondDevice, createSignedInDevice } from './support/device';
import {
    blockCommits,
    dropNextCommitResponse,
    interceptNextRequest,
} from './support/network-faults';
import { listServerWorkoutIds, readServerDocument } from '../support/server';
import { createRecording } from '../support/workouts';

let firstDevice;
let secondDevice;
let recording;

const waitForWorkout = (device, expectedFields = {}) =>
    waitFor(() => expect(getWorkout(device.account, recording.id)).toMatchObject(expectedFields));

async function expectDeletedEverywhere() {
    await firstDevice.waitUntilSynced();
    await secondDevice.waitUntilSynced();
    await waitFor(() => expect(listWorkoutSummaries(firstDevice.account)).toEqual([]));
    await waitFor(() => expect(listWorkoutSummaries(secondDevice.account)).toEqual([]));
    expect(await listServerWorkoutIds(firstDevice.account.userId)).toEqual([]);
}

beforeEach(async () => {
    firstDevice = await createSignedInDevice();
    secondDevice = await createSecondDevice(firstDevice);
    recording = createRecording();
});

describe('a synced workout', () => {
    beforeEach(async () => {
        saveWorkout(firstDevice.account, recording);
        await waitForWorkout(secondDevice);
    });

    test('is equal on both devices', () => {
        expect(getWorkout(secondDevice.account, recording.id)).toEqual(
            getWorkout(firstDevice.account, recording.id),
        );
    });

    test('has its track offline after one download', async () => {
        await loadTrack(secondDevice.account, recording.id);

        secondDevice.setOnline(false);

        expect(await loadTrack(secondDevice.account, recording.id)).toEqual(recording.track);
    });

    test('has its downloaded track on a full disk', async () => {
        const warn = jest.spyOn(console, 'warn').mockImplementation();
        secondDevice.services.keyValue.isDiskFull = true;

        const track = await loadTrack(secondDevice.account, recording.id).finally(() => {
            secondDevice.services.keyValue.isDiskFull = false;
            warn.mockRestore();
        });

        expect(track).toEqual(recording.track);
    });

    test('has no track offline before a download', async () => {
        secondDevice.setOnline(false);

        await expect(loadTrack(secondDevice.account, recording.id)).rejects.toMatchObject({
            code: 'offline',
        });
    });

    test('receives edits in their order', async () => {
        updateWorkout(secondDevice.account, recording.id, { title: 'First', notes: 'Windy' });
        updateWorkout(secondDevice.account, recording.id, { title: 'Second' });
        await secondDevice.waitUntilSynced();

        await waitForWorkout(firstDevice, { title: 'Second', notes: 'Windy' });
    });

    test('is shared by an edit while the outbox is empty', async () => {
        await firstDevice.waitUntilSynced();

        updateWorkout(firstDevice.account, recording.id, { visibility: 'followers' });

        await waitForWorkout(secondDevice, { visibility: 'followers' });
    });

    test('keeps a pending edit when a snapshot arrives', async () => {
        secondDevice.setOnline(false);
        updateWorkout(secondDevice.account, recording.id, { title: 'Pending' });
        updateWorkout(firstDevice.account, recording.id, { notes: 'Windy' });
        await firstDevice.waitUntilSynced();
        blockCommits();

        secondDevice.setOnline(true);

        await waitForWorkout(secondDevice, { title: 'Pending', notes: 'Windy' });
    });

    test('is not shared again by an edit on a stale device', async () => {
        updateWorkout(firstDevice.account, recording.id, { visibility: 'followers' });
        await waitForWorkout(secondDevice, { visibility: 'followers' });
        secondDevice.setOnline(false);
        updateWorkout(firstDevice.account, recording.id, { visibility: 'private' });
        await firstDevice.waitUntilSynced();

        updateWorkout(secondDevice.account, recording.id, {
            title: 'Hills',
            visibility: 'followers',
        });
        secondDevice.setOnline(true);

        await waitForWorkout(firstDevice, { title: 'Hills', visibility: 'private' });
        await waitForWorkout(secondDevice, { title: 'Hills', visibility: 'private' });
    });

    test('is deleted on the other device with its track', async () => {
        deleteWorkout(secondDevice.account, recording.id);

        await expectDeletedEverywhere();
        expect(firstDevice.accountStore.getString(`track/${recording.id}`)).toBeUndefined();
    });

    test('is deleted on a device that was not running', async () => {
        await secondDevice.endProcess();
        deleteWorkout(firstDevice.account, recording.id);
        await firstDevice.waitUntilSynced();

        secondDevice.launchApp();

        await expectDeletedEverywhere();
    });

    test('is not restored by an edit on a stale device', async () => {
        secondDevice.setOnline(false);
        deleteWorkout(firstDevice.account, recording.id);
        await firstDevice.waitUntilSynced();

        updateWorkout(secondDevice.account, recording.id, { title: 'Hills' });
        secondDevice.setOnline(true);

        await expectDeletedEverywhere();
    });
});

describe('an upload that is repeated after a lost acknowledgement', () => {
    beforeEach(async () => {
        const commit = dropNextCommitResponse();
        saveWorkout(firstDevice.account, recording);
        await commit;
        firstDevice.setOnline(false);
        await waitForWorkout(secondDevice);
        expect(firstDevice.syncState.pendingWorkoutIds).toEqual([recording.id]);
    });

    test('does not overwrite a later edit', async () => {
        updateWorkout(secondDevice.account, recording.id, { title: 'Hills' });
        await secondDevice.waitUntilSynced();

        firstDevice.setOnline(true);
        await firstDevice.waitUntilSynced();

        expect((await readServerDocument(`workouts/${recording.id}`)).title).toBe('Hills');
    });

    test('does not restore a deleted workout', async () => {
        deleteWorkout(secondDevice.account, recording.id);
        await secondDevice.waitUntilSynced();

        firstDevice.setOnline(true);

        await expectDeletedEverywhere();
    });
});

test('a workout that is deleted during its upload is on neither device', async () => {
    const firstRead = new Promise((resolve) => interceptNextRequest('batchGet', resolve));
    saveWorkout(firstDevice.account, recording);
    await firstRead;

    deleteWorkout(firstDevice.account, recording.id);

    await expectDeletedEverywhere();
});
