import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { findDevModules } from './support/bundle-modules';
import { runExpo } from './support/expo';
import { runScript, ScriptError } from './support/script';
import { createTemporaryDirectory } from './support/temporary-directory';

const PLATFORMS = ['ios', 'android'];

/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readModulePaths(bundleDirectory: string): Promise<string[]> {
    const fileNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
    const texts = await Promise.all(
        fileNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')),
    );
    return texts.flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

runScript(async () => {
    const outputDirectory = createTemporaryDirectory();
    await runExpo([
        'export',
        ...PLATFORMS.map((platform) => `--platform=${platform}`),
        ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
        `--output-dir=${outputDirectory}`,
        '--source-maps',
    ]);

    for (const platform of PLATFORMS) {
        const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
        const modulePaths = await readModulePaths(bundleDirectory);
        const devModules = findDevModules(modulePaths);
        if (devModules.length > 0) {
            throw new ScriptError(`The ${platform} bundle contains ${devModules.join(', ')}.`);
        }
        console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or tests/`);
    }
    return 0;
});
