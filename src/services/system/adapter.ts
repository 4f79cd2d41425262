import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Appearance, AppState, type AppStateStatus, Platform } from 'react-native';

import type { SystemService } from '.';
import type { Unsubscribe } from '../listeners';

function watchAppState(expectedState: AppStateStatus, listener: () => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === expectedState) listener();
    });
    return () => subscription.remove();
}

/** On Android both calls reject without a current activity, which must not fail `task`. */
async function keepAwakeDuring(task: () => Promise<void>): Promise<void> {
    await activateKeepAwakeAsync().catch(console.warn);
    try {
        await task();
    } finally {
        await deactivateKeepAwake().catch(console.warn);
    }
}

export function createSystemAdapter(): SystemService {
    return {
        openAppSettings: openSettings,
        openLocationSettings: () =>
            Platform.OS === 'android'
                ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
                : openSettings(),
        overrideColorScheme: (colorScheme) =>
            Appearance.setColorScheme(colorScheme ?? 'unspecified'),
        keepAwakeDuring,
        watchForeground: (listener) => watchAppState('active', listener),
        watchBackground: (listener) => watchAppState('background', listener),
    };
}
