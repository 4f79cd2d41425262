import { randomUUID } from 'node:crypto';

import { act, cleanupAsync } from '@testing-library/react-native';
import CheapRuler from 'cheap-ruler';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createProfile } from '@/crud/profile';
import type { Units } from '@/domain/schema';
import { RuntimeContext } from '@/hooks/use-runtime';
import { type AppRuntime, createAppRuntime } from '@/session';
import { updateDevicePreferences } from '@/storage/device-preferences';

import { disposeRuntime } from '../../dev/dispose-runtime';
import { createFakeServices, type FakeServices } from '../../dev/fake-services';
import { FakeAppleAuth } from '../../dev/fakeAppleAuth';
import { TEST_PASSWORD } from '../../dev/test-logins';
import { waitForState } from '../../dev/wait-for-state';
import { getEmulatorSettings } from './emulators';

/** The services of one phone. Its storage outlives each launch of the app. */
export interface TestDevice extends FakeServices {
    appleAuth: FakeAppleAuth;
}

interface Movement {
    distanceM: number;
    speedMps: number;
    /** Reaches the recording only if a sensor is paired. */
    hr?: number;
}

const ROUTES_DIRECTORY = './src/routes';
const START_POSITION: [lng: number, lat: number] = [-89.6, 39.8];

const ruler = new CheapRuler(START_POSITION[1], 'meters');
const totalDistancesM = new WeakMap<TestDevice, number>();
let launchedRuntime: AppRuntime | null = null;

function createRuntime(device: TestDevice) {
    return createAppRuntime({ services: device, firebase: getEmulatorSettings() });
}

export function createUniqueEmail() {
    return `${randomUUID()}@example.com`;
}

/** Each device has its own Apple ID, because all tests share the Auth emulator. */
export function createTestDevice(): TestDevice {
    const appleAuth = new FakeAppleAuth();
    appleAuth.userId = randomUUID();
    appleAuth.email = createUniqueEmail();
    return { ...createFakeServices(), appleAuth };
}

/** Ends the app's process. It runs after each test. */
export async function closeApp() {
    await cleanupAsync();
    if (launchedRuntime) await disposeRuntime(launchedRuntime);
    launchedRuntime = null;
}

/** Closes the running app first, because expo-router keeps its state in a global store. */
export async function launchApp(device: TestDevice, { initialUrl = '/' } = {}) {
    if (launchedRuntime) await closeApp();
    const runtime = createRuntime(device);
    launchedRuntime = runtime;

    function Wrapper({ children }: { children: ReactNode }) {
        // renderRouter has just enabled fake timers, and the app must not schedule one of them.
        jest.useRealTimers();
        return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
    }

    renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Wrapper });
    return runtime;
}

/** Creates an account that is onboarded, uploaded and signed in at the next launch on `device`. */
export async function signUpAthlete(
    device: TestDevice,
    { units = 'mi', hasPairedSensor = false }: { units?: Units; hasPairedSensor?: boolean } = {},
) {
    const athlete = {
        email: createUniqueEmail(),
        password: TEST_PASSWORD,
        displayName: 'Test Athlete',
    };
    const runtime = createRuntime(device);
    try {
        await runtime.auth.signUpWithEmail(athlete.email, athlete.password);
        const session = await waitForState(runtime.store, (state) => state.session);

        createProfile(session, { displayName: athlete.displayName, units });
        updateDevicePreferences(runtime.deviceStorage, { hasSeenPermissionPrompts: true });
        if (hasPairedSensor) await runtime.heartRateMonitor.pairSensor(device.heartRate.sensors[0]);

        await waitForState(
            session.syncStore,
            (state) => state.pendingCount === 0 && state.hasLoadedWorkouts,
        );
        return { ...athlete, userId: session.userId };
    } finally {
        await disposeRuntime(runtime);
    }
}

/**
 * Moves `device` north from its last position, with one fix now and one for each second of the
 * fake clock. The duration is `distanceM / speedMps`, rounded to a whole second.
 */
export function simulateMovement(device: TestDevice, { distanceM, speedMps, hr }: Movement) {
    const startDistanceM = totalDistancesM.get(device) ?? 0;
    const durationSec = Math.max(1, Math.round(distanceM / speedMps));
    totalDistancesM.set(device, startDistanceM + distanceM);

    function emitFix(elapsedSec: number) {
        const northM = startDistanceM + (distanceM * elapsedSec) / durationSec;
        const [lng, lat] = ruler.offset(START_POSITION, 0, northM);
        const timestampMs = device.clock.getWallTimeMs();
        if (hr !== undefined) device.heartRate.emitMeasurement(hr);
        device.location.emitSamples([{ timestampMs, lat, lng, altM: 180, accuracyM: 5 }]);
    }

    act(() => {
        emitFix(0);
        for (let elapsedSec = 1; elapsedSec <= durationSec; elapsedSec++) {
            device.clock.advanceTime(1000);
            emitFix(elapsedSec);
        }
    });
}

// Routes load lazily, and without a transform cache that takes longer than `findBy` waits.
beforeAll(() => {
    const loadRoute = getMockContext(ROUTES_DIRECTORY);
    loadRoute.keys().forEach((key) => loadRoute(key));
});

afterEach(closeApp);
