import {
    AuthorizationRequestStatus,
    AuthorizationStatus,
    authorizationStatusFor,
    getRequestStatusForAuthorization,
    isHealthDataAvailable,
    queryStatisticsForQuantity,
    requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthPermission, HealthService } from '.';
import { deleteWorkout, WORKOUT_TYPE, writeWorkout, WRITTEN_TYPES } from './healthkit-workouts';

const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
const HEALTH_APP_URL = 'x-apple-health://';

async function getStepPermission(): Promise<HealthPermission> {
    if (!isHealthDataAvailable()) return 'unavailable';

    const status = await getRequestStatusForAuthorization({ toRead: [STEP_COUNT_TYPE] });
    return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

async function getWritePermission(): Promise<HealthPermission> {
    if (!isHealthDataAvailable()) return 'unavailable';

    const status = authorizationStatusFor(WORKOUT_TYPE);
    if (status === AuthorizationStatus.notDetermined) return 'undetermined';
    return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
}

async function requestPermissions(): Promise<HealthPermission> {
    if (!isHealthDataAvailable()) return 'unavailable';
    await requestAuthorization({ toRead: [STEP_COUNT_TYPE], toShare: WRITTEN_TYPES });
    return getStepPermission();
}

async function getStepCount(startMs: number, endMs: number): Promise<number> {
    // A statistics query merges overlapping sources; a sum of samples would count them twice.
    const { sumQuantity } = await queryStatisticsForQuantity(STEP_COUNT_TYPE, ['cumulativeSum'], {
        filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
        unit: 'count',
    });
    return Math.round(sumQuantity?.quantity ?? 0);
}

async function openSettings(): Promise<void> {
    await openURL(HEALTH_APP_URL);
}

export function createHealthAdapter(): HealthService {
    return {
        storeName: 'appleHealth',
        getStepPermission,
        getWritePermission,
        requestPermissions,
        getStepCount,
        writeWorkout,
        deleteWorkout,
        openSettings,
    };
}
