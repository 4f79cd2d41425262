import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import firebaseConfig from '../../../firebase.dev.json';
import { createEmulatorEnvironment } from '../../emulator-environment';
import { type EmulatorAddress, LOOPBACK_HOST, PROJECT_ID } from '../../emulator-settings';
import { startFakeStrava } from '../../strava/server';
import { bundleDevFunctions } from './functions-bundle';
import { findFreePort } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { type RunningProcess, startProcess } from './processes';
import { registerCleanup, ROOT_DIRECTORY, ScriptError } from './script';
import { createTemporaryDirectory } from './temporary-directory';

export interface EmulatorOptions {
    shouldWatchFunctions?: boolean;
    /** Added to the environment of the emulators. */
    env?: Record<string, string>;
    /** Receives each line that the emulators print after they are ready. */
    onOutput?(line: string): void;
}

const READY_MESSAGE = 'All emulators ready';
const DEBUG_LOG_LINE_COUNT = 30;

/**
 * The CLI takes addresses only from its configuration file, and refuses sources outside the
 * directory of that file. Each instance therefore gets a copy of firebase.dev.json in the root.
 */
async function writeInstanceConfig(address: EmulatorAddress): Promise<string> {
    const { host, authPort, firestorePort, functionsPort } = address;
    const emulators = {
        ...firebaseConfig.emulators,
        auth: { host, port: authPort },
        firestore: { host, port: firestorePort, websocketPort: await findFreePort() },
        functions: { host, port: functionsPort },
        hub: { host: LOOPBACK_HOST, port: await findFreePort() },
        logging: { host: LOOPBACK_HOST, port: await findFreePort() },
        eventarc: { host: LOOPBACK_HOST, port: await findFreePort() },
        tasks: { host: LOOPBACK_HOST, port: await findFreePort() },
    };

    const configPath = path.join(ROOT_DIRECTORY, `firebase.${process.pid}.tmp.json`);
    registerCleanup(() => rm(configPath, { force: true }));
    await writeFile(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
    return configPath;
}

function watchOutput({ child }: RunningProcess, listener: (line: string) => void): void {
    for (const input of [child.stdout, child.stderr]) {
        if (input) createInterface({ input }).on('line', listener);
    }
}

function waitUntilReady(cli: RunningProcess, { onOutput }: EmulatorOptions): Promise<void> {
    const startupLines: string[] = [];
    let isReady = false;

    return new Promise((resolve, reject) => {
        watchOutput(cli, (line) => {
            if (isReady) return onOutput?.(line);
            startupLines.push(line);
            isReady = line.includes(READY_MESSAGE);
            if (isReady) resolve();
        });
        cli.child.once('close', () => {
            reject(new Error(`${startupLines.join('\n')}\nThe emulators failed to start.`));
        });
    });
}

/** The CLI writes the cause of an unexpected error only to its debug log. */
async function readDebugLogEnd(instanceDirectory: string): Promise<string> {
    const logPath = path.join(instanceDirectory, 'firebase-debug.log');
    const text = await readFile(logPath, 'utf8').catch(() => '');
    return text.split('\n').slice(-DEBUG_LOG_LINE_COUNT).join('\n');
}

async function startStravaServer({
    host,
    stravaPort,
    functionsPort,
}: EmulatorAddress): Promise<void> {
    const functionsUrl = `http://${LOOPBACK_HOST}:${functionsPort}/${PROJECT_ID}/us-central1`;
    const webhookUrl = `${functionsUrl}/receiveStravaEvent`;
    const server = await startFakeStrava({ host, port: stravaPort, webhookUrl });
    registerCleanup(server.close);
}

/** Resolves when the Firebase emulators and the fake Strava server accept requests at `address`. */
export async function startEmulators(
    address: EmulatorAddress,
    options: EmulatorOptions = {},
): Promise<RunningProcess> {
    assertEmulatorPrerequisites();

    console.log('Starting the Firebase emulators...');
    await bundleDevFunctions(options.shouldWatchFunctions ?? false);
    await startStravaServer(address);
    const configPath = await writeInstanceConfig(address);
    // The CLI writes logs to its working directory and a locator file for PROJECT_ID to TMPDIR.
    const instanceDirectory = createTemporaryDirectory();

    const cli = startProcess(
        'firebase',
        [
            'emulators:start',
            '--only=auth,firestore,functions',
            `--project=${PROJECT_ID}`,
            `--config=${configPath}`,
        ],
        {
            cwd: instanceDirectory,
            stdio: ['ignore', 'pipe', 'pipe'],
            // Keeps the terminal's SIGINT from the CLI, which skips its shutdown on a second one.
            detached: true,
            env: {
                ...createEmulatorEnvironment(address),
                TMPDIR: instanceDirectory,
                FUNCTIONS_DISCOVERY_TIMEOUT: '60',
                METADATA_SERVER_DETECTION: 'none',
                NO_UPDATE_NOTIFIER: '1',
                ...options.env,
            },
        },
    );
    await waitUntilReady(cli, options).catch(async (error: Error) => {
        throw new ScriptError(`${await readDebugLogEnd(instanceDirectory)}${error.message}`);
    });
    return cli;
}
