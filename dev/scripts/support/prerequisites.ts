import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import which from 'which';

import { ScriptError } from './script';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(command: string): string | null {
    return which.sync(command, { nothrow: true });
}

export function assertEmulatorPrerequisites(): void {
    if (!findOnPath('firebase')) {
        throw new ScriptError(
            'The Firebase CLI is not on PATH; install it with `npm install -g firebase-tools`.',
        );
    }
    // macOS has a `java` launcher on PATH even when no JDK is installed.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new ScriptError('Java is not on PATH; install JDK 21 or later for the emulators.');
    }
}

export function findChromiumPath(): string {
    const configuredPath = process.env.CHROMIUM_PATH;
    if (configuredPath && !existsSync(configuredPath)) {
        throw new ScriptError(`CHROMIUM_PATH does not exist: ${configuredPath}`);
    }

    const chromiumPath = configuredPath || CHROMIUM_COMMANDS.map(findOnPath).find(Boolean);
    if (!chromiumPath) {
        throw new ScriptError('Chromium is not on PATH; install it or set CHROMIUM_PATH.');
    }
    return chromiumPath;
}
