import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './script';

/** Creates a directory that is deleted when the script ends. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(path.join(tmpdir(), 'unweary-'));
    registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}
