import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import type { Workout } from '@/domain/schema';
import { computeSpeedMps } from '@/domain/units';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsWorkoutPending, useStoredWorkout } from '@/hooks/use-workouts';
import { useSettings } from '@/hooks/use-settings';
import { formatRelativeDate } from '@/locale/dates';
import {
    describeDistance,
    describeDuration,
    describePaceOrSpeed,
    formatMeasurement,
    joinDetails,
} from '@/locale/measurements';

import { RouteThumbnail } from '../charts/route-thumbnail';
import { THUMBNAIL_SIZE, ThumbnailCard } from '../layout/thumbnail-card';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { WORKOUT_TYPE_ICONS } from './type-icons';
import { VISIBILITY_ICONS } from './visibility';

export function WorkoutRow({
    workout,
    today,
}: {
    workout: Workout;
    today: LocalDate;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const isLargeText = useIsLargeText();
    const isPending = useIsWorkoutPending(workout.id);
    const speedMps = computeSpeedMps(workout.distanceM, workout.movingSec);
    const measurements = speedMps
        ? [
              describeDistance(workout.distanceM, units),
              describeDuration(workout.movingSec),
              describePaceOrSpeed(speedMps, workout.type, units),
          ]
        : [describeDuration(workout.durationSec)];

    return (
        <ThumbnailCard
            thumbnail={
                workout.normalizedRoute.length > 0 ? (
                    <RouteThumbnail lines={workout.normalizedRoute} size={THUMBNAIL_SIZE} />
                ) : (
                    <Icon icon={WORKOUT_TYPE_ICONS[workout.type]} color="accentText" size={24} />
                )
            }
            accessory={
                <View
                    role="img"
                    aria-label={
                        isPending
                            ? t('sync.pending')
                            : t(`workout.visibility.${workout.visibility}`)
                    }
                >
                    <Icon
                        icon={isPending ? CloudUpload : VISIBILITY_ICONS[workout.visibility]}
                        color="textMuted"
                        size={16}
                    />
                </View>
            }
            onPress={() => router.navigate(`/workout/${workout.id}`)}
        >
            <Text variant="caption" color="textMuted">
                {joinDetails([
                    formatRelativeDate(workout.localDate, today),
                    t(`workout.type.${workout.type}`),
                ])}
            </Text>
            <Text variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1}>
                {workout.title}
            </Text>
            <Text
                variant="caption"
                numberOfLines={isLargeText ? undefined : 1}
                adjustsFontSizeToFit={!isLargeText}
            >
                {joinDetails(measurements.map(formatMeasurement))}
            </Text>
        </ThumbnailCard>
    );
}

/** Reads its workout when it mounts, so that a long list needs only ids. */
export function StoredWorkoutRow({
    workoutId,
    today,
}: {
    workoutId: string;
    today: LocalDate;
}): ReactElement | null {
    const workout = useStoredWorkout(workoutId);

    return workout && <WorkoutRow workout={workout} today={today} />;
}
