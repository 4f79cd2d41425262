import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale, below which two texts do not fit side by side. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** True if the system's text size is so large that a row must stack or drop its decoration. */
export function useIsLargeText(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
