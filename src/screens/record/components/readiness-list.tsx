import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/layout/list';
import { HeartRateSensorRow } from '@/components/workout/heart-rate-sensor-row';
import type { ColorName } from '@/theme/colors';

import { type GpsReadiness, useGpsReadiness } from '../hooks/use-gps-readiness';
import type { LocationGuard } from '../hooks/use-location-guard';

const READINESS_COLORS: Partial<Record<GpsReadiness, ColorName>> = {
    ready: 'success',
    weak: 'accentText',
};

function GpsRow(): ReactElement {
    const { t } = useTranslation();
    const readiness = useGpsReadiness();

    return (
        <ListRow
            icon={LocateFixed}
            label={t('record.gps.label')}
            value={t(`record.gps.${readiness}`)}
            valueColor={READINESS_COLORS[readiness]}
        />
    );
}

export function ReadinessList({
    locationGuard,
    children,
}: {
    locationGuard: LocationGuard;
    children: ReactNode;
}): ReactElement {
    const { t } = useTranslation();
    const { permission, requireLocation } = locationGuard;

    return (
        <ListGroup>
            {permission === 'granted' ? (
                <GpsRow />
            ) : (
                <ListRow
                    icon={LocateFixed}
                    label={t('record.gps.label')}
                    value={permission && t('record.gps.needsPermission')}
                    valueColor="accentText"
                    onPress={requireLocation}
                />
            )}
            <HeartRateSensorRow />
            {children}
        </ListGroup>
    );
}
