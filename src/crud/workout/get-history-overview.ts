import type { Month } from '@/domain/dates';
import { EMPTY_OVERVIEW, extendOverview, type HistoryOverview } from '@/domain/history';
import type { WorkoutType } from '@/domain/schema';
import { historyOverviewFormat } from '@/storage/formats';
import type { TypedStorage } from '@/storage/typed-storage';
import { readMonths, readSummaries } from '@/storage/workout-index';

import type { AccountContext } from '../account-context';

function getCachedOverview(
    storage: TypedStorage,
    type: WorkoutType,
    earlierMonths: Month[],
): HistoryOverview {
    if (earlierMonths.length === 0) return EMPTY_OVERVIEW;
    const cachedOverview = storage.tryReadValue(historyOverviewFormat, type);
    if (cachedOverview) return cachedOverview;

    const overview = extendOverview(EMPTY_OVERVIEW, readSummaries(storage, earlierMonths), type);
    // Reading an unreadable month rebuilds the index, which can change the earlier months.
    if (readMonths(storage).slice(1).join() !== earlierMonths.join()) return overview;
    try {
        storage.writeValue(historyOverviewFormat, overview, type);
    } catch {
        // A full disk must not fail a read. The next call computes the overview again.
    }
    return overview;
}

/** Reads only the newest month, unless a month was added or an earlier one has changed. */
export function getHistoryOverview(
    { storage }: AccountContext,
    type: WorkoutType,
): HistoryOverview {
    const months = readMonths(storage);
    const earlierOverview = getCachedOverview(storage, type, months.slice(1));
    return extendOverview(earlierOverview, readSummaries(storage, months.slice(0, 1)), type);
}
