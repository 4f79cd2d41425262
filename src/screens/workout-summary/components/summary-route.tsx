import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteCard } from '@/components/charts/route-card';
import { Skeleton } from '@/components/feedback/skeleton';
import type { Workout } from '@/domain/schema';
import { createRouteShape } from '@/domain/track';
import { useSettings } from '@/hooks/use-settings';
import { useTrackAnalysisQuery } from '@/hooks/use-workouts';

const CARD_HEIGHT = 208;

/** The full route from the track or, if the track cannot be loaded, `normalizedRoute`. */
export function SummaryRoute({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { data: analysis, isPending } = useTrackAnalysisQuery(workout);
    const shape = useMemo(() => analysis && createRouteShape(analysis, units), [analysis, units]);

    if (isPending) return <Skeleton heights={[CARD_HEIGHT]} />;

    return (
        <RouteCard
            lines={shape?.lines ?? workout.normalizedRoute}
            markers={shape?.markers}
            height={CARD_HEIGHT}
            emptyMessage={t(shape ? 'summary.noRoute' : 'summary.routeUnavailable')}
        />
    );
}
