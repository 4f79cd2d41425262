import { waitFor } from '@testing-library/react-native';

import { connectStrava, disconnectStrava, isStravaUploadQueued, sendToStrava } from '@/crud/strava';
import { getEntitlement } from '@/crud/subscription';
import { getWorkout, saveWorkout } from '@/crud/workout';

import { approveStravaAuthorization } from '../support/strava';
import { createRecording } from '../support/workouts';
import { createSignedInDevice } from './support/device';

let device;

function queueWorkoutOffline() {
    const recording = createRecording();
    device.setOnline(false);
    saveWorkout(device.account, recording);
    sendToStrava(device.account, recording.id);
    return recording.id;
}

beforeEach(async () => {
    device = await createSignedInDevice();
});

describe('without a link', () => {
    test('connectStrava resolves to cancelled if the user closes the browser', async () => {
        expect(await connectStrava(device.account)).toBe('cancelled');
    });

    test('a queued upload is dropped without a refusal', async () => {
        const workoutId = queueWorkoutOffline();
        expect(isStravaUploadQueued(device.account, workoutId)).toBe(true);

        device.setOnline(true);
        await device.waitUntilSynced();

        expect(isStravaUploadQueued(device.account, workoutId)).toBe(false);
    });
});

describe('after an approval', () => {
    beforeEach(async () => {
        device.services.authBrowser.handleUrl = async (url) =>
            (await approveStravaAuthorization(url)).redirectUrl;
        await connectStrava(device.account);
    });

    test('the link is stored', () => {
        expect(getEntitlement(device.account).stravaLinked).toBe(true);
    });

    test('disconnectStrava stores the end of the link', async () => {
        await disconnectStrava(device.account);

        expect(getEntitlement(device.account).stravaLinked).toBe(false);
    });

    test('an upload that was queued offline is done after reconnection', async () => {
        const workoutId = queueWorkoutOffline();

        device.setOnline(true);

        await waitFor(() =>
            expect(getWorkout(device.account, workoutId).stravaStatus).toBe('done'),
        );
    });
});
