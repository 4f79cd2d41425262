import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import type { SystemService } from '.';

export function createSystemAdapter(): SystemService {
    return {
        openAppSettings: openSettings,
        watchForeground(listener) {
            const subscription = AppState.addEventListener('change', (state) => {
                if (state === 'active') listener();
            });
            return () => subscription.remove();
        },
    };
}
