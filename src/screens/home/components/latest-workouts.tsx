import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { SectionHeader } from '@/components/layout/section-header';
import { Pressable } from '@/components/primitives/pressable';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { NoWorkouts } from '@/components/workout/no-workouts';
import { WorkoutRow } from '@/components/workout/workout-row';
import type { LocalDate } from '@/domain/dates';
import { useLatestWorkouts } from '@/hooks/use-workouts';

const WORKOUT_COUNT = 5;

export function LatestWorkouts({ today }: { today: LocalDate }): ReactElement {
    const { t } = useTranslation();
    const workouts = useLatestWorkouts(WORKOUT_COUNT);
    if (workouts.length === 0)
        return <NoWorkouts title={t('home.empty.title')} message={t('home.empty.message')} />;

    return (
        <>
            <Row justify="space-between" style={styles.header}>
                <SectionHeader title={t('home.latest')} />
                <Pressable onPress={() => router.navigate('/you')} style={styles.link}>
                    <Text variant="caption" color="textMuted">
                        {t('home.seeAll')}
                    </Text>
                </Pressable>
            </Row>
            {workouts.map((workout) => (
                <WorkoutRow key={workout.id} workout={workout} today={today} />
            ))}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { marginVertical: theme.getSpacing(-2) },
    link: {
        minHeight: theme.size.touchTarget,
        justifyContent: 'center',
        paddingLeft: theme.getSpacing(4),
    },
}));
