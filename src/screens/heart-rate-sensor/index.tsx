import { useQuery } from '@tanstack/react-query';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Skeleton } from '@/components/feedback/skeleton';
import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/primitives/stack';
import { useHeartRateConnection, useHeartRateState } from '@/hooks/use-heart-rate';
import { useServices } from '@/hooks/use-runtime';

import { PairedSensor } from './components/paired-sensor';
import { SensorScan } from './components/sensor-scan';

function SensorContent(): ReactElement {
    const { t } = useTranslation();
    const { heartRate, system } = useServices();
    const { sensor } = useHeartRateState();
    const access = useQuery({
        queryKey: ['bluetoothStatus'],
        queryFn: () => heartRate.requestAccess(),
        // Android's permission prompt ends with a foreground event, which would prompt again.
        refetchOnWindowFocus: false,
    });
    const status = access.data ?? 'off';

    if (access.isPending) return <Skeleton heights={[120]} />;
    if (status === 'ready') return sensor ? <PairedSensor sensor={sensor} /> : <SensorScan />;

    return (
        <StateMessage
            icon={BluetoothOff}
            title={t(`sensor.${status}.title`)}
            message={t(`sensor.${status}.message`)}
        >
            <Column gap={2.5}>
                {status === 'denied' && (
                    <Button
                        label={t('common.openSettings')}
                        onPress={() => system.openAppSettings()}
                    />
                )}
                {status !== 'unsupported' && (
                    <Button
                        label={t('common.retry')}
                        variant="secondary"
                        onPress={access.refetch}
                    />
                )}
            </Column>
        </StateMessage>
    );
}

export function HeartRateSensorScreen(): ReactElement {
    const { t } = useTranslation();
    useHeartRateConnection();

    return (
        <Screen header={<StackHeader title={t('sensor.title')} />}>
            <SensorContent />
        </Screen>
    );
}
