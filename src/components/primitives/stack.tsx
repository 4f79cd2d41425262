import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StackProps extends ViewProps {
    /** In spacing units. */
    gap?: number;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    /** Takes the free space of the parent. */
    isFlexible?: boolean;
}

export function Column({
    gap = 0,
    align,
    justify,
    isFlexible = false,
    style,
    ...props
}: StackProps): ReactElement {
    return (
        <View
            style={[
                styles.gap(gap),
                { alignItems: align, justifyContent: justify },
                isFlexible && styles.flexible,
                style,
            ]}
            {...props}
        />
    );
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
    return <Column align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    gap: (unitCount: number) => ({ gap: theme.getSpacing(unitCount) }),
    flexible: { flex: 1 },
    row: { flexDirection: 'row' },
}));
