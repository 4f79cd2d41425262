import type { TextStyle } from 'react-native';

import type { FONT_ASSETS } from './fonts';

export const FONTS = {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extrabold: 'Inter_800ExtraBold',
    serif: 'Newsreader_400Regular',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Text follows the system's text size up to this multiple. */
export const MAX_FONT_SCALE = 2;

interface FontStyle extends Pick<TextStyle, 'letterSpacing' | 'fontVariant' | 'textTransform'> {
    fontFamily: string;
    fontSize: number;
    lineHeight: number;
}

function createNumberStyle(fontSize: number, lineHeight: number): FontStyle {
    return {
        fontFamily: FONTS.extrabold,
        fontSize,
        lineHeight,
        letterSpacing: -0.03 * fontSize,
        fontVariant: ['tabular-nums'],
    };
}

export const typography = {
    title: { fontFamily: FONTS.extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
    heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
    subheading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
    tabLabel: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
    axisLabel: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
    overline: {
        fontFamily: FONTS.bold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.7,
        textTransform: 'uppercase',
    },
    number: createNumberStyle(24, 30),
    numberLarge: createNumberStyle(36, 44),
    numberDisplay: createNumberStyle(56, 66),
    numberLiveCompact: createNumberStyle(80, 88),
    numberLive: createNumberStyle(112, 124),
    scripture: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
    scriptureMedium: { fontFamily: FONTS.serif, fontSize: 26, lineHeight: 34 },
    scriptureLarge: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 42 },
    scriptureDisplay: { fontFamily: FONTS.serif, fontSize: 44, lineHeight: 48 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof typography;
