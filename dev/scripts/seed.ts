import { readEmulatorPorts } from '../emulator-environment';
import { LOOPBACK_HOST } from '../emulator-settings';
import { seedEmulators } from '../seed';
import { runScript, ScriptError } from './support/script';

runScript(async () => {
    const ports = readEmulatorPorts();
    await fetch(`http://${LOOPBACK_HOST}:${ports.authPort}`).catch(() => {
        throw new ScriptError(
            'The emulators are not running; start them with `npm run emulators`.',
        );
    });

    await seedEmulators(ports);
    return 0;
});
