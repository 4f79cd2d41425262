import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Skeleton } from '@/components/feedback/skeleton';
import { StateMessage } from '@/components/feedback/state-message';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/primitives/stack';
import { useHeartRateConnection, useHeartRateState } from '@/hooks/use-heart-rate';
import { useBluetoothStatus } from '@/hooks/use-permissions';
import { useRuntime } from '@/hooks/use-runtime';

import { PairedSensor } from './components/paired-sensor';
import { SensorScan } from './components/sensor-scan';

function SensorContent(): ReactElement {
    const { t } = useTranslation();
    const {
        heartRateMonitor,
        services: { system },
    } = useRuntime();
    const { sensor } = useHeartRateState();
    const {
        permission: status = 'off',
        isLoading,
        isRequesting,
        requestPermission,
    } = useBluetoothStatus();
    const requestAccess = useEffectEvent(() => requestPermission());

    useEffect(() => requestAccess(), []);

    if (isLoading || isRequesting) return <Skeleton heights={[120]} />;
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
                {sensor && (
                    <Button
                        label={t('sensor.forget')}
                        variant="secondary"
                        onPress={() => heartRateMonitor.forgetSensor()}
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
