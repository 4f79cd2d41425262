import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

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
import { useTabScrollRef } from '@/hooks/use-tab-scroll-ref';
import { useToday } from '@/hooks/use-today';
import { describeDistanceProgress } from '@/locale/measurements';

import { LatestWorkouts } from './components/latest-workouts';
import { LoadJumpBanner } from './components/load-jump-banner';
import { NotificationsButton } from './components/notifications-button';
import { PlanCard } from './components/plan-card';
import { StepsCard } from './components/steps-card';
import { UnclaimedWorkoutCard } from './components/unclaimed-workout-card';
import { VerseCard } from './components/verse-card';
import { WeekStrip } from './components/week-strip';
import { useCurrentWeek } from './hooks/use-current-week';

export function HomeScreen(): ReactElement {
    const { t } = useTranslation();
    const today = useToday();
    const { units } = useSettings();
    const week = useCurrentWeek(today);
    const scrollViewRef = useTabScrollRef<ScrollView>();

    return (
        <Screen
            isTab
            scrollViewRef={scrollViewRef}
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
            <LoadJumpBanner />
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
