import { DEFAULT_EMULATOR_PORTS, type EmulatorPorts } from './emulator-settings';

/** The environment variables that pass `ports` to a child process. */
export function createEmulatorEnvironment(ports: EmulatorPorts): Record<string, string> {
    return {
        EMULATOR_AUTH_PORT: String(ports.authPort),
        EMULATOR_FIRESTORE_PORT: String(ports.firestorePort),
        EMULATOR_FUNCTIONS_PORT: String(ports.functionsPort),
        EMULATOR_STRAVA_PORT: String(ports.stravaPort),
    };
}

/** Reads the variables of `createEmulatorEnvironment`; an unset variable has its default port. */
export function readEmulatorPorts(): EmulatorPorts {
    const { authPort, firestorePort, functionsPort, stravaPort } = DEFAULT_EMULATOR_PORTS;
    return {
        authPort: Number(process.env.EMULATOR_AUTH_PORT ?? authPort),
        firestorePort: Number(process.env.EMULATOR_FIRESTORE_PORT ?? firestorePort),
        functionsPort: Number(process.env.EMULATOR_FUNCTIONS_PORT ?? functionsPort),
        stravaPort: Number(process.env.EMULATOR_STRAVA_PORT ?? stravaPort),
    };
}
