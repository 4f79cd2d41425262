import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createAnimatedComponent, useAnimatedProps } from 'react-native-reanimated';
import { Circle, G, Path, Svg, Text as SvgText } from 'react-native-svg';

import type { NormalizedRoute } from '@/domain/schema';
import type { RouteMarker } from '@/domain/track';
import { useEntryProgress } from '@/hooks/use-entry-progress';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useColors } from '@/theme/colors-context';
import { FONTS } from '@/theme/typography';

import { RouteEndpoints } from './route-endpoints';
import { fitRoute, type RouteGeometry } from './route-geometry';

const PADDING = 26;
const DRAW_DURATION_MS = 900;
const MAX_MARKER_COUNT = 10;
const MARKER_INTERVALS = [1, 2, 5, 10, 20, 50];

const AnimatedPath = createAnimatedComponent(Path);

function selectVisibleMarkers(markers: RouteMarker[]): RouteMarker[] {
    const interval =
        MARKER_INTERVALS.find((value) => markers.length / value <= MAX_MARKER_COUNT) ?? 100;
    return markers.filter(({ unitCount }) => unitCount % interval === 0);
}

function RouteLine({ geometry }: { geometry: RouteGeometry }): ReactElement {
    const colors = useColors();
    const progress = useEntryProgress(DRAW_DURATION_MS);
    const dashLength = Math.ceil(geometry.maxLineLength * 1.05) + 1;
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: dashLength * (1 - progress.get()),
    }));

    return (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={geometry.path} stroke={colors.accent} strokeOpacity={0.16} strokeWidth={11} />
            <AnimatedPath
                d={geometry.path}
                stroke={colors.accentText}
                strokeWidth={3.5}
                strokeDasharray={[dashLength, dashLength]}
                animatedProps={animatedProps}
            />
        </G>
    );
}

interface RouteMapProps {
    /** At least one line. */
    lines: NormalizedRoute;
    markers?: RouteMarker[];
}

/** Draws a route over the whole area of its parent. */
export function RouteMap({ lines, markers = [] }: RouteMapProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const { size, onLayout } = useLayoutSize();
    const geometry = size && fitRoute(lines, size, PADDING);

    return (
        <View
            accessible
            role="img"
            aria-label={t('workout.route')}
            onLayout={onLayout}
            style={StyleSheet.absoluteFill}
        >
            {geometry && (
                <Svg {...size}>
                    <RouteLine geometry={geometry} />
                    {selectVisibleMarkers(markers).map((marker) => {
                        const [x, y] = geometry.projectPoint(marker.x, marker.y);
                        return (
                            <G key={marker.unitCount}>
                                <Circle cx={x} cy={y} r={10} fill={colors.surfaceRaised} />
                                <SvgText
                                    x={x}
                                    y={y + 3.5}
                                    fill={colors.text}
                                    fontFamily={FONTS.bold}
                                    fontSize={10}
                                    textAnchor="middle"
                                >
                                    {marker.unitCount}
                                </SvgText>
                            </G>
                        );
                    })}
                    <RouteEndpoints start={geometry.start} end={geometry.end} />
                </Svg>
            )}
        </View>
    );
}
