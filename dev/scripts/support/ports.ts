import { randomInt } from 'node:crypto';

import getPort, { portNumbers } from 'get-port';

import { type EmulatorPorts, LOOPBACK_HOST } from '../../emulator-settings';
import { ScriptError } from './script';

/** Below the ephemeral range, where a client socket can take a port before its server starts. */
const PORT_RANGE = { min: 12_000, max: 32_000 };
const CANDIDATE_PORT_COUNT = 100;

/** The search starts at a random port, so that concurrent scripts choose different ones. */
export function findFreePort(): Promise<number> {
    const firstPort = randomInt(PORT_RANGE.min, PORT_RANGE.max);
    return getPort({
        host: LOOPBACK_HOST,
        port: portNumbers(firstPort, firstPort + CANDIDATE_PORT_COUNT),
    });
}

export async function findFreeEmulatorPorts(): Promise<EmulatorPorts> {
    return {
        authPort: await findFreePort(),
        firestorePort: await findFreePort(),
        functionsPort: await findFreePort(),
        stravaPort: await findFreePort(),
    };
}

export async function assertPortsFree(host: string, ports: number[]): Promise<void> {
    for (const port of ports) {
        if ((await getPort({ host, port })) !== port) {
            throw new ScriptError(`Port ${port} is in use; stop the process that listens on it.`);
        }
    }
}
