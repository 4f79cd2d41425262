import { getMonth, type LocalDate } from '@/domain/dates';
import type { WorkoutSummary } from '@/domain/schema';
import { readMonths, readSummaries } from '@/storage/workout-index';

import type { AccountContext } from '../account-context';

/** Both dates are inclusive. */
export interface DateRange {
    startDate: LocalDate;
    endDate: LocalDate;
}

/** Newest first. Reads only the months of `dateRange`, or every month without it. */
export function listWorkoutSummaries(
    { storage }: AccountContext,
    dateRange?: DateRange,
): WorkoutSummary[] {
    if (!dateRange) return readSummaries(storage, readMonths(storage));

    const { startDate, endDate } = dateRange;
    const months = readMonths(storage).filter(
        (month) => month >= getMonth(startDate) && month <= getMonth(endDate),
    );
    return readSummaries(storage, months).filter(
        ({ localDate }) => localDate >= startDate && localDate <= endDate,
    );
}
