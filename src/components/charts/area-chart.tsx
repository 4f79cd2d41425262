import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

import { Column, Row } from '../primitives/stack';
import { Text } from '../primitives/text';

const PLOT_HEIGHT = 104;
const CURSOR_RADIUS = 5;
/** A horizontal drag of this length scrubs; a vertical one scrolls the screen. */
const SCRUB_THRESHOLD = 6;
const AXIS_FRACTIONS = [0, 0.5, 1];

export interface ChartPoint {
    x: number;
    /** `null` leaves a gap. */
    y: number | null;
}

interface AreaChartProps {
    /** In order of `x`, which starts at 0. */
    points: ChartPoint[];
    color: ColorName;
    /** The y axis spans at least this, so that noise on a flat series does not fill the chart. */
    minYSpan: number;
    /** The text summary for screen readers. */
    label: string;
    formatX(x: number): string;
    formatY(y: number): string;
    selectedPoint: ChartPoint | null;
    onSelectPoint(point: ChartPoint | null): void;
}

function computeYDomain(points: ChartPoint[], minYSpan: number): [number, number] {
    const values = points.flatMap(({ y }) => y ?? []);
    const min = Math.min(...values);
    return [min, Math.max(...values, min + minYSpan)];
}

function findNearestPoint(points: ChartPoint[], x: number): ChartPoint {
    return points.reduce((nearest, point) =>
        Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
    );
}

function AxisLabel({ children }: { children: string }): ReactElement {
    return (
        <Text variant="axisLabel" color="textMuted" maxFontSizeMultiplier={1.3}>
            {children}
        </Text>
    );
}

export function AreaChart({
    points,
    color,
    minYSpan,
    label,
    formatX,
    formatY,
    selectedPoint,
    onSelectPoint,
}: AreaChartProps): ReactElement {
    const colors = useColors();
    const { size, onLayout } = useLayoutSize();
    const width = size?.width ?? 0;
    const maxX = points[points.length - 1].x;
    const [minY, maxY] = computeYDomain(points, minYSpan);

    const { scaleX, scaleY, areaPath, linePath } = useMemo(() => {
        const scaleX = scaleLinear([0, maxX], [0, width]);
        const scaleY = scaleLinear([minY, maxY], [PLOT_HEIGHT - CURSOR_RADIUS, CURSOR_RADIUS]);
        const createArea = area<ChartPoint>()
            .defined(({ y }) => y !== null)
            .x(({ x }) => scaleX(x))
            .y0(PLOT_HEIGHT)
            .y1(({ y }) => scaleY(y ?? minY))
            .curve(curveMonotoneX);
        return {
            scaleX,
            scaleY,
            areaPath: createArea(points) ?? '',
            linePath: createArea.lineY1()(points) ?? '',
        };
    }, [points, width, maxX, minY, maxY]);

    const scrubGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
        .onBegin(({ x }) => onSelectPoint(findNearestPoint(points, scaleX.invert(x))))
        .onUpdate(({ x }) => onSelectPoint(findNearestPoint(points, scaleX.invert(x))))
        .onFinalize(() => onSelectPoint(null));

    return (
        <Row accessible role="img" aria-label={label} gap={2} align="flex-start">
            <Column justify="space-between" style={styles.yAxis}>
                {AXIS_FRACTIONS.map((fraction) => (
                    <AxisLabel key={fraction}>{formatY(maxY - fraction * (maxY - minY))}</AxisLabel>
                ))}
            </Column>
            <Column isFlexible gap={1.5}>
                <GestureDetector gesture={scrubGesture}>
                    <View collapsable={false} onLayout={onLayout} style={styles.plot}>
                        <Svg width={width} height={PLOT_HEIGHT}>
                            <Path d={areaPath} fill={colors[color]} fillOpacity={0.16} />
                            <Path
                                d={linePath}
                                fill="none"
                                stroke={colors[color]}
                                strokeWidth={1.75}
                                strokeLinejoin="round"
                            />
                            {selectedPoint && (
                                <Line
                                    x1={scaleX(selectedPoint.x)}
                                    x2={scaleX(selectedPoint.x)}
                                    y1={0}
                                    y2={PLOT_HEIGHT}
                                    stroke={colors.text}
                                />
                            )}
                            {selectedPoint && selectedPoint.y !== null && (
                                <Circle
                                    cx={scaleX(selectedPoint.x)}
                                    cy={scaleY(selectedPoint.y)}
                                    r={CURSOR_RADIUS}
                                    fill={colors.text}
                                />
                            )}
                        </Svg>
                    </View>
                </GestureDetector>
                <Row justify="space-between">
                    {AXIS_FRACTIONS.map((fraction) => (
                        <AxisLabel key={fraction}>
                            {fraction === 0 ? '0' : formatX(fraction * maxX)}
                        </AxisLabel>
                    ))}
                </Row>
            </Column>
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    yAxis: { height: PLOT_HEIGHT, minWidth: theme.getSpacing(7) },
    plot: { height: PLOT_HEIGHT },
}));
