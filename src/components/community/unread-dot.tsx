import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function UnreadDot(): ReactElement {
    const { t } = useTranslation();

    return <View role="img" aria-label={t('community.notifications.unread')} style={styles.dot} />;
}

const styles = StyleSheet.create((theme) => ({
    dot: {
        width: theme.getSpacing(2.5),
        aspectRatio: 1,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accentText,
    },
}));
