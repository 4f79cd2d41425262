import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { createEmulatorEnvironment } from '../emulator-environment';
import { type EmulatorPorts, LOOPBACK_HOST } from '../emulator-settings';
import { seedEmulators } from '../seed';
import { startEmulators } from './support/emulator-suite';
import { runExpo } from './support/expo';
import { findFreeEmulatorPorts, findFreePort } from './support/ports';
import { assertEmulatorPrerequisites, findChromiumPath } from './support/prerequisites';
import { startProcess } from './support/processes';
import { runScript } from './support/script';
import { createTemporaryDirectory } from './support/temporary-directory';

async function startSeededEmulators(): Promise<EmulatorPorts> {
    const ports = await findFreeEmulatorPorts();
    await startEmulators({ host: LOOPBACK_HOST, ...ports });
    await seedEmulators(ports);
    return ports;
}

/** Serves a static web export of the dev entry, and returns its URL. */
async function servePreview(): Promise<string> {
    const outputDirectory = createTemporaryDirectory();
    await runExpo([
        'export',
        '--platform=web',
        '--no-minify',
        `--output-dir=${outputDirectory}`,
        'dev',
    ]);

    const port = await findFreePort();
    // Font assets are exported to paths that contain dots.
    const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
    return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns the environment variables that tell the tests where the servers are. */
async function startServers(): Promise<Record<string, string>> {
    assertEmulatorPrerequisites();
    const [ports, previewUrl] = await Promise.all([startSeededEmulators(), servePreview()]);
    return { ...createEmulatorEnvironment(ports), PREVIEW_URL: previewUrl };
}

runScript(async () => {
    const chromiumPath = findChromiumPath();
    const serverEnvironment = process.env.PREVIEW_URL ? {} : await startServers();

    const env = { ...serverEnvironment, CHROMIUM_PATH: chromiumPath };
    return startProcess('playwright', ['test', ...process.argv.slice(2)], { env }).exitCode;
});
