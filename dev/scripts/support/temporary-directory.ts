import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './script';

/** Creates a directory that is deleted when the script ends. */
export async function createTemporaryDirectory(): Promise<string> {
    const directory = await mkdtemp(path.join(tmpdir(), 'unweary-'));
    registerCleanup(() => rm(directory, { recursive: true, force: true }));
    return directory;
}
