import assert from 'node:assert';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { getWorkout, listWorkoutSummaries } from '@/crud/workout';

import { createFakeServices } from '../../../dev/fake-services';
import { FakeNetwork } from '../../../dev/fakeNetwork';
import { FakeWatch } from '../../../dev/fakeWatch';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { getEmulatorSettings } from '../../support/emulators';
import { FaultyKeyValue } from './faulty-key-value';

const FIX_COUNT = 14;
const FIX_INTERVAL_MS = 5000;
/** About 15 m. */
const FIX_INTERVAL_DEG = 0.000135;

/** Ignores the calls that a terminated process makes before the test disposes of it. */
class PairedWatch extends FakeWatch {
    constructor(clock, isProcessTerminated) {
        super(clock);
        this.isProcessTerminated = isProcessTerminated;
    }

    sendAcknowledgement(payload) {
        if (!this.isProcessTerminated()) super.sendAcknowledgement(payload);
    }

    removeReceivedFile(fileName) {
        if (!this.isProcessTerminated()) super.removeReceivedFile(fileName);
    }
}

/** The app's runtime on fake device services, with a disk that outlives the process. */
export class Phone {
    services = createFakeServices();
    stores = new Map();
    isOnline = true;
    lat = 40;

    constructor(createRuntime) {
        const { services } = this;
        this.createRuntime = createRuntime;
        services.watch = new PairedWatch(services.clock, () => this.keyValue.isTerminated);
        this.launchApp();
    }

    get session() {
        return this.runtime.store.getState().session;
    }

    get recording() {
        return this.session.recorder.store.getState().recording;
    }

    get unclaimedWorkouts() {
        return this.session.watchStore.getState().unclaimedWorkouts;
    }

    launchApp() {
        // A terminated process must send no further request, so each has its own network.
        const network = new FakeNetwork();
        network.setOnline(this.isOnline);
        this.network = network;
        this.keyValue = new FaultyKeyValue(this.stores, () => network.setOnline(false));
        this.runtime = this.createRuntime({
            services: { ...this.services, network, keyValue: this.keyValue },
            firebase: getEmulatorSettings(),
        });
    }

    async endProcess() {
        this.keyValue.setFault(null);
        this.keyValue.terminateProcess();
        await this.runtime.dispose();
        await flushPromises();
    }

    async restartProcess() {
        await this.endProcess();
        this.launchApp();
        await flushPromises();
    }

    setOnline(isOnline) {
        this.isOnline = isOnline;
        if (!this.keyValue.isTerminated) this.network.setOnline(isOnline);
    }

    /** Connects only after the sign-out, so that the previous account keeps its unsynced writes. */
    async switchAccount({ email }) {
        await this.runtime.signOut();
        this.setOnline(true);
        await this.runtime.auth.signInWithEmail(email, TEST_PASSWORD);
        await flushPromises();
    }

    /** Moves about 200 m in 70 s, which is long enough to save. */
    simulateMovement() {
        const { clock, location } = this.services;
        const samples = Array.from({ length: FIX_COUNT }, () => {
            clock.advanceTime(FIX_INTERVAL_MS);
            this.lat += FIX_INTERVAL_DEG;
            const timestampMs = clock.getWallTimeMs();
            return { timestampMs, lat: this.lat, lng: -105, altM: 1600, accuracyM: 5 };
        });
        location.emitSamples(samples);
    }

    /** The items of the history list, with the fields that opening each one shows. */
    listWorkouts() {
        return listWorkoutSummaries(this.session).map(({ id }) => {
            const workout = getWorkout(this.session, id);
            assert(workout, `workoutId ${id} is listed but not stored`);
            const { userId, title, durationSec } = workout;
            return { id, userId, title, durationSec };
        });
    }
}
