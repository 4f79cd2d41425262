import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useColors } from '@/theme/colors-context';

const LOGO_PATH =
    'M16.5 44.68A22 22 0 1 1 31.5 44.68C28 37 26.2 29.5 26 22H33V18H26V10H22V18H15V22H22C21.8 29.5 20 37 16.5 44.68Z';

export function Logo({ size }: { size: number }): ReactElement {
    const colors = useColors();

    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
            <Path d={LOGO_PATH} fill={colors.accent} />
        </Svg>
    );
}
