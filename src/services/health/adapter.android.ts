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
}

export function createHealthAdapter(): HealthService {
    // Health Connect lists only granted permissions, so a refusal is known only after a request.
    let hasRequested = false;

    async function getStepPermission(): Promise<HealthPermission> {
        if (!(await initializeClient())) return 'unavailable';
        if (await canReadSteps()) return 'granted';
        return hasRequested ? 'denied' : 'undetermined';
    }

    async function requestPermissions(): Promise<HealthPermission> {
        if (!(await initializeClient())) return 'unavailable';
        await requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
        hasRequested = true;
        return getStepPermission();
    }

    return {
        storeName: 'healthConnect',
        getStepPermission,
        requestPermissions,
        getStepCount,
        openSettings,
    };
}
