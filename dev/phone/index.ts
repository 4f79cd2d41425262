// First, because nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import Constants from 'expo-constants';

import { createFirestoreMediaStore } from '@/api';
import { createAdapters } from '@/services/adapters';

import { openDevState } from '../dev-state';
import {
    createEmulatorSettings,
    DEFAULT_EMULATOR_PORTS,
    LOOPBACK_HOST,
} from '../emulator-settings';
import { FakeMedia } from '../fakeMedia';
import { registerDevApp } from '../register-dev-app';
import { createSimulatedServices } from '../simulation/simulated-services';
import { createSwitchableServices } from './switchable-services';

const adapters = createAdapters();
const state = openDevState(adapters.keyValue);
const fakes = createSimulatedServices(state, adapters.clock);

// The emulators run on the computer that serves the bundle.
const [host] = (Constants.expoConfig?.hostUri ?? LOOPBACK_HOST).split(':');

registerDevApp({
    state,
    fakes,
    services: createSwitchableServices(adapters, fakes, state.settings),
    firebase: createEmulatorSettings({ host, ...DEFAULT_EMULATOR_PORTS }),
    createMediaStore: (dependencies) =>
        new FakeMedia(dependencies.files, createFirestoreMediaStore(dependencies)),
});
