import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';

import { registerCleanup, ROOT_DIRECTORY } from './script';

export interface ProcessOptions extends Omit<SpawnOptions, 'env'> {
    /** Added to the environment of this process. */
    env?: Record<string, string>;
}

export interface RunningProcess {
    child: ChildProcess;
    /** Resolves when the process ends; 1 if a signal ended it or it could not start. */
    exitCode: Promise<number>;
}

const STOP_TIMEOUT_MS = 20_000;

async function stopProcess({ child, exitCode }: RunningProcess): Promise<void> {
    child.kill('SIGINT');
    const timeout = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exitCode;
    clearTimeout(timeout);
}

/** Starts a child process that is stopped when the script ends. */
export function startProcess(
    command: string,
    args: string[],
    options: ProcessOptions = {},
): RunningProcess {
    const child = spawn(command, args, {
        cwd: ROOT_DIRECTORY,
        stdio: 'inherit',
        ...options,
        env: { ...process.env, ...options.env },
    });
    const exitCode = new Promise<number>((resolve) => {
        child.once('exit', (code) => resolve(code ?? 1));
        child.once('error', (error) => {
            console.error(`Cannot start ${command}: ${error.message}`);
            resolve(1);
        });
    });

    const runningProcess = { child, exitCode };
    registerCleanup(() => stopProcess(runningProcess));
    return runningProcess;
}
