import { browserLocalPersistence } from 'firebase/auth';

import { createAudioAdapter } from '@/services/audio/adapter';
import { createClockAdapter } from '@/services/clock/adapter';
import { createImagePickerAdapter } from '@/services/image-picker/adapter';
import { createKeyValueAdapter } from '@/services/key-value/adapter';

import { openDevState } from '../dev-state';
import { createEmulatorSettings, DEFAULT_EMULATOR_PORTS } from '../emulator-settings';
import { FakeAppleAuth } from '../fakeAppleAuth';
import { fakeDateTimePicker } from '../fakeDateTimePicker';
import { FakeFiles } from '../fakeFiles';
import { registerDevApp } from '../register-dev-app';
import { createSimulatedServices } from '../simulation/simulated-services';
import { popupAuthBrowser } from './auth-popup';
import { openBrowserFileTable } from './file-table';
import { installFontScaling } from './font-scaling';
import { browserSharing } from './sharing';
import { installBrowserWorkarounds } from './workarounds';

installBrowserWorkarounds();
installFontScaling();

const keyValue = createKeyValueAdapter();
const state = openDevState(keyValue);
state.settings.setState({ isLocationSimulated: true });

const fakes = createSimulatedServices(state, createClockAdapter());
const ports = globalThis.unwearyEmulatorPorts ?? DEFAULT_EMULATOR_PORTS;

registerDevApp({
    state,
    fakes,
    services: {
        ...fakes,
        appleAuth: new FakeAppleAuth(),
        audio: createAudioAdapter(),
        authBrowser: popupAuthBrowser,
        dateTimePicker: fakeDateTimePicker,
        files: new FakeFiles(openBrowserFileTable()),
        imagePicker: createImagePickerAdapter(),
        keyValue,
        sharing: browserSharing,
    },
    firebase: {
        ...createEmulatorSettings({ host: window.location.hostname, ...ports }),
        authPersistence: browserLocalPersistence,
    },
});
