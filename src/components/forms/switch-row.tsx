import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { lightColors } from '@/theme/colors';

import { ListRow, type ListRowProps } from '../layout/list';
import { Pressable } from '../primitives/pressable';

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }));

    return (
        <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={thumbStyle}>
                <View style={styles.thumb} />
            </Animated.View>
        </View>
    );
}

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description'> {
    isOn: boolean;
    onChange(isOn: boolean): void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
    return (
        <Pressable
            role="switch"
            aria-label={rowProps.label}
            accessibilityHint={rowProps.description}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
        >
            <ListRow {...rowProps} accessory={<SwitchIndicator isOn={isOn} />} />
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: {
        width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
        alignItems: 'flex-start',
        padding: TRACK_PADDING,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.border,
    },
    activeTrack: { backgroundColor: theme.colors.accent },
    thumb: {
        width: THUMB_DIAMETER,
        height: THUMB_DIAMETER,
        borderRadius: theme.radius.pill,
        backgroundColor: lightColors.background,
    },
}));
