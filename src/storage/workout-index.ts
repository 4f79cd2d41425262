import { getMonth, type LocalDate, type Month } from '@/domain/dates';
import {
    type Workout,
    type WorkoutSummary,
    workoutSummarySchema,
    workoutTypeSchema,
} from '@/domain/schema';

import {
    historyOverviewFormat,
    workoutFormat,
    workoutIndexFormat,
    workoutMonthsFormat,
} from './formats';
import { type StoredFormat, StoredValueError, type TypedStorage } from './typed-storage';

function groupSummariesByMonth(workouts: Workout[]): Map<Month, WorkoutSummary[]> {
    const summariesByMonth = new Map<Month, WorkoutSummary[]>();
    for (const workout of workouts) {
        const month = getMonth(workout.localDate);
        const summaries = summariesByMonth.get(month) ?? [];
        summaries.push(workoutSummarySchema.parse(workout));
        summariesByMonth.set(month, summaries);
    }
    return summariesByMonth;
}

/** Must precede the write that makes them stale, because the process can end between the two. */
function removeOverviews(storage: TypedStorage): void {
    for (const type of workoutTypeSchema.options) {
        if (storage.hasValue(historyOverviewFormat, type))
            storage.removeValue(historyOverviewFormat, type);
    }
}

function writeMonths(storage: TypedStorage, months: Month[]): void {
    removeOverviews(storage);
    storage.writeValue(workoutMonthsFormat, [...months].sort().reverse());
}

/** Scans every stored workout. */
function rebuildIndex(storage: TypedStorage): void {
    removeOverviews(storage);
    const workouts = storage
        .listIds(workoutFormat)
        .flatMap((workoutId) => storage.tryReadValue(workoutFormat, workoutId) ?? []);
    const summariesByMonth = groupSummariesByMonth(workouts);
    const months = new Set([...summariesByMonth.keys(), ...storage.listIds(workoutIndexFormat)]);

    for (const month of months) {
        // A readable month is kept, because it also lists the workouts that are unreadable.
        if (storage.tryReadValue(workoutIndexFormat, month)) continue;
        storage.writeValue(workoutIndexFormat, summariesByMonth.get(month) ?? [], month);
    }
    writeMonths(storage, [...months]);
}

/** The index is derived from the workouts, so an unreadable part is rebuilt. */
function readIndexValue<Item>(
    storage: TypedStorage,
    format: StoredFormat<Item[]>,
    id?: string,
): Item[] {
    try {
        return storage.readValue(format, id) ?? [];
    } catch (error) {
        if (!(error instanceof StoredValueError)) throw error;
        rebuildIndex(storage);
        return storage.readValue(format, id) ?? [];
    }
}

/** Newest first. */
export function readMonths(storage: TypedStorage): Month[] {
    return readIndexValue(storage, workoutMonthsFormat);
}

/** Newest first. */
export function readSummaries(storage: TypedStorage, months: Month[]): WorkoutSummary[] {
    return months
        .flatMap((month) => readIndexValue(storage, workoutIndexFormat, month))
        .sort((first, second) => second.startedAt - first.startedAt);
}

function writeSummaries(storage: TypedStorage, month: Month, summaries: WorkoutSummary[]): void {
    if (month !== readMonths(storage)[0]) removeOverviews(storage);
    storage.writeValue(workoutIndexFormat, summaries, month);
}

/** Writes each month at most once. A summary never changes, so an indexed workout is skipped. */
export function addToIndex(storage: TypedStorage, workouts: Workout[]): void {
    const summariesByMonth = groupSummariesByMonth(workouts);
    const months = readMonths(storage);
    const newMonths = [...summariesByMonth.keys()].filter((month) => !months.includes(month));
    if (newMonths.length > 0) writeMonths(storage, [...months, ...newMonths]);

    for (const [month, summaries] of summariesByMonth) {
        const indexedSummaries = readSummaries(storage, [month]);
        const indexedIds = new Set(indexedSummaries.map(({ id }) => id));
        const newSummaries = summaries.filter(({ id }) => !indexedIds.has(id));
        if (newSummaries.length > 0)
            writeSummaries(storage, month, [...newSummaries, ...indexedSummaries]);
    }
}

/** Searches every month if `localDate` is unknown. */
export function removeFromIndex(
    storage: TypedStorage,
    workoutId: string,
    localDate?: LocalDate,
): void {
    for (const month of localDate ? [getMonth(localDate)] : readMonths(storage)) {
        const summaries = readSummaries(storage, [month]);
        const otherSummaries = summaries.filter(({ id }) => id !== workoutId);
        if (otherSummaries.length < summaries.length) {
            writeSummaries(storage, month, otherSummaries);
        }
    }
}
