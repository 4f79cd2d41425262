import { openURL } from 'expo-linking';
import {
    aggregateRecord,
    getGrantedPermissions,
    getSdkStatus,
    initialize,
    openHealthConnectSettings,
    requestPermission,
    SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthPermission, HealthService } from '.';
import {
    deleteWorkout,
    listWritableTypes,
    writeWorkout,
    WRITTEN_RECORD_TYPES,
} from './health-connect-workouts';

const STORE_PAGE_URL =
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Resolves to false if Health Connect is not installed or needs an update. */
async function initializeClient(): Promise<boolean> {
    return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function canReadSteps(): Promise<boolean> {
    const permissions = await getGrantedPermissions();
    return permissions.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps',
    );
}

async function canWriteWorkouts(): Promise<boolean> {
    return (await listWritableTypes()).includes('ExerciseSession');
}

async function getStepCount(startMs: number, endMs: number): Promise<number> {
    // Health Connect rejects an empty time range.
    if (endMs <= startMs || !(await initializeClient())) return 0;

    // An aggregate merges overlapping sources; a sum of records would count them twice.
    const result = await aggregateRecord({
        recordType: 'Steps',
        timeRangeFilter: {
            operator: 'between',
            startTime: new Date(startMs).toISOString(),
            endTime: new Date(endMs).toISOString(),
        },
    });
    return result.COUNT_TOTAL;
}

async function openSettings(): Promise<void> {
    // Without Health Connect no activity handles the intent, and the native call throws.
    if (await initializeClient()) openHealthConnectSettings();
    else await openURL(STORE_PAGE_URL);
}

export function createHealthAdapter(): HealthService {
    // Health Connect lists only granted permissions, so a refusal is known only after a request.
    let hasRequested = false;

    async function getPermission(isGranted: () => Promise<boolean>): Promise<HealthPermission> {
        if (!(await initializeClient())) return 'unavailable';
        if (await isGranted()) return 'granted';
        return hasRequested ? 'denied' : 'undetermined';
    }

    async function requestPermissions(): Promise<HealthPermission> {
        if (!(await initializeClient())) return 'unavailable';
        await requestPermission([
            { accessType: 'read', recordType: 'Steps' },
            // The steps widget reads while the app is in the background.
            { accessType: 'read', recordType: 'BackgroundAccessPermission' },
            { accessType: 'write', recordType: 'ExerciseRoute' },
            ...WRITTEN_RECORD_TYPES.map((recordType) => ({
                accessType: 'write' as const,
                recordType,
            })),
        ]);
        hasRequested = true;
        return getPermission(canReadSteps);
    }

    return {
        storeName: 'healthConnect',
        getStepPermission: () => getPermission(canReadSteps),
        getWritePermission: () => getPermission(canWriteWorkouts),
        requestPermissions,
        getStepCount,
        writeWorkout,
        deleteWorkout,
        openSettings,
    };
}
