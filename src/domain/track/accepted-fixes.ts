import type { WorkoutType } from '@/domain/schema';

import { Odometer } from './odometer';
import { OutlierFilter } from './outlier-filter';
import type { TrackPoint } from './types';

/** Removes the outliers from `points`, for a service that computes its own distance. */
export function listAcceptedFixes(points: TrackPoint[], type: WorkoutType): TrackPoint[] {
    const outlierFilter = new OutlierFilter(type, new Odometer());
    return points.filter((point) => outlierFilter.addFix(point));
}
