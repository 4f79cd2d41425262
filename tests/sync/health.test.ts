import { waitFor } from '@testing-library/react-native';

import { writeHealthBacklog } from '@/crud/health';
import { deleteWorkout, getWorkout, saveWorkout } from '@/crud/workout';

import { createRecording } from '../support/workouts';
import { createSecondDevice, createSignedInDevice } from './support/device';

let firstDevice;
let secondDevice;
let workoutId;

async function grantWritePermission({ services, account }) {
    services.health.writePermission = 'granted';
    await writeHealthBacklog(account);
}

beforeEach(async () => {
    const recording = createRecording();
    workoutId = recording.id;
    firstDevice = await createSignedInDevice();
    saveWorkout(firstDevice.account, recording);
    await firstDevice.waitUntilSynced();
    secondDevice = await createSecondDevice(firstDevice);
});

test('a write after the upload sets healthSynced on the second device', async () => {
    await grantWritePermission(firstDevice);

    await waitFor(() =>
        expect(getWorkout(secondDevice.account, workoutId).healthSynced).toBe(true),
    );
});

test('the second device does not write the workout', async () => {
    await grantWritePermission(secondDevice);

    expect(getWorkout(secondDevice.account, workoutId).healthSynced).toBe(false);
    expect(secondDevice.services.health.workouts).toEqual([]);
});

test('a deletion on the second device removes the record of the first', async () => {
    await grantWritePermission(firstDevice);
    expect(firstDevice.services.health.workouts).toHaveLength(1);

    deleteWorkout(secondDevice.account, workoutId);

    await waitFor(() => expect(firstDevice.services.health.workouts).toEqual([]));
});
