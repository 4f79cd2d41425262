import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar } from '@/components/community/avatar';
import { FeedList } from '@/components/community/feed-list';
import { ModerationMenu } from '@/components/community/moderation-menu';
import { LivePlaceholder } from '@/components/feedback/live-placeholder';
import { NotFound } from '@/components/feedback/not-found';
import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader } from '@/components/layout/headers';
import { Screen, ScreenFrame } from '@/components/layout/screen';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { createPersonQuery, createPersonWorkoutsQuery } from '@/crud/community';
import { useLiveQuery } from '@/hooks/use-live-query';

import { FollowButton } from './components/follow-button';
import { RemoveFollowerButton } from './components/remove-follower-button';
import { RequestCard } from './components/request-card';

interface ProfileWorkoutsProps {
    userId: string;
    header: ReactNode;
    introduction: ReactNode;
}

function ProfileWorkouts({ userId, header, introduction }: ProfileWorkoutsProps): ReactElement {
    const { t } = useTranslation();
    const workouts = useLiveQuery(createPersonWorkoutsQuery, userId);

    if (workouts.value?.length) {
        return (
            <ScreenFrame header={header}>
                <FeedList items={workouts.value} result={workouts} header={introduction} />
            </ScreenFrame>
        );
    }

    return (
        <Screen header={header}>
            {introduction}
            {workouts.value ? (
                <StateMessage
                    icon={Route}
                    title={t('community.profile.empty.title')}
                    message={t('community.profile.empty.message')}
                />
            ) : (
                <LivePlaceholder result={workouts} skeletonHeights={[340]} />
            )}
        </Screen>
    );
}

export function ProfileScreen(): ReactElement {
    const { t } = useTranslation();
    const { userId } = useLocalSearchParams<{ userId: string }>();
    const profile = useLiveQuery(createPersonQuery, userId);

    if (profile.value === null)
        return (
            <NotFound
                title={t('community.profile.notFound.title')}
                message={t('community.profile.notFound.message')}
            />
        );
    if (!profile.value) {
        return (
            <Screen header={<StackHeader />}>
                <LivePlaceholder result={profile} skeletonHeights={[200, 340]} />
            </Screen>
        );
    }

    const { person, relation, incomingStatus } = profile.value;
    const header = (
        <StackHeader
            action={
                <ModerationMenu
                    label={t('community.profile.actions')}
                    author={person}
                    target={{ type: 'user', userId }}
                />
            }
        />
    );
    const introduction = (
        <>
            <Column gap={2} align="center">
                <Avatar person={person} diameter={88} />
                <Text role="heading" variant="heading" align="center" style={styles.name}>
                    {person.displayName}
                </Text>
                {incomingStatus === 'accepted' && (
                    <Row gap={2}>
                        <Text variant="caption" color="textMuted">
                            {t('community.people.followsYou')}
                        </Text>
                        <RemoveFollowerButton person={person} />
                    </Row>
                )}
            </Column>
            {relation !== 'self' && <FollowButton person={person} relation={relation} isLarge />}
            {incomingStatus === 'pending' && <RequestCard person={person} />}
        </>
    );

    if (relation === 'self' || relation === 'following')
        return <ProfileWorkouts userId={userId} header={header} introduction={introduction} />;

    const stateKey = relation === 'blocked' ? 'blocked' : 'private';
    return (
        <Screen header={header}>
            {introduction}
            <StateMessage
                icon={relation === 'blocked' ? Ban : Lock}
                title={t(`community.profile.${stateKey}.title`)}
                message={t(`community.profile.${stateKey}.message`)}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    name: { alignSelf: 'stretch' },
});
