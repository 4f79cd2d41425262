import type { EventSubscription } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';

import type { HeartRateConnectionListener, HeartRateSensor, HeartRateService } from '.';
import type { Unsubscribe } from '../listeners';
import { getBluetoothStatus, requestBluetoothAccess } from './bluetooth-access';
import { parseHeartRateMeasurement } from './measurement';

const SERVICE_UUID = '180D';
const MEASUREMENT_UUID = '2A37';

/** Has an entry from the start of `connectSensor` until `disconnectSensor`. */
const subscriptionsBySensorId = new Map<string, EventSubscription[]>();

function scanSensors(listener: (sensor: HeartRateSensor) => void): Unsubscribe {
    const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
        listener({ id, name: advertising.localName || name || null });
    });
    BleManager.scan({ serviceUUIDs: [SERVICE_UUID], scanMode: BleScanMode.LowLatency }).catch(
        (error: unknown) => console.warn('BleManager.scan failed', error),
    );

    return () => {
        subscription.remove();
        BleManager.stopScan().catch((error: unknown) =>
            console.warn('BleManager.stopScan failed', error),
        );
    };
}

function subscribeToSensor(
    sensorId: string,
    listener: HeartRateConnectionListener,
): EventSubscription[] {
    return [
        BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
            // iOS reports the 16-bit UUID, and Android the 128-bit UUID that contains it.
            const isMeasurement = characteristic.toUpperCase().includes(MEASUREMENT_UUID);
            if (peripheral !== sensorId || !isMeasurement) return;

            const bpm = parseHeartRateMeasurement(value);
            if (bpm !== null) listener.onMeasurement(bpm);
        }),
        BleManager.onDisconnectPeripheral(({ peripheral }) => {
            if (peripheral === sensorId) listener.onDisconnect();
        }),
        BleManager.onDidUpdateState(({ state }) => {
            if (state !== BleState.On) listener.onDisconnect();
        }),
    ];
}

function removeSubscriptions(sensorId: string): void {
    subscriptionsBySensorId.get(sensorId)?.forEach((subscription) => subscription.remove());
    subscriptionsBySensorId.delete(sensorId);
}

async function connectSensor(
    sensorId: string,
    listener: HeartRateConnectionListener,
): Promise<void> {
    removeSubscriptions(sensorId);
    const subscriptions: EventSubscription[] = [];
    subscriptionsBySensorId.set(sensorId, subscriptions);
    const throwIfCancelled = (): void => {
        if (subscriptionsBySensorId.get(sensorId) !== subscriptions) {
            throw new Error(`Connection to sensorId "${sensorId}" was cancelled`);
        }
    };

    const status = await getBluetoothStatus();
    if (status !== 'ready')
        throw new Error(`Bluetooth status must be "ready", received "${status}"`);
    throwIfCancelled();
    await BleManager.connect(sensorId);
    throwIfCancelled();
    subscriptions.push(...subscribeToSensor(sensorId, listener));
    await BleManager.retrieveServices(sensorId, [SERVICE_UUID]);
    await BleManager.startNotification(sensorId, SERVICE_UUID, MEASUREMENT_UUID);
}

async function disconnectSensor(sensorId: string): Promise<void> {
    removeSubscriptions(sensorId);
    // The library rejects only for an unknown peripheral, which has no connection to close.
    await BleManager.disconnect(sensorId).catch(() => undefined);
}

export function createHeartRateAdapter(): HeartRateService {
    return {
        getStatus: getBluetoothStatus,
        requestAccess: requestBluetoothAccess,
        scanSensors,
        connectSensor,
        disconnectSensor,
    };
}
