import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { navigateBack } from '@/hooks/navigation';

import { IconButton } from '../buttons/icon-button';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';

const BACK_BUTTONS = {
    back: { icon: ChevronLeft, labelKey: 'common.back' },
    close: { icon: X, labelKey: 'common.close' },
    minimize: { icon: ChevronDown, labelKey: 'record.minimize' },
} as const;

interface StackHeaderProps {
    title?: string;
    backButton?: keyof typeof BACK_BUTTONS;
    action?: ReactNode;
}

export function StackHeader({
    title,
    backButton = 'back',
    action,
}: StackHeaderProps): ReactElement {
    const { t } = useTranslation();
    const { icon, labelKey } = BACK_BUTTONS[backButton];

    return (
        <Row gap={3} justify="space-between" style={styles.header}>
            <IconButton icon={icon} label={t(labelKey)} onPress={navigateBack} />
            {title !== undefined && (
                <Text
                    role="heading"
                    variant="bodyStrong"
                    align="center"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.25}
                    style={styles.title}
                >
                    {title}
                </Text>
            )}
            <View style={styles.action}>{action}</View>
        </Row>
    );
}

export function TabHeader({
    title,
    children,
}: {
    title: string;
    children?: ReactNode;
}): ReactElement {
    return (
        <Row gap={2} style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
            </Text>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: {
        minHeight: theme.getSpacing(17),
        paddingHorizontal: theme.getSpacing(4),
        paddingVertical: theme.getSpacing(3),
    },
    title: { flex: 1 },
    action: { minWidth: theme.size.touchTarget },
}));
