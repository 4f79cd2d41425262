import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type OutputFile, type Plugin } from 'esbuild';

import { registerCleanup, ROOT_DIRECTORY, ScriptError } from './script';

async function writeFileIfChanged(file: OutputFile): Promise<void> {
    const currentText = await readFile(file.path, 'utf8').catch(() => null);
    if (currentText === file.text) return;

    await mkdir(path.dirname(file.path), { recursive: true });
    await writeFile(file.path, file.text);
}

/** Every running Functions emulator restarts its workers when the bundle is written. */
const writeChangedFilesPlugin: Plugin = {
    name: 'write-changed-files',
    setup(build) {
        build.onEnd(async ({ outputFiles = [] }) => {
            await Promise.all(outputFiles.map(writeFileIfChanged));
        });
    },
};

/** Bundles dev/functions for the Functions emulator, and again on each change if `shouldWatch`. */
export async function bundleDevFunctions(shouldWatch: boolean): Promise<void> {
    const buildContext = await context({
        absWorkingDir: ROOT_DIRECTORY,
        entryPoints: ['dev/functions/index.ts'],
        outfile: 'dev/functions/lib/index.js',
        bundle: true,
        platform: 'node',
        external: ['firebase-admin', 'firebase-functions'],
        write: false,
        plugins: [writeChangedFilesPlugin],
    });
    // Not awaited: Ctrl-C also ends the esbuild process, and `dispose` then never settles.
    registerCleanup(() => void buildContext.dispose());

    await buildContext.rebuild().catch(() => {
        throw new ScriptError('Cannot bundle dev/functions; see the errors above.');
    });
    if (shouldWatch) await buildContext.watch();
}
