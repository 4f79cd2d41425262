import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

interface CardProps extends ViewProps {
    fill?: ColorName;
}

export function Card({ fill = 'surface', style, ...props }: CardProps): ReactElement {
    const colors = useColors();

    return <View style={[styles.card, { backgroundColor: colors[fill] }, style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.getSpacing(2.5),
        paddingVertical: theme.getSpacing(4.5),
        paddingHorizontal: theme.getSpacing(5),
        borderRadius: theme.radius.card,
    },
}));
