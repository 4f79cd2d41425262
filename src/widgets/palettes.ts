import { type Colors, darkColors, lightColors } from '@/theme/colors';

type PaletteColorName = 'background' | 'text' | 'textMuted' | 'accentText' | 'bar' | 'barMuted';

export type Palette = Record<PaletteColorName, `#${string}`>;
export type Palettes = Record<'light' | 'dark' | 'accent', Palette>;

function createPalette({
    background,
    text,
    textMuted,
    accentText,
    accent,
    border,
}: Colors): Palette {
    return { background, text, textMuted, accentText, bar: accent, barMuted: border } as Palette;
}

const { accent, onAccent } = darkColors;

export const PALETTES: Palettes = {
    light: createPalette(lightColors),
    dark: createPalette(darkColors),
    accent: createPalette({
        ...darkColors,
        background: accent,
        text: onAccent,
        textMuted: onAccent,
        accentText: onAccent,
        accent: onAccent,
        // An alpha of 25%.
        border: `${onAccent}40`,
    }),
};
