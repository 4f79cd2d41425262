import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useColors } from '@/theme/colors-context';

import { Icon } from '../primitives/icon';
import { Pressable, type PressableProps } from '../primitives/pressable';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { type ButtonVariant, VARIANT_COLORS } from './button';

interface PillButtonProps extends PressableProps {
    label: string;
    icon?: LucideIcon;
    variant?: ButtonVariant;
}

/** A small button inside a full-size touch target. */
export function PillButton({
    label,
    icon,
    variant = 'secondary',
    ...pressableProps
}: PillButtonProps): ReactElement {
    const colors = useColors();
    const { fill, content } = VARIANT_COLORS[variant];

    return (
        <Pressable {...pressableProps} style={styles.target}>
            <Row gap={1.5} style={[styles.pill, fill && { backgroundColor: colors[fill] }]}>
                {icon && <Icon icon={icon} color={content} size={16} />}
                <Text variant="captionStrong" color={content} maxFontSizeMultiplier={1.5}>
                    {label}
                </Text>
            </Row>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    target: { minHeight: theme.size.touchTarget, justifyContent: 'center' },
    pill: {
        paddingHorizontal: theme.getSpacing(3.5),
        paddingVertical: theme.getSpacing(2),
        borderRadius: theme.radius.pill,
    },
}));
