import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { Skeleton } from '@/components/feedback/skeleton';
import { SplitTable } from '@/components/workout/split-table';
import type { Workout } from '@/domain/schema';
import { computeSplits } from '@/domain/track';
import { useIsOnline } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';
import { useTrackAnalysisQuery } from '@/hooks/use-workouts';

import { TrackCharts } from './track-charts';

export function TrackDetails({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const isOnline = useIsOnline();
    const { data: analysis, isFetching, refetch } = useTrackAnalysisQuery(workout);
    const splits = useMemo(
        () => (analysis ? computeSplits(analysis, units) : []),
        [analysis, units],
    );

    if (analysis) {
        return (
            <>
                <SplitTable splits={splits} type={workout.type} />
                <TrackCharts workout={workout} analysis={analysis} />
            </>
        );
    }
    if (isFetching) return <Skeleton heights={[200, 200]} />;
    if (!isOnline) return <Banner icon={CloudOff} message={t('summary.detailsOffline')} />;
    return (
        <Banner
            message={t('summary.detailsFailed')}
            actions={[{ label: t('common.retry'), onPress: refetch }]}
        />
    );
}
