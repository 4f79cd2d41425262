import type { Totals } from '@/domain/history';
import type { Units, WorkoutType } from '@/domain/schema';
import { i18n } from '@/locale';
import { describeTotalDistance, formatMeasurement, joinDetails } from '@/locale/measurements';

/** "2 runs · 9.4 mi" */
export function formatTotals(
    { workoutCount, distanceM }: Totals,
    type: WorkoutType,
    units: Units,
): string {
    return joinDetails([
        i18n.t(`you.workoutCount.${type}`, { count: workoutCount }),
        formatMeasurement(describeTotalDistance(distanceM, units)),
    ]);
}
