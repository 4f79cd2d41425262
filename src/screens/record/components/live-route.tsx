import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteCard } from '@/components/charts/route-card';
import { useRecording } from '@/hooks/use-recorder';
import { useSession } from '@/hooks/use-session';

const REDRAW_DISTANCE_M = 15;

export function LiveRoute(): ReactElement {
    const { t } = useTranslation();
    const { recorder } = useSession();
    const redrawCount = useRecording(({ stats }) =>
        Math.floor(stats.distanceM / REDRAW_DISTANCE_M),
    );

    return (
        <RouteCard
            lines={redrawCount > 0 ? recorder.getRouteShape() : []}
            emptyMessage={t('record.routePending')}
        />
    );
}
