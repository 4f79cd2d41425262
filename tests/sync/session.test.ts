import { waitFor } from '@testing-library/react-native';
import { nanoid } from 'nanoid';

import { patchProfile } from '@/api';
import { getProfile } from '@/crud/profile';
import { getWorkout, listWorkoutSummaries, saveWorkout } from '@/crud/workout';
import { activeAccountFormat } from '@/storage/formats';

import { FakeAppleAuth } from '../../dev/fakeAppleAuth';
import { createEmail, createSignedInDevice, Device, PASSWORD } from './support/device';
import { interceptNextRequest } from './support/network-faults';
import { disableUser, listServerWorkoutIds, readServerDocument } from '../support/server';
import { createRecording } from '../support/workouts';

describe('sign-in', () => {
    afterEach(() => jest.useRealTimers());

    test.each([
        ['signInWithEmail', 'invalidCredentials', createEmail(), PASSWORD],
        ['signUpWithEmail', 'invalidEmail', 'lydia', PASSWORD],
        ['signUpWithEmail', 'weakPassword', createEmail(), '123'],
    ])('%s rejects with %s', async (method, code, email, password) => {
        const { runtime } = new Device();

        await expect(runtime.auth[method](email, password)).rejects.toMatchObject({ code });
    });

    test.each([
        ['signInWithEmail', 'invalidCredentials'],
        ['signUpWithEmail', 'emailInUse'],
    ])('%s with a registered email and another password rejects with %s', async (method, code) => {
        const { account } = await createSignedInDevice();

        const request = new Device().runtime.auth[method](account.email, 'other-password');

        await expect(request).rejects.toMatchObject({ code });
    });

    test('rejects with accountDisabled for a disabled user', async () => {
        const { account } = await createSignedInDevice();
        await disableUser(account.userId);

        await expect(new Device().signIn(account.email)).rejects.toMatchObject({
            code: 'accountDisabled',
        });
    });

    test('rejects with offline without a connection', async () => {
        const device = new Device();
        device.setOnline(false);

        await expect(device.signUp()).rejects.toMatchObject({ code: 'offline' });
    });

    test('rejects with timeout after 15 s without a response', async () => {
        const device = new Device();
        const onError = jest.fn();
        jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
        jest.useFakeTimers();
        device.signUp().catch(onError);

        await jest.advanceTimersByTimeAsync(14_999);
        expect(onError).not.toHaveBeenCalled();

        await jest.advanceTimersByTimeAsync(1);
        expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
    });

    test('sendPasswordReset resolves for an unregistered email', async () => {
        const { runtime } = new Device();

        await expect(runtime.auth.sendPasswordReset(createEmail())).resolves.toBeUndefined();
    });
});

describe('Sign in with Apple', () => {
    let device;
    let credential;

    beforeEach(async () => {
        const appleUser = { userId: nanoid(), email: createEmail(), fullName: 'Test Athlete' };
        credential = await Object.assign(new FakeAppleAuth(), appleUser).requestCredential();
        device = new Device();
    });

    test('keeps suggestedDisplayName across a relaunch', async () => {
        await device.runtime.auth.signInWithApple(credential);
        await device.waitForSyncState({ profileStatus: 'missing' });

        await device.relaunchApp();

        expect(device.account.suggestedDisplayName).toBe('Test Athlete');
    });

    test('uses the fullName of a failed attempt', async () => {
        device.setOnline(false);
        await expect(device.runtime.auth.signInWithApple(credential)).rejects.toThrow();
        device.setOnline(true);

        await device.runtime.auth.signInWithApple({ ...credential, fullName: null });

        await waitFor(() => expect(device.account.suggestedDisplayName).toBe('Test Athlete'));
    });
});

describe('relaunch', () => {
    test('opens the session synchronously on cached data while offline', async () => {
        const device = await createSignedInDevice();
        device.setOnline(false);

        await device.relaunchApp();

        expect(device.runtime.store.getState().isOnline).toBe(false);
        expect(device.syncState).toMatchObject({
            profileStatus: 'loaded',
            hasLoadedWorkouts: true,
        });
        expect(getProfile(device.account).displayName).toBe('Test Athlete');
    });

    test('keeps the credentials when the Auth server is unreachable at launch', async () => {
        const device = await createSignedInDevice();
        const recording = createRecording();
        jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(
            new TypeError('Network request failed'),
        );

        await device.relaunchApp();
        saveWorkout(device.account, recording);
        await device.waitUntilSynced();

        expect(await listServerWorkoutIds(device.account.userId)).toEqual([recording.id]);
    });

    test('finds the credentials when another runtime has started since', async () => {
        const device = await createSignedInDevice();
        const recording = createRecording();
        await device.endProcess();
        await createSignedInDevice();

        device.launchApp();
        saveWorkout(device.account, recording);
        await device.waitUntilSynced();

        expect(await listServerWorkoutIds(device.account.userId)).toEqual([recording.id]);
    });

    test('closes the session of a disabled user', async () => {
        const device = await createSignedInDevice();
        await disableUser(device.account.userId);

        await device.relaunchApp();

        await waitFor(() => expect(device.account).toBeNull());
    });

    test('completes a sign-out that ended before Firebase Auth removed its user', async () => {
        const device = await createSignedInDevice();
        const authStore = device.services.keyValue.openStore('auth');
        expect(authStore.getAllKeys()).toHaveLength(1);
        device.runtime.deviceStorage.removeValue(activeAccountFormat);

        await device.relaunchApp();

        await waitFor(() => expect(authStore.getAllKeys()).toEqual([]));
        expect(device.account).toBeNull();
    });
});

describe('an account switch with an unsynced workout', () => {
    let device;
    let firstAccount;
    let recording;

    beforeEach(async () => {
        device = await createSignedInDevice();
        firstAccount = device.account;
        recording = createRecording();
        device.setOnline(false);
        saveWorkout(firstAccount, recording);
        await device.runtime.signOut();
        device.setOnline(true);
        await device.createAccount();
    });

    test('does not show the workout to the second account', () => {
        expect(listWorkoutSummaries(device.account)).toEqual([]);
        expect(getWorkout(device.account, recording.id)).toBeNull();
    });

    test('uploads the workout only after the first account signs in again', async () => {
        expect(await readServerDocument(`workouts/${recording.id}`)).toBeNull();

        await device.runtime.signOut();
        await device.signIn(firstAccount.email);
        await device.waitUntilSynced();

        expect(await listServerWorkoutIds(firstAccount.userId)).toEqual([recording.id]);
    });

    test("sends no request of the first account with the second's credentials", async () => {
        const request = firstAccount.api.callFunction('deleteWorkout', { workoutId: recording.id });

        await expect(request).rejects.toMatchObject({ code: 'unknown' });
        expect(await readServerDocument(`deletedWorkouts/${recording.id}`)).toBeNull();
    });
});

describe('a sign-out during a request', () => {
    beforeEach(() => {
        // The SDK logs each denied request.
        jest.spyOn(console, 'warn').mockImplementation();
    });

    test('leaves the upload pending until the next sign-in', async () => {
        const device = await createSignedInDevice();
        const { email, userId } = device.account;
        const recording = createRecording();
        interceptNextRequest('batchGet', () => device.runtime.signOut());
        saveWorkout(device.account, recording);
        await waitFor(() => expect(device.account).toBeNull());

        await device.signIn(email);
        await device.waitUntilSynced();

        expect(await listServerWorkoutIds(userId)).toEqual([recording.id]);
    });

    test('does not report a denial as refused', async () => {
        const device = await createSignedInDevice();
        interceptNextRequest('commit', () => device.runtime.signOut());

        const request = patchProfile(device.account.api, { displayName: '' });

        await expect(request).rejects.toMatchObject({ code: 'unknown' });
    });
});
