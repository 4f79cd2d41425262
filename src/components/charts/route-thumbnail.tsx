import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { NormalizedRoute } from '@/domain/schema';
import { useColors } from '@/theme/colors-context';

import { fitRoute } from './route-geometry';

export function RouteThumbnail({
    lines,
    size,
}: {
    lines: NormalizedRoute;
    size: number;
}): ReactElement {
    const colors = useColors();
    const { path } = fitRoute(lines, { width: size, height: size }, size / 6);

    return (
        <Svg aria-hidden width={size} height={size}>
            <Path
                d={path}
                fill="none"
                stroke={colors.accentText}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
