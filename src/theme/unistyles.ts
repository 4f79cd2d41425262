import { StyleSheet } from 'react-native-unistyles';

import { darkColors, lightColors } from './colors';
import { typography } from './typography';

const SPACING_UNIT = 4;

const tokens = {
    typography,
    getSpacing: (unitCount: number): number => unitCount * SPACING_UNIT,
    radius: { small: 6, medium: 16, large: 22, card: 28, pill: 999 },
    size: { touchTarget: 44, button: 56 },
};

const themes = {
    dark: { ...tokens, colors: darkColors, isDark: true },
    light: { ...tokens, colors: lightColors, isDark: false },
};

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        dark: typeof themes.dark;
        light: typeof themes.light;
    }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
