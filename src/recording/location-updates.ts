import { i18n } from '@/locale';
import type { LocationPermission, LocationService } from '@/services/location';

export class LocationPermissionError extends Error {
    constructor(readonly permission: LocationPermission) {
        super(`Location permission must be "granted", received "${permission}"`);
        this.name = 'LocationPermissionError';
    }
}

/** Starts and stops background location updates. A stop cancels a start that is still pending. */
export class LocationUpdates {
    private stopCount = 0;

    constructor(private readonly location: LocationService) {}

    /** Resolves to false if `stopUpdates` was called in the meantime. */
    async startUpdates(): Promise<boolean> {
        const initialStopCount = this.stopCount;
        const isCancelled = (): boolean => this.stopCount !== initialStopCount;

        const permission = await this.location.getPermission();
        if (isCancelled()) return false;
        if (permission !== 'granted') throw new LocationPermissionError(permission);

        await this.location.startUpdates({
            title: i18n.t('record.notification.title'),
            body: i18n.t('record.notification.body'),
        });
        return !isCancelled();
    }

    stopUpdates(): void {
        this.stopCount += 1;
        // The next launch stops updates again, so a failure needs no retry.
        this.location.stopUpdates().catch((error: unknown) => {
            console.warn('LocationService.stopUpdates failed', error);
        });
    }
}
