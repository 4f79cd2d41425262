import { useMutation } from '@tanstack/react-query';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { Spinner } from '@/components/feedback/spinner';
import { StateMessage } from '@/components/feedback/state-message';
import { ListGroup, ListRow } from '@/components/layout/list';
import { useRuntime, useServices } from '@/hooks/use-runtime';
import type { HeartRateSensor } from '@/services/heart-rate';

/** In order of discovery, so that a row does not move under the user's finger. */
function useNearbySensors(): HeartRateSensor[] {
    const { heartRate } = useServices();
    const [sensors, setSensors] = useState<HeartRateSensor[]>([]);

    useEffect(
        () =>
            heartRate.scanSensors((sensor) =>
                setSensors((knownSensors) =>
                    knownSensors.some(({ id }) => id === sensor.id)
                        ? knownSensors
                        : [...knownSensors, sensor],
                ),
            ),
        [heartRate],
    );

    return sensors;
}

export function SensorScan(): ReactElement {
    const { t } = useTranslation();
    const { heartRateMonitor } = useRuntime();
    const sensors = useNearbySensors();
    const pairing = useMutation({
        mutationFn: (sensor: HeartRateSensor) => heartRateMonitor.pairSensor(sensor),
    });
    const pairingSensorId = pairing.isPending ? pairing.variables.id : null;

    return (
        <StateMessage
            icon={BluetoothSearching}
            title={t('sensor.searching.title')}
            message={t('sensor.searching.message')}
        >
            {pairing.isError && <Banner message={t('sensor.pairFailed')} />}
            {sensors.length === 0 ? (
                <Spinner />
            ) : (
                <ListGroup>
                    {sensors.map((sensor) => (
                        <ListRow
                            key={sensor.id}
                            icon={HeartPulse}
                            label={sensor.name ?? t('sensor.unnamed')}
                            value={t(
                                sensor.id === pairingSensorId
                                    ? 'sensor.status.connecting'
                                    : 'sensor.pair',
                            )}
                            valueColor="accentText"
                            onPress={pairing.isPending ? undefined : () => pairing.mutate(sensor)}
                        />
                    ))}
                </ListGroup>
            )}
        </StateMessage>
    );
}
