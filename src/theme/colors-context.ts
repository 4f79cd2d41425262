import { createContext, use } from 'react';

import { type Colors, darkColors } from './colors';

/**
 * The colours of the current surface: the theme's, or the dark set on a brand screen. Unistyles'
 * `ScopedTheme` cannot do this, because it misses components that mount after its own render.
 */
export const ColorsContext = createContext<Colors>(darkColors);

export function useColors(): Colors {
    return use(ColorsContext);
}
