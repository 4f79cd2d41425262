import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useColors } from '@/theme/colors-context';

import { Column } from '../primitives/stack';

const PULSE_DURATION_MS = 800;

/** One pulsing card for each of `heights`. */
export function Skeleton({ heights }: { heights: number[] }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={pulseStyle}
        >
            <Column gap={3}>
                {heights.map((height, index) => (
                    <View
                        key={index}
                        style={[styles.card, { height, backgroundColor: colors.surface }]}
                    />
                ))}
            </Column>
        </Animated.View>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { borderRadius: theme.radius.card },
}));
