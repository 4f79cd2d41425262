import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { FeedList } from '@/components/community/feed-list';
import { Banner } from '@/components/feedback/banner';
import { LivePlaceholder } from '@/components/feedback/live-placeholder';
import { StateMessage } from '@/components/feedback/state-message';
import { RefusedWritesBanner } from '@/components/feedback/sync-banners';
import { TabHeader } from '@/components/layout/headers';
import { Screen, ScreenFrame } from '@/components/layout/screen';
import { createFeedQuery } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useIsOnline, useServices } from '@/hooks/use-runtime';
import { useSyncState } from '@/hooks/use-session';
import { formatEventTime } from '@/locale/dates';

function OfflineNotice({ updatedAtMs }: { updatedAtMs: number | undefined }): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();

    return (
        <Banner
            icon={CloudOff}
            message={
                updatedAtMs
                    ? t('community.feed.offlineSince', {
                          time: formatEventTime(updatedAtMs, clock),
                      })
                    : t('community.feed.offline')
            }
        />
    );
}

function EmptyFeed(): ReactElement {
    const { t } = useTranslation();

    return (
        <StateMessage
            icon={Users}
            title={t('community.feed.empty.title')}
            message={t('community.feed.empty.message')}
        >
            <View style={styles.action}>
                <Button
                    label={t('community.feed.findFriends')}
                    onPress={() => router.navigate('/people')}
                />
            </View>
        </StateMessage>
    );
}

export function FeedScreen(): ReactElement {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const feed = useLiveQuery(createFeedQuery);
    const hasRefusals = useSyncState((state) => state.refusedEntries.length > 0);
    const notice = isOnline ? (
        hasRefusals && <RefusedWritesBanner />
    ) : (
        <OfflineNotice updatedAtMs={feed.value?.updatedAtMs} />
    );
    const header = (
        <TabHeader title={t('community.feed.title')}>
            <IconButton
                icon={UserPlus}
                label={t('community.people.title')}
                onPress={() => router.navigate('/people')}
            />
        </TabHeader>
    );

    if (feed.value && feed.value.items.length > 0) {
        return (
            <ScreenFrame isTab header={header}>
                <FeedList items={feed.value.items} result={feed} header={notice} />
            </ScreenFrame>
        );
    }

    return (
        <Screen isTab header={header}>
            {notice}
            {feed.value || !isOnline ? (
                <EmptyFeed />
            ) : (
                <LivePlaceholder result={feed} skeletonHeights={[340, 340]} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    action: { alignSelf: 'center', minWidth: theme.getSpacing(54) },
}));
