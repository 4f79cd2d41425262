import { waitFor } from '@testing-library/react-native';
import { nanoid } from 'nanoid';

import { addPhotos } from '@/crud/media';
import { listWorkoutSummaries, saveWorkout } from '@/crud/workout';
import { listTokens } from '@/storage/device-accounts';

import { FakeAppleAuth } from '../../dev/fakeAppleAuth';
import { disableUser } from '../support/server';
import { createRecording } from '../support/workouts';
import {
    createEmail,
    createSecondDevice,
    createSignedInDevice,
    Device,
    PASSWORD,
} from './support/device';

let device;
let userId;

const listAccountKeys = ({ services }) =>
    services.keyValue.openStore(`account-${userId}`).getAllKeys();

function waitForRemoval(targetDevice) {
    return waitFor(async () => {
        expect(targetDevice.account).toBeNull();
        expect(listAccountKeys(targetDevice)).toEqual([]);
        expect(listTokens(targetDevice.runtime.deviceStorage)).toEqual([]);
        expect(await targetDevice.services.files.listPaths()).toEqual([]);
    });
}

/** `handleCall` receives a function that sends the request to the server. */
function interceptDeletionCall(handleCall) {
    const originalFetch = globalThis.fetch;
    jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
        const sendRequest = () => originalFetch(url, options);
        return String(url).endsWith('/deleteAccount') ? handleCall(sendRequest) : sendRequest();
    });
}

function createUnsignedJwt(claims) {
    const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
    return `${encodeSegment({ alg: 'none', typ: 'JWT' })}.${encodeSegment(claims)}.`;
}

describe('an account with a password', () => {
    beforeEach(async () => {
        const recording = createRecording();
        device = await createSignedInDevice();
        userId = device.account.userId;
        saveWorkout(device.account, recording);
        await addPhotos(device.account, recording.id);
        await device.waitUntilSynced();
    });

    test('is deleted with its local data', async () => {
        const { email } = device.account;

        expect(await device.runtime.deleteAccount(PASSWORD)).toBe('deleted');

        await waitForRemoval(device);
        await expect(device.signIn(email)).rejects.toMatchObject({ code: 'invalidCredentials' });
    });

    test('is deleted with the cached copies of its photos', async () => {
        const { files } = device.services;
        await files.openDirectory('cache', 'ImagePicker').writeFile('original.jpg', 'AAAA');
        await files.openDirectory('cache', 'ImageManipulator').writeFile('resized.jpg', 'AAAA');

        await device.runtime.deleteAccount(PASSWORD);

        expect(await files.listPaths()).toEqual([]);
    });

    test('is removed from the watch, while the file of another account stays', async () => {
        const { watch } = device.services;
        device.account.syncStore.setState({ hasLoadedPlans: false });
        watch.deliverWorkout({ userId });
        const otherWorkoutId = watch.deliverWorkout({ userId: 'other' });

        await device.runtime.deleteAccount(PASSWORD);

        expect(watch.account).toBeNull();
        expect([...watch.unacknowledgedWorkouts.keys()]).toEqual([otherWorkoutId]);
        expect(watch.receivedFiles.size).toBe(1);
    });

    test('is kept after a wrong password', async () => {
        await expect(device.runtime.deleteAccount('other-password')).rejects.toMatchObject({
            code: 'invalidCredentials',
        });

        expect(listWorkoutSummaries(device.account)).toHaveLength(1);
    });

    test('is kept if the server refuses', async () => {
        interceptDeletionCall(async () =>
            Response.json({ error: { status: 'FAILED_PRECONDITION' } }, { status: 400 }),
        );

        await expect(device.runtime.deleteAccount(PASSWORD)).rejects.toMatchObject({
            code: 'refused',
        });

        expect(listWorkoutSummaries(device.account)).toHaveLength(1);
    });

    test('is deleted although the response is lost', async () => {
        interceptDeletionCall(async (sendRequest) => {
            await sendRequest();
            throw new TypeError('Network request failed');
        });

        expect(await device.runtime.deleteAccount(PASSWORD)).toBe('deleted');

        await waitForRemoval(device);
    });

    test('is removed at launch if the request arrived after a failure and a sign-out', async () => {
        const handleCall = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
        interceptDeletionCall(handleCall);
        await expect(device.runtime.deleteAccount(PASSWORD)).rejects.toThrow();
        await device.runtime.signOut();
        await device.endProcess();
        const [sendRequest] = handleCall.mock.lastCall;
        await sendRequest();

        device.launchApp();

        await waitForRemoval(device);
    });

    test('is removed by an offline launch after an interrupted removal', async () => {
        jest.spyOn(console, 'warn').mockImplementation();
        const openDirectory = jest
            .spyOn(device.services.files, 'openDirectory')
            .mockImplementation(() => {
                throw new Error('The process ended');
            });
        await device.runtime.deleteAccount(PASSWORD);
        await device.endProcess();
        openDirectory.mockRestore();
        expect(await device.services.files.listPaths()).not.toEqual([]);
        device.setOnline(false);

        device.launchApp();

        await waitForRemoval(device);
    });

    test('is removed from a second device that is running', async () => {
        const secondDevice = await createSecondDevice(device);

        await device.runtime.deleteAccount(PASSWORD);

        await waitForRemoval(secondDevice);
    });

    test('is removed from a second device at its next launch', async () => {
        const secondDevice = await createSecondDevice(device);
        await secondDevice.endProcess();
        await device.runtime.deleteAccount(PASSWORD);

        secondDevice.launchApp();

        await waitForRemoval(secondDevice);
    });

    test('keeps its local data if the user is only disabled', async () => {
        await disableUser(userId);

        await device.relaunchApp();
        await waitFor(() => expect(listTokens(device.runtime.deviceStorage)).toEqual([]));

        expect(listAccountKeys(device)).toContain('profile/current');
    });
});

describe('an Apple account', () => {
    let appleAuth;

    beforeEach(async () => {
        appleAuth = Object.assign(new FakeAppleAuth(), { userId: nanoid(), email: createEmail() });
        device = new Device();
        device.services.appleAuth = appleAuth;
        await device.runtime.auth.signInWithApple(await appleAuth.requestCredential());
        await device.waitForSyncState({ profileStatus: 'missing' });
        userId = device.account.userId;
    });

    test('has the sign-in method apple', () => {
        expect(device.runtime.getSignInMethod()).toBe('apple');
    });

    test('is deleted after a request to revoke its token', async () => {
        // The Auth emulator does not implement the revocation, which the app logs.
        jest.spyOn(console, 'warn').mockImplementation();
        jest.spyOn(globalThis, 'fetch');

        expect(await device.runtime.deleteAccount()).toBe('deleted');

        expect(fetch).toHaveBeenCalledWith(
            expect.stringContaining('accounts:revokeToken'),
            expect.anything(),
        );
    });

    test('has its token revoked for the bundle id in the aud claim', async () => {
        const credential = await appleAuth.requestCredential();
        const claims = { ...JSON.parse(credential.identityToken), aud: 'com.example.app' };
        const identityToken = createUnsignedJwt(claims);
        jest.spyOn(appleAuth, 'requestCredential').mockResolvedValue({
            ...credential,
            identityToken,
        });
        jest.spyOn(console, 'warn').mockImplementation();
        jest.spyOn(globalThis, 'fetch');

        await device.runtime.deleteAccount();

        const [, { headers }] = fetch.mock.calls.find(([url]) => url.includes('revokeToken'));
        expect(headers['X-Ios-Bundle-Identifier']).toBe('com.example.app');
    });

    test('is kept if the user cancels the prompt', async () => {
        appleAuth.shouldCancel = true;

        expect(await device.runtime.deleteAccount()).toBe('cancelled');
        expect(device.account.userId).toBe(userId);
    });

    test('is kept if the user confirms with another Apple ID', async () => {
        Object.assign(appleAuth, { userId: nanoid(), email: createEmail() });

        await expect(device.runtime.deleteAccount()).rejects.toMatchObject({
            code: 'invalidCredentials',
        });
        expect(device.account.userId).toBe(userId);
    });
});
