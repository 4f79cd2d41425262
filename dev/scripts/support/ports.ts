import getPort from 'get-port';

import { type EmulatorPorts, LOOPBACK_HOST } from '../../emulator-settings';
import { ScriptError } from './script';

export function findFreePort(): Promise<number> {
    return getPort({ host: LOOPBACK_HOST });
}

export async function findFreeEmulatorPorts(): Promise<EmulatorPorts> {
    return {
        authPort: await findFreePort(),
        firestorePort: await findFreePort(),
        functionsPort: await findFreePort(),
    };
}

export async function assertPortsFree(host: string, ports: number[]): Promise<void> {
    for (const port of ports) {
        if ((await getPort({ host, port })) !== port) {
            throw new ScriptError(`Port ${port} is in use; stop the process that listens on it.`);
        }
    }
}
