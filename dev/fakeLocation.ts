import type {
    LocationPermission,
    LocationSample,
    LocationService,
    TrackingNotification,
} from '@/services/location';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';

export class FakeLocation implements LocationService {
    permission: LocationPermission = 'granted';
    /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
    permissionAfterRequest: LocationPermission = 'granted';
    isUpdating = false;
    /** The argument of the last `startUpdates` call. */
    notification: TrackingNotification | null = null;
    /** While set, `startUpdates` rejects with it. */
    startError: Error | null = null;

    private readonly sampleListeners = new ListenerSet<[LocationSample[]]>();
    private readonly foregroundListeners = new ListenerSet<[LocationSample]>();

    async getPermission(): Promise<LocationPermission> {
        return this.permission;
    }

    async requestPermission(): Promise<LocationPermission> {
        if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
        return this.permission;
    }

    async startUpdates(notification: TrackingNotification): Promise<void> {
        if (this.startError) throw this.startError;
        this.notification = notification;
        this.isUpdating = true;
    }

    async stopUpdates(): Promise<void> {
        this.isUpdating = false;
    }

    watchSamples(listener: (samples: LocationSample[]) => void): Unsubscribe {
        return this.sampleListeners.addListener(listener);
    }

    watchForegroundPosition(listener: (sample: LocationSample) => void): Unsubscribe {
        return this.foregroundListeners.addListener(listener);
    }

    /** Reaches foreground watchers always, and sample watchers only while `isUpdating`. */
    emitSamples(samples: LocationSample[]): void {
        samples.forEach((sample) => this.foregroundListeners.notifyListeners(sample));
        if (this.isUpdating) this.sampleListeners.notifyListeners(samples);
    }
}
