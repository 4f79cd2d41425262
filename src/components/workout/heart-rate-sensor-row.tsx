import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeartRateState } from '@/hooks/use-heart-rate';
import { describeHeartRate, formatMeasurement } from '@/locale/measurements';

import { ListRow } from '../layout/list';

export function HeartRateSensorRow(): ReactElement {
    const { t } = useTranslation();
    const { status, bpm } = useHeartRateState();

    return (
        <ListRow
            icon={HeartPulse}
            label={t('sensor.title')}
            value={
                bpm === null
                    ? t(`sensor.status.${status}`)
                    : formatMeasurement(describeHeartRate(bpm))
            }
            onPress={() => router.navigate('/heart-rate-sensor')}
        />
    );
}
