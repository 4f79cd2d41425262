import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** `fraction` is between 0 and 1. */
export function ProgressBar({
    label,
    fraction,
}: {
    label: string;
    fraction: number;
}): ReactElement {
    const percentage = Math.round(100 * fraction);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.surfaceRaised },
    fill: {
        minWidth: theme.getSpacing(2),
        height: theme.getSpacing(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
}));
