import { setImmediate } from 'node:timers/promises';

import { inMemoryPersistence } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { createFirestoreMediaStore, FirebaseClient } from '@/api';
import { createDefaultSettings } from '@/crud/settings';
import { HeartRateMonitor } from '@/recording';
import { openAccountSession } from '@/session/account-session';
import {
    initialDownloadFormat,
    initialPlanDownloadFormat,
    profileFormat,
    settingsFormat,
} from '@/storage/formats';
import { openAccountStorage, openDeviceStorage } from '@/storage/typed-storage';

import { createFakeServices } from '../../../dev/fake-services';
import { getEmulatorSettings } from '../../support/emulators';
import { InstrumentedKeyValue } from './instrumented-key-value';

export const USER_ID = 'owner';

/** Resolves after every promise chain that waits only for the fakes. */
export const flushPromises = setImmediate;

const phones = [];

afterEach(async () => {
    jest.restoreAllMocks();
    for (const phone of phones.splice(0)) {
        phone.closeSession();
        await phone.client.dispose();
    }
});

/** The app's session on a device without a network, so that it needs no emulator. */
export class OfflinePhone {
    services = { ...createFakeServices(), keyValue: new InstrumentedKeyValue() };
    deviceStorage = openDeviceStorage(this.services.keyValue);
    store = createStore(() => ({ session: null, isOnline: false }));

    constructor() {
        this.services.network.setOnline(false);
        const settings = { ...getEmulatorSettings(), authPersistence: inMemoryPersistence };
        this.client = new FirebaseClient(settings, this.services);
        this.heartRateMonitor = new HeartRateMonitor(this);
        this.storeInitialDownload(USER_ID);
        phones.push(this);
    }

    get account() {
        return this.store.getState().session;
    }

    storeInitialDownload(userId) {
        const storage = openAccountStorage(this.services.keyValue, userId);
        storage.writeValue(profileFormat, { displayName: 'Test Athlete', createdAt: 0 });
        storage.writeValue(settingsFormat, createDefaultSettings());
        storage.writeValue(initialDownloadFormat, true);
        storage.writeValue(initialPlanDownloadFormat, true);
    }

    /** Closes the open session first, as the end of the process does. */
    async openSession(userId = USER_ID) {
        this.closeSession();
        this.services.keyValue.remainingWriteCount = Infinity;
        const user = { userId, email: null, suggestedDisplayName: null };
        const dependencies = { ...this, createMediaStore: createFirestoreMediaStore };
        this.store.setState({ session: openAccountSession(user, dependencies) });
        await flushPromises();
    }

    closeSession() {
        this.account?.dispose();
        this.store.setState({ session: null });
    }
}
