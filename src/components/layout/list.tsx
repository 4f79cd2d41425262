import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { ColorName } from '@/theme/colors';

import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { Column, Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Card } from './card';

/** Rows with a separator between each pair. */
export function SeparatedRows({ children }: { children: ReactNode }): ReactNode {
    return Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separator}>{row}</View>
    ));
}

/** A card of rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
    return (
        <Card style={styles.group}>
            <SeparatedRows>{children}</SeparatedRows>
        </Card>
    );
}

export interface ListRowProps {
    label: string;
    icon?: LucideIcon;
    iconColor?: ColorName;
    description?: string;
    value?: string;
    valueColor?: ColorName;
    /** Replaces the chevron of a pressable row. */
    accessory?: ReactNode;
    isDestructive?: boolean;
    onPress?(): void;
}

export function ListRow({
    label,
    icon,
    iconColor = 'textMuted',
    description,
    value,
    valueColor,
    isDestructive = false,
    onPress,
    accessory = onPress && <Icon icon={ChevronRight} color="textMuted" size={18} />,
}: ListRowProps): ReactElement {
    const isLargeText = useIsLargeText();
    const content = (
        <Row gap={3} style={styles.row}>
            {icon && !isLargeText && (
                <Icon icon={icon} color={isDestructive ? 'danger' : iconColor} />
            )}
            <Row isFlexible justify="space-between" style={styles.text}>
                <Column style={styles.label}>
                    <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
                    {description !== undefined && (
                        <Text variant="caption" color="textMuted">
                            {description}
                        </Text>
                    )}
                </Column>
                {value !== undefined && (
                    <Text
                        variant={valueColor ? 'bodyStrong' : 'body'}
                        color={valueColor ?? 'textMuted'}
                        numberOfLines={1}
                    >
                        {value}
                    </Text>
                )}
            </Row>
            {accessory}
        </Row>
    );

    return onPress ? <Pressable onPress={() => onPress()}>{content}</Pressable> : content;
}

const styles = StyleSheet.create((theme) => ({
    group: { gap: 0, paddingVertical: theme.getSpacing(1) },
    separator: { borderTopWidth: 1, borderTopColor: theme.colors.surfaceRaised },
    row: { minHeight: theme.getSpacing(13), paddingVertical: theme.getSpacing(2) },
    text: { flexWrap: 'wrap', columnGap: theme.getSpacing(3) },
    label: { flexShrink: 1 },
}));
