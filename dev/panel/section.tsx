import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

interface SectionProps {
    title: string;
    errorMessage?: string | null;
    children: ReactNode;
}

export function Section({ title, errorMessage, children }: SectionProps): ReactElement {
    return (
        <View style={styles.section}>
            <Text role="heading" variant="subheading">
                {title}
            </Text>
            {errorMessage && (
                <Text role="alert" variant="caption" color="danger">
                    {errorMessage}
                </Text>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    section: {
        gap: theme.getSpacing(3),
        padding: theme.getSpacing(4),
        borderRadius: theme.radius.large,
        backgroundColor: theme.colors.surface,
    },
}));
