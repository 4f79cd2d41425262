import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { SharedWorkout } from '@/crud/community';
import type { Workout } from '@/domain/schema';
import { computeSpeedMps, formatNumber } from '@/domain/units';
import { useIsSmallPhone } from '@/hooks/use-is-small-phone';
import { useSettings } from '@/hooks/use-settings';
import {
    describeDistance,
    describeDuration,
    describeElevation,
    describePaceOrSpeed,
    getSpeedMetric,
} from '@/locale/measurements';

import { PillButton } from '../buttons/pill-button';
import { RouteCard } from '../charts/route-card';
import { Card } from '../layout/card';
import { Metric, MetricRow } from '../layout/metric';
import { Pressable } from '../primitives/pressable';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { AuthorRow } from './author-row';
import { PhotoGrid } from './photo-grid';
import { ReactionButton } from './reaction-button';

function FeedMetrics({
    workout: { type, distanceM, movingSec, durationSec, elevGainM },
}: {
    workout: Workout;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const variant = useIsSmallPhone() ? 'subheading' : 'heading';

    return (
        <MetricRow>
            <Metric
                label={t('workout.metric.distance')}
                measurement={describeDistance(distanceM, units)}
                variant={variant}
            />
            <Metric
                label={t('workout.metric.time')}
                measurement={describeDuration(movingSec || durationSec)}
                variant={variant}
            />
            {type === 'hike' ? (
                <Metric
                    label={t('community.feed.climb')}
                    measurement={describeElevation(elevGainM, units)}
                    variant={variant}
                />
            ) : (
                <Metric
                    label={t(`workout.metric.${getSpeedMetric(type)}`)}
                    measurement={describePaceOrSpeed(
                        computeSpeedMps(distanceM, movingSec),
                        type,
                        units,
                    )}
                    variant={variant}
                />
            )}
        </MetricRow>
    );
}

export function FeedCard({ item }: { item: SharedWorkout }): ReactElement {
    const { t } = useTranslation();
    const { workout, photos } = item;

    function openDetail(): void {
        router.navigate(`/activity/${workout.id}`);
    }

    return (
        <Card style={styles.card}>
            <AuthorRow item={item} />
            <Pressable onPress={openDetail} style={styles.summary}>
                <Text variant="subheading" numberOfLines={2}>
                    {workout.title}
                </Text>
                <FeedMetrics workout={workout} />
                {workout.normalizedRoute.length > 0 && (
                    <RouteCard lines={workout.normalizedRoute} height={148} fill="background" />
                )}
            </Pressable>
            <PhotoGrid workoutId={workout.id} photos={photos} />
            <Row gap={2}>
                <ReactionButton item={item} />
                <PillButton
                    aria-label={t('community.comments.count', { count: workout.commentCount })}
                    label={formatNumber(workout.commentCount)}
                    icon={MessageCircle}
                    onPress={openDetail}
                />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { paddingBottom: theme.getSpacing(3) },
    summary: { gap: theme.getSpacing(2.5) },
}));
