import { parseArgs } from 'node:util';

import { DEFAULT_EMULATOR_PORTS, LOOPBACK_HOST } from '../emulator-settings';
import { seedEmulators } from '../seed';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';
import { startEmulators } from './support/emulator-suite';
import { startExpo } from './support/expo';
import { assertPortsFree } from './support/ports';
import { runScript } from './support/script';

const METRO_PORT = 8081;
const ALL_INTERFACES_HOST = '0.0.0.0';

function printSummary(isLan: boolean): void {
    const phoneHint = isLan
        ? 'open a development build and scan the QR code below'
        : 'restart with `npm run dev -- --lan`';
    const lines = [
        `Browser preview  http://${LOOPBACK_HOST}:${METRO_PORT}`,
        `Phone            ${phoneHint}`,
        '',
        `Test logins, with the password ${TEST_PASSWORD}`,
        ...Object.values(TEST_LOGINS).map(
            ({ email, description }) => `  ${email.padEnd(24)}${description}`,
        ),
    ];
    console.log(`\n${lines.join('\n')}\n`);
}

runScript(async () => {
    const { lan: isLan } = parseArgs({
        options: { lan: { type: 'boolean', default: false } },
    }).values;
    const host = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

    await assertPortsFree(host, [METRO_PORT, ...Object.values(DEFAULT_EMULATOR_PORTS)]);
    const emulators = await startEmulators(
        { host, ...DEFAULT_EMULATOR_PORTS },
        { shouldWatchFunctions: true, onOutput: console.log },
    );
    await seedEmulators(DEFAULT_EMULATOR_PORTS);

    printSummary(isLan);
    const hostFlag = isLan ? '--lan' : '--localhost';
    const metro = startExpo(['start', 'dev', '--dev-client', hostFlag, `--port=${METRO_PORT}`]);
    return Promise.race([metro.exitCode, emulators.exitCode]);
});
