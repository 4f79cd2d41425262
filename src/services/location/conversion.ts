import type {
    LocationObject,
    LocationObjectCoords,
    LocationPermissionResponse,
} from 'expo-location';

import type { LocationPermission, LocationSample } from '.';

/** Without an altitude, iOS reports a negative altitudeAccuracy and Android reports 0 for both. */
function getAltitudeM({ altitude, altitudeAccuracy }: LocationObjectCoords): number | null {
    if (altitudeAccuracy !== null && altitudeAccuracy < 0) return null;
    if (altitude === 0 && !altitudeAccuracy) return null;
    return altitude;
}

/** Without a speed, iOS reports a negative value, and Android 0, as it does when stationary. */
function getSpeedMps({ speed }: LocationObjectCoords): number | undefined {
    return speed !== null && speed > 0 ? speed : undefined;
}

/** iOS marks invalid coordinates with a negative accuracy. */
function hasValidCoordinates({ coords }: LocationObject): boolean {
    return coords.accuracy === null || coords.accuracy >= 0;
}

export function convertLocations(locations: LocationObject[]): LocationSample[] {
    return locations.filter(hasValidCoordinates).map(({ timestamp, coords }) => ({
        timestampMs: timestamp,
        lat: coords.latitude,
        lng: coords.longitude,
        altM: getAltitudeM(coords),
        // Android reports an unknown accuracy as 0.
        accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
        speedMps: getSpeedMps(coords),
    }));
}

export function convertPermission(response: LocationPermissionResponse): LocationPermission {
    // Android reports an expired one-time permission as denied, although it can prompt again.
    if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';

    const isApproximate =
        response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'granted';
}
