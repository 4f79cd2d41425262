import type { ReactElement } from 'react';

import type { MediaStoreFactory } from '@/api';
import { registerApp } from '@/register-app';
import type { Services } from '@/services';

import { DevControls } from './dev-controls';
import { type DevState, watchStore } from './dev-state';
import type { EmulatorSettings } from './emulator-settings';
import type { FakeServices } from './fake-services';
import { installOfflineSwitch } from './offline-switch';
import { DevPanel } from './panel';
import { Simulator } from './simulation/simulator';

const TICK_INTERVAL_MS = 200;

interface DevAppDependencies {
    state: DevState;
    /** The fakes that the simulator drives. */
    fakes: FakeServices;
    /** The services that the app receives. */
    services: Services;
    firebase: EmulatorSettings;
    createMediaStore?: MediaStoreFactory;
}

/** Registers the app with the dev panel above it, and starts the simulator. */
export function registerDevApp({
    state,
    fakes,
    services,
    firebase,
    createMediaStore,
}: DevAppDependencies): void {
    const { host, ...ports } = firebase.emulators;
    const offlineSwitch = installOfflineSwitch(
        Object.values(ports).map((port) => `http://${host}:${port}`),
    );
    watchStore(state.settings, ({ isOffline }) => offlineSwitch.setOffline(isOffline));

    function Overlay(): ReactElement {
        return <DevPanel controls={controls} />;
    }

    const runtime = registerApp({ services, firebase, createMediaStore }, Overlay);
    const simulator = new Simulator({
        state,
        services: fakes,
        getRecorder: () => runtime.store.getState().session?.recorder,
    });
    const controls = new DevControls(state, runtime, fakes, simulator);

    globalThis.unwearyDev = controls;
    setInterval(() => simulator.runTick(TICK_INTERVAL_MS), TICK_INTERVAL_MS);
}
