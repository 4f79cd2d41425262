import { readEmulatorPorts } from '../../dev/emulator-environment';
import {
    createEmulatorSettings,
    type EmulatorSettings,
    LOOPBACK_HOST,
} from '../../dev/emulator-settings';

/** The emulators that the test script started, or else those on the default ports. */
export function getEmulatorSettings(): EmulatorSettings {
    return createEmulatorSettings({ host: LOOPBACK_HOST, ...readEmulatorPorts() });
}
