import type { ReactElement } from 'react';
import { G, Path, Svg } from 'react-native-svg';

import { RouteEndpoints } from '@/components/charts/route-endpoints';
import { fitRoute, tracePartialRoute } from '@/components/charts/route-geometry';
import type { NormalizedRoute } from '@/domain/schema';
import { useColors } from '@/theme/colors-context';

interface VideoRouteProps {
    lines: NormalizedRoute;
    size: { width: number; height: number };
    /** The share of the route that is drawn. */
    fraction: number;
}

export function VideoRoute({ lines, size, fraction }: VideoRouteProps): ReactElement {
    const colors = useColors();
    const geometry = fitRoute(lines, size, 10);
    const { path, end } = tracePartialRoute(geometry, fraction);

    return (
        <Svg {...size}>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d={geometry.path} stroke={colors.text} strokeOpacity={0.22} strokeWidth={3} />
                <Path d={path} stroke={colors.accent} strokeOpacity={0.18} strokeWidth={12} />
                <Path d={path} stroke={colors.accent} strokeWidth={4} />
            </G>
            <RouteEndpoints start={geometry.start} end={end} />
        </Svg>
    );
}
