import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { StateMessage } from '@/components/feedback/state-message';
import { ListGroup, ListRow } from '@/components/layout/list';
import { useHeartRateState } from '@/hooks/use-heart-rate';
import { useRuntime } from '@/hooks/use-runtime';
import { describeHeartRate, formatMeasurement } from '@/locale/measurements';
import type { HeartRateSensor } from '@/services/heart-rate';

export function PairedSensor({ sensor }: { sensor: HeartRateSensor }): ReactElement {
    const { t } = useTranslation();
    const { heartRateMonitor } = useRuntime();
    const { status, bpm } = useHeartRateState();

    return (
        <StateMessage
            icon={HeartPulse}
            title={sensor.name ?? t('sensor.unnamed')}
            message={t('sensor.reconnectHint')}
        >
            <ListGroup>
                <ListRow
                    label={t('sensor.statusLabel')}
                    value={t(`sensor.status.${status}`)}
                    valueColor={status === 'connected' ? 'success' : undefined}
                />
                <ListRow
                    label={t('workout.metric.heartRate')}
                    value={formatMeasurement(describeHeartRate(bpm))}
                />
            </ListGroup>
            <Button
                label={t('sensor.forget')}
                variant="secondary"
                onPress={() => heartRateMonitor.forgetSensor()}
            />
        </StateMessage>
    );
}
