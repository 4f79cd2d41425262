import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

/** Formats `source` with Prettier, so that the generated file passes `npm run format:check`. */
export async function writeFormattedFile(filePath: string, source: string): Promise<void> {
    const options = await resolveConfig(filePath);
    await writeFile(filePath, await format(source, { ...options, filepath: filePath }));
}
