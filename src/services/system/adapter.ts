import { openSettings } from 'expo-linking';
import { Appearance, AppState } from 'react-native';

import type { SystemService } from '.';

export function createSystemAdapter(): SystemService {
    return {
        openAppSettings: openSettings,
        overrideColorScheme: (colorScheme) =>
            Appearance.setColorScheme(colorScheme ?? 'unspecified'),
        watchForeground(listener) {
            const subscription = AppState.addEventListener('change', (state) => {
                if (state === 'active') listener();
            });
            return () => subscription.remove();
        },
    };
}
