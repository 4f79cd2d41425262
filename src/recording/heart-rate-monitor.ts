import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Services } from '@/services';
import type { HeartRateSensor } from '@/services/heart-rate';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';
import type { StoredFormat, TypedStorage } from '@/storage/typed-storage';

import { HeartRateHistory } from './heart-rate-history';
import { SensorConnection } from './sensor-connection';

const REFRESH_INTERVAL_MS = 1000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 16_000;

const SENSOR_FORMAT: StoredFormat<HeartRateSensor> = {
    name: 'heart-rate-sensor',
    version: 1,
    schema: z.object({ id: z.string(), name: z.string().nullable() }),
};

export interface HeartRateState {
    /** The paired sensor. It changes only when `pairSensor` succeeds. */
    sensor: HeartRateSensor | null;
    status: 'unpaired' | 'connecting' | 'connected' | 'disconnected';
    bpm: number | null;
}

interface HeartRateMonitorDependencies {
    services: Pick<Services, 'clock' | 'heartRate'>;
    deviceStorage: TypedStorage;
}

/** Remembers the paired sensor, and keeps it connected while the connection is acquired. */
export class HeartRateMonitor {
    readonly store: StoreApi<HeartRateState>;

    private readonly history = new HeartRateHistory();
    private readonly measurementListeners = new ListenerSet<[bpm: number]>();
    private readonly references = new Set<symbol>();
    private sensor: HeartRateSensor | null;
    private connection: SensorConnection | null = null;
    private retryDelayMs = MIN_RETRY_DELAY_MS;
    private nextAttemptTimeMs = -Infinity;
    private refreshTimer: ReturnType<typeof setInterval> | null = null;

    constructor(private readonly dependencies: HeartRateMonitorDependencies) {
        this.sensor = dependencies.deviceStorage.tryReadValue(SENSOR_FORMAT);
        this.store = createStore(() => this.getState());
    }

    /** Rejects, and keeps the previous sensor, if `sensor` does not connect within the timeout. */
    async pairSensor(sensor: HeartRateSensor): Promise<void> {
        this.cancelConnection();
        const pairing = new Promise<void>((resolve, reject) => {
            const storeSensor = (): void => {
                this.dependencies.deviceStorage.writeValue(SENSOR_FORMAT, sensor);
                this.sensor = sensor;
                resolve();
            };
            this.openConnection(sensor, { onOpen: storeSensor, onClose: reject });
        });

        const releaseConnection = this.acquireConnection();
        await pairing.finally(releaseConnection);
    }

    forgetSensor(): void {
        this.dependencies.deviceStorage.removeValue(SENSOR_FORMAT);
        this.sensor = null;
        this.cancelConnection();
        this.refreshState();
    }

    /** The sensor stays connected until every returned function has been called. */
    acquireConnection(): Unsubscribe {
        const reference = Symbol();
        this.references.add(reference);
        this.refreshState();

        return () => {
            this.references.delete(reference);
            if (this.references.size === 0) this.cancelConnection();
            this.refreshState();
        };
    }

    /** Unlike `store`, it also reports a measurement that equals the previous one. */
    watchMeasurements(listener: (bpm: number) => void): Unsubscribe {
        return this.measurementListeners.addListener(listener);
    }

    /** Returns the heart rate `ageMs` before now, or `null` if no measurement applies to then. */
    getBpm(ageMs: number): number | null {
        return this.history.getBpmAt(this.getTimeMs() - ageMs);
    }

    /**
     * Applies the connection timeout, the retry delay and measurement expiry. Besides the timer,
     * the recorder calls it for each sample, because Android suspends timers in the background.
     */
    refreshState(): void {
        this.connection?.checkTimeout();

        const requiredSensor = this.references.size > 0 ? this.sensor : null;
        const canConnect = this.connection === null && this.getTimeMs() >= this.nextAttemptTimeMs;
        if (requiredSensor !== null && canConnect) this.openConnection(requiredSensor);

        this.setTimerEnabled(requiredSensor !== null || this.connection !== null);
        this.publishState();
    }

    dispose(): void {
        this.references.clear();
        this.cancelConnection();
        this.refreshState();
    }

    private openConnection(
        sensor: HeartRateSensor,
        pairingListener?: { onOpen(): void; onClose(error: Error): void },
    ): void {
        this.connection = new SensorConnection(this.dependencies.services, sensor.id, {
            onOpen: () => {
                pairingListener?.onOpen();
                this.retryDelayMs = MIN_RETRY_DELAY_MS;
                this.publishState();
            },
            onMeasurement: (bpm) => {
                this.history.addMeasurement(this.getTimeMs(), bpm);
                this.publishState();
                this.measurementListeners.notifyListeners(bpm);
            },
            onClose: (error) => {
                pairingListener?.onClose(error);
                this.connection = null;
                this.nextAttemptTimeMs = this.getTimeMs() + this.retryDelayMs;
                this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
                this.publishState();
            },
        });
        void this.connection.openConnection();
    }

    /** Also resets the backoff, so that the next connection starts at once. */
    private cancelConnection(): void {
        this.connection?.closeConnection('cancelled');
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
        this.nextAttemptTimeMs = -Infinity;
    }

    private setTimerEnabled(isEnabled: boolean): void {
        if (isEnabled) {
            this.refreshTimer ??= setInterval(() => this.refreshState(), REFRESH_INTERVAL_MS);
        } else if (this.refreshTimer !== null) {
            clearInterval(this.refreshTimer);
            this.refreshTimer = null;
        }
    }

    private getState(): HeartRateState {
        const { sensor, connection } = this;
        if (connection?.isOpen()) return { sensor, status: 'connected', bpm: this.getBpm(0) };
        if (connection) return { sensor, status: 'connecting', bpm: null };
        return { sensor, status: sensor === null ? 'unpaired' : 'disconnected', bpm: null };
    }

    private publishState(): void {
        const state = this.getState();
        if (!shallow(state, this.store.getState())) this.store.setState(state);
    }

    private getTimeMs(): number {
        return this.dependencies.services.clock.getMonotonicTimeMs();
    }
}
