import { type RunningProcess, startProcess } from './processes';
import { ScriptError } from './script';

/** Starts the Expo CLI without the requests that need the internet or an Expo account. */
export function startExpo(args: string[]): RunningProcess {
    return startProcess('expo', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });
}

export async function runExpo(args: string[]): Promise<void> {
    const exitCode = await startExpo(args).exitCode;
    if (exitCode !== 0) throw new ScriptError(`expo ${args[0]} exited with code ${exitCode}.`);
}
