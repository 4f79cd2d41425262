import { DEFAULT_EMULATOR_PORTS, LOOPBACK_HOST } from '../emulator-settings';
import { startEmulators } from './support/emulator-suite';
import { assertPortsFree } from './support/ports';
import { runScript } from './support/script';

runScript(async () => {
    await assertPortsFree(LOOPBACK_HOST, Object.values(DEFAULT_EMULATOR_PORTS));
    const emulators = await startEmulators(
        { host: LOOPBACK_HOST, ...DEFAULT_EMULATOR_PORTS },
        { shouldWatchFunctions: true, onOutput: console.log },
    );
    console.log('The emulators are ready. Ctrl-C stops them.');
    return emulators.exitCode;
});
