import type { Services } from '@/services';

const CONNECTION_TIMEOUT_MS = 15_000;

interface SensorConnectionListener {
    onOpen(): void;
    onMeasurement(bpm: number): void;
    /** The last event, for a failure, a timeout, a disconnection or `closeConnection`. */
    onClose(error: Error): void;
}

/** One attempt to connect to a sensor, and the connection that results from it. */
export class SensorConnection {
    private state: 'connecting' | 'open' | 'closed' = 'connecting';
    private readonly deadlineMs: number;

    constructor(
        private readonly services: Pick<Services, 'clock' | 'heartRate'>,
        private readonly sensorId: string,
        private readonly listener: SensorConnectionListener,
    ) {
        this.deadlineMs = services.clock.getMonotonicTimeMs() + CONNECTION_TIMEOUT_MS;
    }

    /** Never rejects; `listener` receives the outcome. */
    async openConnection(): Promise<void> {
        try {
            await this.services.heartRate.connectSensor(this.sensorId, {
                onMeasurement: (bpm) => {
                    if (this.state !== 'closed') this.listener.onMeasurement(bpm);
                },
                onDisconnect: () => this.closeConnection('disconnected'),
            });
            if (this.state === 'closed') return;
            this.state = 'open';
            this.listener.onOpen();
        } catch (error) {
            this.closeConnection('failed', error);
        }
    }

    isOpen(): boolean {
        return this.state === 'open';
    }

    checkTimeout(): void {
        const isOverdue = this.services.clock.getMonotonicTimeMs() >= this.deadlineMs;
        if (this.state === 'connecting' && isOverdue) this.closeConnection('timeout');
    }

    closeConnection(
        reason: 'cancelled' | 'disconnected' | 'failed' | 'timeout',
        cause?: unknown,
    ): void {
        if (this.state === 'closed') return;

        this.state = 'closed';
        this.services.heartRate.disconnectSensor(this.sensorId).catch((error: unknown) => {
            console.warn(`disconnectSensor failed for sensorId "${this.sensorId}"`, error);
        });
        const message = `Connection to sensorId "${this.sensorId}" closed with reason "${reason}"`;
        this.listener.onClose(new Error(message, { cause }));
    }
}
