import type { Workout } from '@/domain/schema';
import { listAcceptedFixes, type Track, type TrackPoint } from '@/domain/track';
import type { HealthWorkout } from '@/services/health';

/** On iOS each heart rate costs one native call. */
const HEART_RATE_INTERVAL_SEC = 10;
/** Health Connect rejects a record with a value outside this range. */
const HR_RANGE = { min: 1, max: 300 };
/** Keeps a 12 h route below Health Connect's size limit for one record. */
const MAX_ROUTE_POINT_COUNT = 5000;
const DEFAULT_ACCURACY_M = 10;

function hasValidHeartRate(point: TrackPoint): point is TrackPoint & { hr: number } {
    return point.hr !== null && point.hr >= HR_RANGE.min && point.hr <= HR_RANGE.max;
}

/** Keeps the first point of each period of `intervalSec`. */
function downsamplePoints<Point extends TrackPoint>(points: Point[], intervalSec: number): Point[] {
    const getPeriodIndex = ({ t }: Point): number => Math.floor(t / intervalSec);
    return points.filter(
        (point, index) => index === 0 || getPeriodIndex(point) > getPeriodIndex(points[index - 1]),
    );
}

export function createHealthWorkout(
    { id, type, title, startedAt, distanceM }: Workout,
    track: Track,
): HealthWorkout {
    const getTimeMs = (t: number): number => startedAt + t * 1000;
    const endSec = track.endSec ?? track.points.at(-1)?.t ?? 0;
    const points = track.points.filter(
        ({ t }) =>
            t < endSec && !track.pauses.some((pause) => t > pause.startSec && t < pause.endSec),
    );
    const fixes = listAcceptedFixes(points, type);

    return {
        id,
        type,
        title,
        startedAt,
        endedAt: getTimeMs(endSec),
        distanceM,
        heartRates: downsamplePoints(points.filter(hasValidHeartRate), HEART_RATE_INTERVAL_SEC).map(
            ({ t, hr }) => ({ timeMs: getTimeMs(t), hr }),
        ),
        route: downsamplePoints(fixes, Math.ceil(endSec / MAX_ROUTE_POINT_COUNT)).map(
            ({ t, lat, lng, altM, accuracyM = DEFAULT_ACCURACY_M }) => ({
                timeMs: getTimeMs(t),
                lat,
                lng,
                altM,
                accuracyM,
            }),
        ),
    };
}
