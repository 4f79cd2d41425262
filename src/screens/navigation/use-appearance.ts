import { useLayoutEffect } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';

import { useDevicePreferences } from '@/hooks/use-device-preferences';
import { useServices } from '@/hooks/use-runtime';

/** Applies the appearance setting to the theme and to system views such as the keyboard. */
export function useAppearance(): void {
    const { system } = useServices();
    const { appearance } = useDevicePreferences();

    useLayoutEffect(() => {
        system.overrideColorScheme(appearance === 'system' ? null : appearance);
        UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
        if (appearance !== 'system') UnistylesRuntime.setTheme(appearance);
    }, [appearance, system]);
}
