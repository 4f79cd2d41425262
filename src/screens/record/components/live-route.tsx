import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteCard } from '@/components/charts/route-card';
import { useRecorderState } from '@/hooks/use-recorder';
import { useSession } from '@/hooks/use-session';

const REDRAW_DISTANCE_M = 15;

export const LiveRoute = memo(function LiveRoute(): ReactElement {
    const { t } = useTranslation();
    const { recorder } = useSession();
    const redrawCount = useRecorderState(({ recording }) =>
        Math.floor((recording?.stats.distanceM ?? 0) / REDRAW_DISTANCE_M),
    );

    return (
        <RouteCard
            lines={redrawCount > 0 ? recorder.getRouteShape() : []}
            emptyMessage={t('record.routePending')}
        />
    );
});
