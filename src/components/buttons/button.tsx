import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

import { Spinner } from '../feedback/spinner';
import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { Text } from '../primitives/text';

export type ButtonVariant = 'primary' | 'secondary' | 'accent' | 'destructive' | 'plain';

export const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
    primary: { fill: 'text', content: 'background' },
    secondary: { fill: 'surfaceRaised', content: 'text' },
    accent: { fill: 'accent', content: 'onAccent' },
    destructive: { fill: 'danger', content: 'background' },
    plain: { content: 'textMuted' },
};

interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: ButtonVariant;
    icon?: LucideIcon;
    isCompact?: boolean;
    isLoading?: boolean;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact = false,
    isLoading = false,
}: ButtonProps): ReactElement {
    const colors = useColors();
    const { fill, content } = VARIANT_COLORS[variant];

    return (
        <Pressable
            aria-label={label}
            aria-busy={isLoading}
            disabled={isLoading}
            onPress={() => onPress()}
            style={[styles.button(isCompact), fill && { backgroundColor: colors[fill] }]}
        >
            {isLoading ? (
                <Spinner color={content} />
            ) : (
                <>
                    {icon && <Icon icon={icon} color={content} size={18} />}
                    <Text variant="bodyStrong" color={content} align="center" style={styles.label}>
                        {label}
                    </Text>
                </>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: (isCompact: boolean) => ({
        minHeight: isCompact ? theme.size.touchTarget : theme.size.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.getSpacing(2),
        paddingHorizontal: theme.getSpacing(3.5),
        paddingVertical: theme.getSpacing(2),
        borderRadius: theme.radius.pill,
    }),
    label: { flexShrink: 1 },
}));
