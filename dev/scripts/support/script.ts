import { constants } from 'node:os';
import path from 'node:path';

type CleanupTask = () => void | Promise<void>;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** A failure that the user can correct. `runScript` prints its message without a stack trace. */
export class ScriptError extends Error {}

const cleanupTasks: CleanupTask[] = [];
let isExiting = false;

/** Tasks run in reverse order of registration when the script ends, fails or is interrupted. */
export function registerCleanup(task: CleanupTask): void {
    cleanupTasks.push(task);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
    if (isExiting) return;
    isExiting = true;

    for (let task = cleanupTasks.pop(); task; task = cleanupTasks.pop()) {
        try {
            await task();
        } catch (error) {
            console.error(error);
        }
    }
    process.exit(exitCode);
}

/** Runs `main`, then the cleanup tasks, and exits with the code that `main` resolves to. */
export function runScript(main: () => Promise<number>): void {
    for (const signal of TERMINATION_SIGNALS) {
        process.on(signal, () => void exitAfterCleanup(128 + constants.signals[signal]));
    }
    // A closed pipe, as in `npm test | head`, must not leave child processes running.
    process.stdout.on('error', () => void exitAfterCleanup(1));

    main().then(exitAfterCleanup, (error: unknown) => {
        // Cleanup stops the child processes, which rejects whatever `main` was waiting for.
        if (!isExiting) console.error(error instanceof ScriptError ? error.message : error);
        return exitAfterCleanup(1);
    });
}
