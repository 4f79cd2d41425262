import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useColors } from '@/theme/colors-context';

import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

interface BannerProps {
    message: string;
    /** A banner without an icon reports an error. */
    icon?: LucideIcon;
    actions?: { label: string; onPress(): void }[];
}

export function Banner({ message, icon, actions = [] }: BannerProps): ReactElement {
    const colors = useColors();

    return (
        <Row justify="flex-end" style={[styles.banner, { backgroundColor: colors.surface }]}>
            <Row gap={2.5} accessible role="alert" aria-live="polite" style={styles.content}>
                <Icon icon={icon ?? CircleAlert} color={icon ? 'accentText' : 'danger'} size={18} />
                <Text variant="caption" style={styles.message}>
                    {message}
                </Text>
            </Row>
            <Row gap={4}>
                {actions.map(({ label, onPress }) => (
                    <Pressable key={label} onPress={() => onPress()} style={styles.action}>
                        <Text variant="captionStrong" color="accentText">
                            {label}
                        </Text>
                    </Pressable>
                ))}
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: {
        flexWrap: 'wrap',
        columnGap: theme.getSpacing(2),
        paddingHorizontal: theme.getSpacing(4),
        borderRadius: theme.radius.large,
    },
    content: { flexGrow: 1, flexBasis: 250, paddingVertical: theme.getSpacing(3) },
    message: { flex: 1 },
    action: {
        minWidth: theme.size.touchTarget,
        minHeight: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
