import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SIZE = { width: 360, height: 700 };

/** True for windows such as 320 × 693 and 375 × 667, which need a denser layout. */
export function useIsSmallPhone(): boolean {
    const { width, height } = useWindowDimensions();
    return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
