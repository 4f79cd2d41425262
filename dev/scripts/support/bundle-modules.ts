const PRODUCTION_ENTRY_PATH = '/index.ts';
const DEV_MODULE_PATTERN = /^\/(dev|tests)\//;

/** `modulePaths` are the `sources` of a bundle's source map, which start at the project root. */
export function findDevModules(modulePaths: string[]): string[] {
    // Paths in another format would match no pattern, and every bundle would pass.
    if (!modulePaths.includes(PRODUCTION_ENTRY_PATH)) {
        throw new Error(`modulePaths must include "${PRODUCTION_ENTRY_PATH}"`);
    }
    return modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
}
