import { waitFor } from '@testing-library/react-native';
import { nanoid } from 'nanoid';

import { createProfile } from '@/crud/profile';
import { createAppRuntime } from '@/session';

import { disposeRuntime } from '../../../dev/dispose-runtime';
import { createFakeServices } from '../../../dev/fake-services';
import { getEmulatorSettings } from '../../support/emulators';
import { InstrumentedKeyValue } from './instrumented-key-value';

export const PASSWORD = 'test-password';

const devices = [];

afterEach(async () => {
    jest.restoreAllMocks();
    await Promise.all(devices.splice(0).map((device) => device.endProcess()));
});

export function createEmail() {
    return `${nanoid().toLowerCase()}@example.com`;
}

/** The app's runtime on fake device services, connected to the emulators. */
export class Device {
    services = { ...createFakeServices(), keyValue: new InstrumentedKeyValue() };

    constructor() {
        // A health write would add a request that `waitUntilSynced` does not wait for.
        this.services.health.writePermission = 'denied';
        devices.push(this);
        this.launchApp();
    }

    get account() {
        return this.runtime.store.getState().session;
    }

    get syncState() {
        return this.account.syncStore.getState();
    }

    /** The untyped store of the signed-in account. */
    get accountStore() {
        return this.services.keyValue.openStore(`account-${this.account.userId}`);
    }

    launchApp() {
        this.services.keyValue.remainingWriteCount = Infinity;
        this.runtime = createAppRuntime({
            services: this.services,
            firebase: getEmulatorSettings(),
        });
    }

    async endProcess() {
        if (this.runtime) await disposeRuntime(this.runtime);
        this.runtime = null;
    }

    async relaunchApp() {
        await this.endProcess();
        this.launchApp();
    }

    setOnline(isOnline) {
        this.services.network.setOnline(isOnline);
    }

    async signUp() {
        await this.runtime.auth.signUpWithEmail(createEmail(), PASSWORD);
        await this.waitForSyncState({ profileStatus: 'missing' });
    }

    async createAccount() {
        await this.signUp();
        createProfile(this.account, { displayName: 'Test Athlete', units: 'mi' });
        await this.waitUntilSynced();
    }

    async signIn(email) {
        await this.runtime.auth.signInWithEmail(email, PASSWORD);
        await waitFor(() => expect(this.account?.email).toBe(email));
    }

    waitForSyncState(expectedState) {
        return waitFor(() => expect(this.syncState).toMatchObject(expectedState));
    }

    waitUntilSynced() {
        return this.waitForSyncState({
            profileStatus: 'loaded',
            hasLoadedWorkouts: true,
            pendingCount: 0,
            refusedEntries: [],
        });
    }
}

/** A device with a new account that has a profile. */
export async function createSignedInDevice() {
    const device = new Device();
    await device.createAccount();
    return device;
}

/** A device that has downloaded the account of `firstDevice`. */
export async function createSecondDevice(firstDevice) {
    const device = new Device();
    await device.signIn(firstDevice.account.email);
    await device.waitUntilSynced();
    return device;
}
