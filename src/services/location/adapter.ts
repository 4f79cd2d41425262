import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { LocationPermission, LocationSample, LocationService, TrackingNotification } from '.';
import type { Unsubscribe } from '../listeners';
import { BackdatedFixWatcher } from './backdated-fix-watcher';
import { convertLocations, convertPermission } from './conversion';
import { SampleBuffer } from './sample-buffer';

const TASK_NAME = 'record-location';

const FIX_OPTIONS: Location.LocationOptions = {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
};

const sampleBuffer = new SampleBuffer();
const backdatedFixWatcher = new BackdatedFixWatcher({
    watchPosition: (listener) =>
        watchPosition({ ...FIX_OPTIONS, mayShowUserSettingsDialog: false }, listener),
    onSample: (sample) => sampleBuffer.addSamples([sample]),
});
/** Android can prompt again after a first refusal; the app does so only in a later process. */
let wasRequestRefused = false;

// Defined at module load, because the system can launch the process only to run this task.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // iOS reports a temporary loss of signal as an error, and updates continue afterwards.
    if (error) return;

    const samples = convertLocations(data.locations);
    backdatedFixWatcher.observeTaskSamples(samples);
    sampleBuffer.addSamples(samples);
});

async function getPermission(): Promise<LocationPermission> {
    if (!(await Location.hasServicesEnabledAsync())) return 'disabled';

    const permission = convertPermission(await Location.getForegroundPermissionsAsync());
    return permission === 'undetermined' && wasRequestRefused ? 'denied' : permission;
}

async function requestPermission(): Promise<LocationPermission> {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    wasRequestRefused = !granted;
    return getPermission();
}

async function startTask({ title, body }: TrackingNotification): Promise<void> {
    // After a background relaunch the task is already registered, and Android refuses a new start.
    const hasStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (hasStarted && AppState.currentState !== 'active') return;

    await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...FIX_OPTIONS,
        activityType: Location.ActivityType.Fitness,
        // The native default is true, which ends updates at a long stop.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
            notificationTitle: title,
            notificationBody: body,
            killServiceOnDestroy: false,
        },
    });
}

async function startUpdates(notification: TrackingNotification): Promise<void> {
    await startTask(notification);
    if (Platform.OS === 'android') backdatedFixWatcher.startWatch();
}

async function stopUpdates(): Promise<void> {
    backdatedFixWatcher.stopWatch();
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
}

function watchPosition(
    options: Location.LocationOptions,
    listener: (sample: LocationSample) => void,
): Unsubscribe {
    let isSubscribed = true;
    const pendingSubscription = Location.watchPositionAsync(options, (location) => {
        if (isSubscribed) convertLocations([location]).forEach((sample) => listener(sample));
    }).catch((error: unknown) => {
        console.warn('watchPositionAsync failed', error);
        return null;
    });

    return () => {
        isSubscribed = false;
        void pendingSubscription.then((subscription) => subscription?.remove());
    };
}

export function createLocationAdapter(): LocationService {
    // expo-location suspends the existing watches when the activity pauses, but not a later one.
    AppState.addEventListener('change', (state) => {
        if (state === 'background') backdatedFixWatcher.restartWatch();
    });

    // A start and a stop each take two native calls. Interleaved, a stop could undo a later start.
    let lastOperation = Promise.resolve();
    const enqueueOperation = (operation: () => Promise<void>): Promise<void> => {
        lastOperation = lastOperation.then(operation, operation);
        return lastOperation;
    };

    return {
        getPermission,
        requestPermission,
        startUpdates: (notification) => enqueueOperation(() => startUpdates(notification)),
        stopUpdates: () => enqueueOperation(stopUpdates),
        watchSamples: (listener) => sampleBuffer.watchSamples(listener),
        watchForegroundPosition: (listener) => watchPosition(FIX_OPTIONS, listener),
    };
}
