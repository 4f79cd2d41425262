import { waitFor } from '@testing-library/react-native';

import { uploadWorkout } from '@/api';
import { updateSettings } from '@/crud/settings';
import {
    deleteWorkout,
    getWorkout,
    listWorkoutSummaries,
    loadTrack,
    saveWorkout,
    updateWorkout,
} from '@/crud/workout';

import { addGpsNoise, createStreetLegs, createTrack } from '../support/tracks';
import { createSecondDevice, createSignedInDevice } from './support/device';
import { blockCommits, dropNextCommitResponse } from './support/network-faults';
import {
    createServerWorkout,
    deleteServerDocument,
    listServerWorkoutIds,
    readServerDocument,
    writeServerDocument,
} from '../support/server';
import { createRecording, createWorkout } from '../support/workouts';

let device;
let recording;
let workoutPath;

const waitForRefusal = () =>
    device.waitForSyncState({ refusedEntries: [{ workoutId: recording.id }] });

beforeEach(async () => {
    device = await createSignedInDevice();
    recording = createRecording();
    workoutPath = `workouts/${recording.id}`;
});

test.each([
    ['mi', 1609, 191],
    ['km', 1000, 800],
])('uploads the splits in %s', async (unit, firstDistanceM, lastDistanceM) => {
    saveWorkout(device.account, recording);
    await device.waitUntilSynced();

    const { splits } = await readServerDocument(`${workoutPath}/splits/${unit}`);

    expect(splits).toMatchObject([
        { unit, distanceM: expect.closeTo(firstDistanceM, -1) },
        { unit, distanceM: expect.closeTo(lastDistanceM, -1) },
    ]);
});

test('uploads exactly one document after an offline finish and a relaunch online', async () => {
    device.setOnline(false);
    saveWorkout(device.account, recording);
    expect(device.syncState.pendingWorkoutIds).toEqual([recording.id]);
    await device.endProcess();

    device.setOnline(true);
    device.launchApp();
    await device.waitUntilSynced();

    expect(await listServerWorkoutIds(device.account.userId)).toEqual([recording.id]);
});

test.each([
    ['no points', () => ({ points: [], pauses: [] })],
    [
        '12 h of noisy points',
        () => addGpsNoise(createTrack(createStreetLegs(43_200, 9, 1)), { seed: 1 }),
    ],
])('transfers a track with %s to a second device', async (_, createTestTrack) => {
    const track = createTestTrack();
    saveWorkout(device.account, { ...recording, type: 'ride', track });
    await device.waitUntilSynced();
    const secondDevice = await createSecondDevice(device);

    expect(await loadTrack(secondDevice.account, recording.id)).toEqual(track);
});

test('does not refuse an upload that conflicts with a concurrent attempt', async () => {
    const { api, userId } = device.account;
    const workout = createWorkout({ id: recording.id, userId });
    const upload = { workout, encodedTrack: 'AQID', splitsByUnit: { mi: [], km: [] } };
    jest.spyOn(console, 'warn').mockImplementation();

    const results = await Promise.allSettled([
        uploadWorkout(api, upload),
        uploadWorkout(api, upload),
    ]);

    expect(results.map(({ reason }) => reason?.code)).not.toContain('refused');
    expect(await listServerWorkoutIds(userId)).toEqual([recording.id]);
});

test('uploads emoji text at the length limits', async () => {
    const patch = { title: '🏃'.repeat(80), notes: '🙏'.repeat(2000) };

    saveWorkout(device.account, recording);
    updateWorkout(device.account, recording.id, patch);
    await device.waitUntilSynced();

    expect(await readServerDocument(workoutPath)).toMatchObject(patch);
});

test('uploads a title that was truncated inside an emoji', async () => {
    saveWorkout(device.account, recording);
    updateWorkout(device.account, recording.id, { title: 'Hills 🏃'.slice(0, -1) });
    await device.waitUntilSynced();

    expect((await readServerDocument(workoutPath)).title).toMatch(/^Hills/);
});

test('creates a workout as private if it was made private before the upload', async () => {
    updateSettings(device.account, { defaultVisibility: 'followers' });
    await device.waitUntilSynced();
    device.setOnline(false);
    saveWorkout(device.account, recording);
    updateWorkout(device.account, recording.id, { visibility: 'private' });
    const firstCommit = dropNextCommitResponse();

    device.setOnline(true);
    await firstCommit;
    await device.endProcess();

    expect((await readServerDocument(workoutPath)).visibility).toBe('private');
});

test('retries a failed upload at once when the app returns to the foreground', async () => {
    const runTransaction = jest.spyOn(device.account.api, 'runTransaction');
    blockCommits();
    saveWorkout(device.account, recording);
    await waitFor(() => expect(runTransaction).toHaveBeenCalled());
    await expect(runTransaction.mock.results[0].value).rejects.toMatchObject({ code: 'offline' });
    await new Promise(setImmediate);

    device.services.system.emitForeground();

    expect(runTransaction).toHaveBeenCalledTimes(2);
});

describe('the end of the process during saveWorkout', () => {
    test('can occur at 7 writes', () => {
        device.services.keyValue.accessLog = [];

        saveWorkout(device.account, recording);

        expect(device.services.keyValue.listAccesses('set')).toHaveLength(7);
    });

    describe.each([0, 1, 2, 3, 4, 5, 6])('after %i writes', (writeCount) => {
        async function expectOneCompleteWorkout() {
            await device.waitUntilSynced();
            expect(listWorkoutSummaries(device.account)).toMatchObject([{ id: recording.id }]);
            expect(await loadTrack(device.account, recording.id)).toEqual(recording.track);
            expect(await listServerWorkoutIds(device.account.userId)).toEqual([recording.id]);
        }

        beforeEach(async () => {
            device.setOnline(false);
            device.services.keyValue.remainingWriteCount = writeCount;
            expect(() => saveWorkout(device.account, recording)).toThrow('The process ended');
            await device.relaunchApp();
        });

        test('is completed by a second call while offline', async () => {
            saveWorkout(device.account, recording);

            expect(listWorkoutSummaries(device.account)).toHaveLength(1);
            expect(device.syncState.pendingCount).toBe(1);
            device.setOnline(true);
            await expectOneCompleteWorkout();
        });

        test('is completed by a second call after a sync', async () => {
            device.setOnline(true);
            await device.waitUntilSynced();

            saveWorkout(device.account, recording);

            await expectOneCompleteWorkout();
        });
    });
});

describe('a refused upload', () => {
    beforeEach(async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        await createServerWorkout({ id: recording.id, userId: 'stranger' });
        saveWorkout(device.account, recording);
        await waitForRefusal();
    });

    test('succeeds on retry once the cause is removed', async () => {
        await deleteServerDocument(workoutPath);

        device.account.outbox.retryRefusedEntries();
        await device.waitUntilSynced();

        expect(await listServerWorkoutIds(device.account.userId)).toEqual([recording.id]);
    });

    test('cannot be dismissed, and keeps the local workout and its track', async () => {
        device.account.outbox.dismissRefusedEntries();
        await device.relaunchApp();

        expect(device.syncState.refusedEntries).toMatchObject([{ workoutId: recording.id }]);
        expect(getWorkout(device.account, recording.id).durationSec).toBe(600);
        expect(await loadTrack(device.account, recording.id)).toEqual(recording.track);
    });
});

test.each([
    ['edit', (account, workoutId) => updateWorkout(account, workoutId, { title: 'Refused' })],
    ['deletion', deleteWorkout],
])("restores the server's workout when a refused %s is dismissed", async (_, changeWorkout) => {
    const { userId } = device.account;
    jest.spyOn(console, 'warn').mockImplementation();
    await createServerWorkout({ id: recording.id, userId, title: 'Original' });
    await waitFor(() => expect(getWorkout(device.account, recording.id)).not.toBeNull());
    await writeServerDocument(workoutPath, { userId: 'stranger' });
    changeWorkout(device.account, recording.id);
    await waitForRefusal();
    device.setOnline(false);
    await writeServerDocument(workoutPath, { userId });

    device.account.outbox.dismissRefusedEntries();
    device.setOnline(true);

    await waitFor(() => expect(getWorkout(device.account, recording.id).title).toBe('Original'));
});
