import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    OfflineBanner,
    RefusedWritesBanner,
    UnreadableWritesBanner,
} from '@/components/feedback/sync-banners';
import { Grid } from '@/components/layout/grid';
import { TabHeader } from '@/components/layout/headers';
import { MetricCard } from '@/components/layout/metric';
import { Screen } from '@/components/layout/screen';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { describeDistanceProgress } from '@/locale/measurements';

import { LatestWorkouts } from './components/latest-workouts';
import { NotificationsButton } from './components/notifications-button';
import { PlanCard } from './components/plan-card';
import { StepsCard } from './components/steps-card';
import { UnclaimedWorkoutCard } from './components/unclaimed-workout-card';
import { VerseCard } from './components/verse-card';
import { WeekStrip } from './components/week-strip';
import { useCurrentWeek } from './hooks/use-current-week';

export function TodayScreen(): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const { units } = useSettings();
    const week = useCurrentWeek(today);

    return (
        <Screen
            isTab
            header={
                <TabHeader title={t('home.title')}>
                    <NotificationsButton />
                </TabHeader>
            }
        >
            <OfflineBanner />
            <RefusedWritesBanner />
            <UnreadableWritesBanner />
            <UnclaimedWorkoutCard />
            <WeekStrip days={week.days} />
            <PlanCard />
            <VerseCard key={today} today={today} />
            <Grid columnCount={2}>
                <MetricCard
                    label={t('home.thisWeek')}
                    measurement={describeDistanceProgress(
                        week.distanceM,
                        week.plannedDistanceM,
                        units,
                    )}
                />
                <StepsCard today={today} />
            </Grid>
            <LatestWorkouts today={today} />
        </Screen>
    );
}
