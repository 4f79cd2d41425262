import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useColors } from '@/theme/colors-context';

import type { RouteGeometry } from './route-geometry';

/** SVG elements: a ring at `start` and a dot at `end`. */
export function RouteEndpoints({ start, end }: Pick<RouteGeometry, 'start' | 'end'>): ReactElement {
    const colors = useColors();

    return (
        <>
            <Circle
                cx={start[0]}
                cy={start[1]}
                r={6}
                fill={colors.background}
                stroke={colors.text}
                strokeWidth={3}
            />
            <Circle cx={end[0]} cy={end[1]} r={6.5} fill={colors.text} />
        </>
    );
}
