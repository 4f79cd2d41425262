import type { FirebaseSettings } from '@/api';

import firebaseConfig from '../firebase.dev.json';

export interface EmulatorPorts {
    authPort: number;
    firestorePort: number;
    functionsPort: number;
    stravaPort: number;
}

export interface EmulatorAddress extends EmulatorPorts {
    host: string;
}

export interface EmulatorSettings extends FirebaseSettings {
    emulators: EmulatorAddress;
}

/** The `demo-` prefix makes the Firebase CLI run without an account or a real project. */
export const PROJECT_ID = 'demo-unweary';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_EMULATOR_PORTS: EmulatorPorts = {
    authPort: firebaseConfig.emulators.auth.port,
    firestorePort: firebaseConfig.emulators.firestore.port,
    functionsPort: firebaseConfig.emulators.functions.port,
    stravaPort: 9310,
};

export function createEmulatorSettings(emulators: EmulatorAddress): EmulatorSettings {
    return {
        options: { apiKey: 'demo-api-key', projectId: PROJECT_ID, appId: 'demo-app-id' },
        emulators,
    };
}
