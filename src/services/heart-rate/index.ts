import type { Unsubscribe } from '../listeners';

export type BluetoothStatus = 'ready' | 'off' | 'denied' | 'unsupported';

export interface HeartRateSensor {
    id: string;
    name: string | null;
}

export interface HeartRateConnectionListener {
    onMeasurement(bpm: number): void;
    onDisconnect(): void;
}

export interface HeartRateService {
    /** Prompts only on iOS, and only once. */
    getStatus(): Promise<BluetoothStatus>;
    /** Shows the system's permission prompt if it is needed. */
    requestAccess(): Promise<BluetoothStatus>;
    /** Scans until the returned function is called. A sensor can be reported more than once. */
    scanSensors(listener: (sensor: HeartRateSensor) => void): Unsubscribe;
    /** Resolves when measurements are subscribed; rejects if the connection fails. */
    connectSensor(sensorId: string, listener: HeartRateConnectionListener): Promise<void>;
    /** Also cancels a pending `connectSensor`. */
    disconnectSensor(sensorId: string): Promise<void>;
}
