import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { createEmulatorEnvironment } from '../emulator-environment';
import { LOOPBACK_HOST } from '../emulator-settings';
import { startEmulators } from './support/emulator-suite';
import { findFreeEmulatorPorts } from './support/ports';
import { startProcess } from './support/processes';
import { runScript } from './support/script';
import { createTemporaryDirectory } from './support/temporary-directory';

/** In a run of a few minutes, the optimising compiler costs more CPU time than it saves. */
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const jestReportSchema = z.object({
    numPassedTests: z.int(),
    numFailedTests: z.int(),
    numRuntimeErrorTestSuites: z.int(),
});

/** A test file that cannot be loaded counts as one failure. */
async function printTestCounts(reportPath: string): Promise<void> {
    const report = jestReportSchema.parse(JSON.parse(await readFile(reportPath, 'utf8')));
    const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
    console.log(`${report.numPassedTests} passed, ${failedCount} failed`);
}

runScript(async () => {
    const ports = await findFreeEmulatorPorts();
    await startEmulators({ host: LOOPBACK_HOST, ...ports }, { env: { JAVA_TOOL_OPTIONS } });

    const reportPath = path.join(createTemporaryDirectory(), 'report.json');
    const jestArgs = ['--json', `--outputFile=${reportPath}`, ...process.argv.slice(2)];
    const jestProcess = startProcess('jest', jestArgs, { env: createEmulatorEnvironment(ports) });
    const exitCode = await jestProcess.exitCode;

    if (existsSync(reportPath)) await printTestCounts(reportPath);
    return exitCode;
});
