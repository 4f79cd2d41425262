import { waitFor } from '@testing-library/react-native';

import { createProfile, getProfile, updateDisplayName } from '@/crud/profile';
import { getSettings, updateSettings } from '@/crud/settings';

import { createSecondDevice, createSignedInDevice, Device } from './support/device';
import { blockCommits, blockListeners } from './support/network-faults';

test('a new profile is private, starts the week on Monday and has a random seed', async () => {
    const device = await createSignedInDevice();
    const otherDevice = await createSignedInDevice();

    const { routePrivacySeed, ...settings } = getSettings(device.account);

    expect(settings).toEqual({
        units: 'mi',
        defaultVisibility: 'private',
        firstWeekday: 1,
        maxHr: null,
        stravaAutoSync: false,
        healthSync: true,
    });
    expect(routePrivacySeed).not.toBe(getSettings(otherDevice.account).routePrivacySeed);
});

test('createProfile sets profileStatus to loaded while offline', async () => {
    const device = new Device();
    await device.signUp();
    device.setOnline(false);

    createProfile(device.account, { displayName: 'Renamed', units: 'km' });

    expect(device.syncState.profileStatus).toBe('loaded');
});

test('profileStatus stays loading while Firestore is unreachable', async () => {
    const firstDevice = await createSignedInDevice();
    const { email } = firstDevice.account;
    await firstDevice.endProcess();
    const device = new Device();
    const offlineMode = blockListeners();

    await device.signIn(email);
    await offlineMode;

    expect(device.syncState).toMatchObject({ profileStatus: 'loading', hasLoadedWorkouts: false });
});

test('createProfile keeps what another device created', async () => {
    const firstDevice = new Device();
    const secondDevice = new Device();
    await firstDevice.signUp();
    await secondDevice.signIn(firstDevice.account.email);
    secondDevice.setOnline(false);
    createProfile(firstDevice.account, { displayName: 'First', units: 'km' });
    const firstSettings = getSettings(firstDevice.account);
    await firstDevice.waitUntilSynced();

    createProfile(secondDevice.account, { displayName: 'Second', units: 'mi' });
    secondDevice.setOnline(true);
    await secondDevice.waitUntilSynced();

    await waitFor(() => expect(getProfile(secondDevice.account).displayName).toBe('First'));
    await waitFor(() => expect(getSettings(secondDevice.account)).toEqual(firstSettings));
});

test('unreadable settings are downloaded again', async () => {
    const device = await createSignedInDevice();
    const settings = getSettings(device.account);
    device.accountStore.set('settings/current', '{');

    await device.relaunchApp();
    await device.waitUntilSynced();

    expect(getSettings(device.account)).toEqual(settings);
});

describe('with two devices', () => {
    let firstDevice;
    let secondDevice;

    beforeEach(async () => {
        firstDevice = await createSignedInDevice();
        secondDevice = await createSecondDevice(firstDevice);
    });

    test('a new displayName reaches the second device', async () => {
        updateDisplayName(firstDevice.account, 'Renamed 🏃');

        await waitFor(() =>
            expect(getProfile(secondDevice.account).displayName).toBe('Renamed 🏃'),
        );
    });

    test('edits of different settings are merged', async () => {
        const expectedSettings = { units: 'km', maxHr: 185 };
        secondDevice.setOnline(false);
        updateSettings(firstDevice.account, { units: 'km' });
        await firstDevice.waitUntilSynced();

        updateSettings(secondDevice.account, { units: 'mi', maxHr: 185 });
        secondDevice.setOnline(true);

        await waitFor(() =>
            expect(getSettings(firstDevice.account)).toMatchObject(expectedSettings),
        );
        await waitFor(() =>
            expect(getSettings(secondDevice.account)).toMatchObject(expectedSettings),
        );
    });

    test('a snapshot does not overwrite a pending setting', async () => {
        secondDevice.setOnline(false);
        updateSettings(secondDevice.account, { maxHr: 185 });
        updateSettings(firstDevice.account, { units: 'km' });
        await firstDevice.waitUntilSynced();
        blockCommits();

        secondDevice.setOnline(true);
        await waitFor(() => expect(getSettings(secondDevice.account).units).toBe('km'));

        expect(getSettings(secondDevice.account).maxHr).toBe(185);
    });
});
