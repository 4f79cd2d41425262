import type {
    BluetoothStatus,
    HeartRateConnectionListener,
    HeartRateSensor,
    HeartRateService,
} from '@/services/heart-rate';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';

export class FakeHeartRate implements HeartRateService {
    bluetoothStatus: BluetoothStatus = 'ready';
    sensors: HeartRateSensor[] = [{ id: 'chest-strap', name: 'Chest strap' }];
    connectionAttemptCount = 0;

    private isInRange = true;
    private readonly scanListeners = new ListenerSet<[HeartRateSensor]>();
    private readonly connections = new Map<string, HeartRateConnectionListener>();

    get connectedSensorIds(): string[] {
        return [...this.connections.keys()];
    }

    async getStatus(): Promise<BluetoothStatus> {
        return this.bluetoothStatus;
    }

    async requestAccess(): Promise<BluetoothStatus> {
        return this.bluetoothStatus;
    }

    scanSensors(listener: (sensor: HeartRateSensor) => void): Unsubscribe {
        this.getReachableSensors().forEach((sensor) => listener(sensor));
        return this.scanListeners.addListener(listener);
    }

    async connectSensor(sensorId: string, listener: HeartRateConnectionListener): Promise<void> {
        this.connectionAttemptCount++;
        if (!this.getReachableSensors().some((sensor) => sensor.id === sensorId)) {
            throw new Error(`Sensor with id "${sensorId}" is unreachable`);
        }
        this.connections.set(sensorId, listener);
    }

    async disconnectSensor(sensorId: string): Promise<void> {
        this.connections.delete(sensorId);
    }

    emitMeasurement(bpm: number): void {
        this.connections.forEach((listener) => listener.onMeasurement(bpm));
    }

    /** Out of range, sensors disconnect, are absent from scans and refuse connections. */
    setInRange(isInRange: boolean): void {
        this.isInRange = isInRange;
        this.getReachableSensors().forEach((sensor) => this.scanListeners.notifyListeners(sensor));
        if (isInRange) return;

        const listeners = [...this.connections.values()];
        this.connections.clear();
        listeners.forEach((listener) => listener.onDisconnect());
    }

    private getReachableSensors(): HeartRateSensor[] {
        return this.isInRange && this.bluetoothStatus === 'ready' ? this.sensors : [];
    }
}
