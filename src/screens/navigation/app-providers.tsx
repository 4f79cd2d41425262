import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { Toast } from '@/components/overlays/toast';
import { i18n } from '@/locale';
import { ColorsContext } from '@/theme/colors-context';
import { FONT_ASSETS } from '@/theme/fonts';

import { QueryProvider } from './query-provider';

function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
    const { colors, isDark } = useUnistyles().theme;
    const baseTheme = isDark ? DarkTheme : DefaultTheme;

    return (
        <ThemeProvider
            value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
        >
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <ColorsContext value={colors}>{children}</ColorsContext>
        </ThemeProvider>
    );
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
    const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
    const isReady = hasLoadedFonts || fontError !== null;

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;

    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <I18nextProvider i18n={i18n}>
                    <AppThemeProvider>
                        <QueryProvider>{children}</QueryProvider>
                        <Toast />
                    </AppThemeProvider>
                </I18nextProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
