import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';

const RING_WIDTH = 13;
const RING_OPACITIES = [0.08, 0.14, 1];

export function StartButton({ onPress }: { onPress(): void }): ReactElement {
    const { t } = useTranslation();

    return (
        <Pressable onPress={onPress} style={styles.button}>
            {RING_OPACITIES.map((opacity, index) => (
                <View key={opacity} style={styles.circle(index * RING_WIDTH, opacity)} />
            ))}
            <Text variant="title" color="onAccent">
                {t('record.start')}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    button: {
        width: runtime.screen.height < 700 ? 180 : 228,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
    circle: (inset: number, opacity: number) => ({
        position: 'absolute',
        top: inset,
        right: inset,
        bottom: inset,
        left: inset,
        opacity,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    }),
}));
