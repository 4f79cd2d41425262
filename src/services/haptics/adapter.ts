import * as Haptics from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import type { HapticPattern, HapticsService } from '.';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createHapticsAdapter(): HapticsService {
    return {
        playPattern(pattern) {
            // iOS ignores haptic generators while the app is in the background.
            if (AppState.currentState === 'background') return Vibration.vibrate();

            PLAYERS[pattern]().catch((error: unknown) => {
                console.warn(`Haptic pattern "${pattern}" failed`, error);
            });
        },
    };
}
