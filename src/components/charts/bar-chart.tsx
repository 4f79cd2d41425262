import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useEntryProgress } from '@/hooks/use-entry-progress';

import { Row } from '../primitives/stack';

const GROW_DURATION_MS = 500;
const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
    values: number[];
    highlightedIndex: number;
    height: number;
    /** The text summary for screen readers. */
    label: string;
}

export function BarChart({ values, highlightedIndex, height, label }: BarChartProps): ReactElement {
    const progress = useEntryProgress(GROW_DURATION_MS);
    const growStyle = useAnimatedStyle(() => ({
        transform: [
            { translateY: ((1 - progress.get()) * height) / 2 },
            { scaleY: progress.get() },
        ],
    }));
    const maxValue = Math.max(...values) || 1;

    return (
        <Animated.View accessible role="img" aria-label={label} style={growStyle}>
            <Row gap={values.length > 14 ? 1 : 1.5} align="flex-end" style={{ height }}>
                {values.map((value, index) => (
                    <View
                        key={index}
                        style={[
                            styles.bar,
                            index === highlightedIndex && styles.highlighted,
                            { height: Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue) },
                        ]}
                    />
                ))}
            </Row>
        </Animated.View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: { flex: 1, borderRadius: theme.radius.small, backgroundColor: theme.colors.border },
    highlighted: { backgroundColor: theme.colors.accent },
}));
