import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { ShowMoreButton } from '@/components/buttons/show-more-button';
import { Avatar } from '@/components/community/avatar';
import { UnreadDot } from '@/components/community/unread-dot';
import { LivePlaceholder } from '@/components/feedback/live-placeholder';
import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader } from '@/components/layout/headers';
import { ListGroup } from '@/components/layout/list';
import { Screen } from '@/components/layout/screen';
import { Pressable } from '@/components/primitives/pressable';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import {
    type CommunityNotification,
    createNotificationsQuery,
    markNotificationsRead,
} from '@/crud/community';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useServices } from '@/hooks/use-runtime';
import { formatEventTime } from '@/locale/dates';

/** Marks `notifications` read, and returns the ids that were unread while this screen was open. */
function useNewNotificationIds(notifications: CommunityNotification[]): string[] {
    const markRead = useEffectEvent(useAccountWrite(markNotificationsRead));
    const [newIds, setNewIds] = useState<string[]>([]);
    const addedIds = notifications
        .filter(({ id, isRead }) => !isRead && !newIds.includes(id))
        .map(({ id }) => id);
    if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

    // A notification that is raised again keeps its id, but has a new createdAt.
    const newestUnreadAt = notifications.find(({ isRead }) => !isRead)?.createdAt;
    useEffect(() => {
        if (newestUnreadAt !== undefined) markRead();
    }, [newestUnreadAt]);

    return newIds;
}

function NotificationList(): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const isLargeText = useIsLargeText();
    const notifications = useLiveQuery(createNotificationsQuery);
    const newIds = useNewNotificationIds(notifications.value ?? []);

    if (!notifications.value)
        return <LivePlaceholder result={notifications} skeletonHeights={[240]} />;
    if (notifications.value.length === 0)
        return (
            <StateMessage
                icon={Bell}
                title={t('community.notifications.empty.title')}
                message={t('community.notifications.empty.message')}
            />
        );

    return (
        <>
            <ListGroup>
                {notifications.value.map(({ id, type, actor, workoutId, createdAt }) => (
                    <Pressable
                        key={id}
                        onPress={() =>
                            router.navigate(
                                workoutId ? `/activity/${workoutId}` : `/athlete/${actor.id}`,
                            )
                        }
                        style={styles.row}
                    >
                        {!isLargeText && <Avatar person={actor} />}
                        <Column isFlexible>
                            <Text>
                                <Text variant="bodyStrong">{actor.displayName}</Text>{' '}
                                {t(`community.notifications.text.${type}`)}
                            </Text>
                            <Text variant="caption" color="textMuted">
                                {formatEventTime(createdAt, clock)}
                            </Text>
                        </Column>
                        {newIds.includes(id) && <UnreadDot />}
                    </Pressable>
                ))}
            </ListGroup>
            <ShowMoreButton result={notifications} />
        </>
    );
}

export function NotificationsScreen(): ReactElement {
    const { t } = useTranslation();

    return (
        <Screen header={<StackHeader title={t('community.notifications.title')} />}>
            <NotificationList />
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.getSpacing(3),
        paddingVertical: theme.getSpacing(3),
    },
}));
