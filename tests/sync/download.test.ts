import { waitFor } from '@testing-library/react-native';

import { getWorkout, listWorkoutSummaries } from '@/crud/workout';

import { createSignedInDevice } from './support/device';
import {
    createServerTimestamp,
    createServerWorkout,
    readServerDocument,
    writeServerDocument,
} from '../support/server';

const CURSOR_SEC = 1_700_000_000;
const CURSOR_NANOSECONDS = 123_456_000;

let device;
let userId;

const createWorkoutAt = (seconds, nanoseconds, fields = {}) =>
    createServerWorkout({
        userId,
        updatedAt: createServerTimestamp(seconds, nanoseconds),
        ...fields,
    });

const waitForWorkout = (workoutId) =>
    waitFor(() => expect(getWorkout(device.account, workoutId)).not.toBeNull());

beforeEach(async () => {
    device = await createSignedInDevice();
    userId = device.account.userId;
    await waitForWorkout(await createWorkoutAt(CURSOR_SEC, CURSOR_NANOSECONDS));
});

test('downloads no unchanged workout after a relaunch', async () => {
    await device.relaunchApp();
    device.services.keyValue.accessLog = [];

    const workoutId = await createWorkoutAt(CURSOR_SEC + 1, 0);
    await waitForWorkout(workoutId);

    expect(device.services.keyValue.listAccesses('set workout/')).toEqual([
        `set workout/${workoutId}`,
    ]);
});

test.each([
    ['1 microsecond after', CURSOR_SEC, CURSOR_NANOSECONDS + 1000],
    ['equal to', CURSOR_SEC, CURSOR_NANOSECONDS],
    ['5 s before', CURSOR_SEC - 5, CURSOR_NANOSECONDS],
])('downloads a later commit whose updatedAt is %s the cursor', async (_, seconds, nanoseconds) => {
    await device.endProcess();
    await createWorkoutAt(seconds, nanoseconds);

    device.launchApp();

    await waitFor(() => expect(listWorkoutSummaries(device.account)).toHaveLength(2));
});

test('downloads a workout only after reconnection', async () => {
    device.setOnline(false);
    const workoutId = await createWorkoutAt(CURSOR_SEC + 1, 0);
    await readServerDocument(`workouts/${workoutId}`);
    expect(getWorkout(device.account, workoutId)).toBeNull();

    device.setOnline(true);

    await waitForWorkout(workoutId);
});

test('downloads a workout again if storing it failed', async () => {
    const { keyValue } = device.services;
    keyValue.isDiskFull = true;
    const workoutId = await createWorkoutAt(CURSOR_SEC + 1, 0);
    await waitFor(() => expect(keyValue.accessLog).toContain(`set workout/${workoutId}`));

    keyValue.isDiskFull = false;

    await waitForWorkout(workoutId);
});

test('keeps downloading with an unreadable cursor', async () => {
    device.accountStore.set('changeCursor/workouts', '{');
    await device.relaunchApp();

    await createWorkoutAt(CURSOR_SEC + 1, 0);

    await waitFor(() => expect(listWorkoutSummaries(device.account)).toHaveLength(2));
});

describe.each([
    [{ type: 'swim' }, { type: 'run' }],
    [{ schemaVersion: 2 }, { schemaVersion: 1 }],
])('a remote workout with %j', (invalidFields, validFields) => {
    let invalidWorkoutId;

    beforeEach(async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        invalidWorkoutId = await createWorkoutAt(CURSOR_SEC + 1000, 0, invalidFields);
        await waitForWorkout(await createWorkoutAt(CURSOR_SEC + 2000, 0));
    });

    test('is skipped without blocking a later workout', () => {
        expect(getWorkout(device.account, invalidWorkoutId)).toBeNull();
        expect(listWorkoutSummaries(device.account)).toHaveLength(2);
    });

    test('is requested again after a relaunch', async () => {
        await device.endProcess();
        await writeServerDocument(`workouts/${invalidWorkoutId}`, validFields);

        device.launchApp();

        await waitForWorkout(invalidWorkoutId);
    });
});
