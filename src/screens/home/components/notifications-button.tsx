import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { UnreadDot } from '@/components/community/unread-dot';
import { createUnreadQuery } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';

export function NotificationsButton(): ReactElement {
    const { t } = useTranslation();
    const hasUnread = useLiveQuery(createUnreadQuery).value;

    return (
        <View>
            <IconButton
                icon={Bell}
                label={t(
                    hasUnread
                        ? 'community.notifications.unreadLabel'
                        : 'community.notifications.title',
                )}
                onPress={() => router.navigate('/notifications')}
            />
            {hasUnread && (
                <View aria-hidden style={styles.badge}>
                    <UnreadDot />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    badge: {
        position: 'absolute',
        top: theme.getSpacing(0.5),
        right: theme.getSpacing(0.5),
        pointerEvents: 'none',
    },
}));
