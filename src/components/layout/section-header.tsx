import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

interface SectionHeaderProps {
    title: string;
    caption?: string;
}

export function SectionHeader({ title, caption }: SectionHeaderProps): ReactElement {
    return (
        <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="subheading">
                {title}
            </Text>
            {caption !== undefined && (
                <Text variant="caption" color="textMuted">
                    {caption}
                </Text>
            )}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { flexWrap: 'wrap', columnGap: theme.getSpacing(3) },
}));
