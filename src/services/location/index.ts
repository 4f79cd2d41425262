import type { Unsubscribe } from '../listeners';

/** Only `granted` allows a recording. `disabled`: location services are off for the device. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'disabled';

export interface LocationSample {
    /** Wall-clock time of the fix, in epoch milliseconds. */
    timestampMs: number;
    lat: number;
    lng: number;
    altM: number | null;
    accuracyM: number | null;
    /** The speed that the receiver measured, usually from the Doppler shift, if it has one. */
    speedMps?: number;
}

/** Text of the notification that Android shows while the foreground service runs. */
export interface TrackingNotification {
    title: string;
    body: string;
}

export interface LocationService {
    getPermission(): Promise<LocationPermission>;
    requestPermission(): Promise<LocationPermission>;
    /** Idempotent. Call it in the foreground; updates then continue with the screen locked. */
    startUpdates(notification: TrackingNotification): Promise<void>;
    /** Idempotent. Also stops updates that an earlier process started. */
    stopUpdates(): Promise<void>;
    /** The system can deliver several samples in one batch, oldest first. */
    watchSamples(listener: (samples: LocationSample[]) => void): Unsubscribe;
    /** Foreground-only fixes, for the GPS readiness indicator before a recording starts. */
    watchForegroundPosition(listener: (sample: LocationSample) => void): Unsubscribe;
}
