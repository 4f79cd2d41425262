export const darkColors = {
    background: '#0A0A0A',
    surface: '#171717',
    surfaceRaised: '#262626',
    border: '#404040',
    text: '#FFFFFF',
    textMuted: '#A3A3A3',
    /** For fills. Text and lines use `accentText`, which keeps its contrast on `background`. */
    accent: '#FFC53D',
    onAccent: '#0A0A0A',
    accentText: '#FFC53D',
    success: '#4ADE80',
    danger: '#FF6B6B',
    info: '#7AA7FF',
    warning: '#FF9248',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
    background: '#FFFFFF',
    surface: '#F5F5F4',
    surfaceRaised: '#E7E5E4',
    border: '#D4D4D4',
    text: '#0A0A0A',
    textMuted: '#636363',
    accent: '#FFC53D',
    onAccent: '#0A0A0A',
    accentText: '#8F5B00',
    success: '#15753A',
    danger: '#C62828',
    info: '#2557C7',
    warning: '#C2410C',
};

/** The stops of the radial gradient on brand screens, from the top edge outward. */
export const BRAND_GRADIENT_COLORS = ['#7A4E0A', '#2A1C08', darkColors.background] as const;

/** Each has a contrast above 4.5 with white initials. */
export const AVATAR_COLORS = ['#3B4A6B', '#2F5D50', '#54406B', '#6B4A3B', '#6B3B4F', '#35596B'];
