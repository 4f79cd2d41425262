import { strToU8, Zip, ZipDeflate } from 'fflate';

import { createGpx } from '@/domain/gpx';
import type { Workout } from '@/domain/schema';

import type { AccountContext } from '../account-context';
import { getWorkout } from './get-workout';
import { listWorkoutSummaries } from './list-workout-summaries';
import { loadTrack } from './load-track';

const CONCURRENT_DOWNLOAD_COUNT = 4;
/** GPX is repetitive, so the fastest level already compresses it about tenfold. */
const COMPRESSION_LEVEL = 1;

export interface ExportProgress {
    exportedCount: number;
    totalCount: number;
}

interface ExportOptions {
    signal: AbortSignal;
    onProgress(progress: ExportProgress): void;
}

/** The name has no user text, and `id` makes it unique in an archive. */
function getFileName({ localDate, type, id }: Workout): string {
    return `${localDate}-${type}-${id}.gpx`;
}

async function createGpxBytes(account: AccountContext, workout: Workout): Promise<Uint8Array> {
    return strToU8(createGpx(workout, await loadTrack(account, workout.id)));
}

/** Lets the UI render the progress and handle Cancel. */
function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve));
}

async function writeArchive(
    account: AccountContext,
    appendBytes: (bytes: Uint8Array) => void,
    { signal, onProgress }: ExportOptions,
): Promise<void> {
    const workouts = listWorkoutSummaries(account).flatMap(
        ({ id }) => getWorkout(account, id) ?? [],
    );
    const archive = new Zip((error, bytes) => {
        if (error) throw error;
        appendBytes(bytes);
    });

    for (let index = 0; index < workouts.length; index += CONCURRENT_DOWNLOAD_COUNT) {
        onProgress({ exportedCount: index, totalCount: workouts.length });
        await yieldToEventLoop();
        const batch = workouts.slice(index, index + CONCURRENT_DOWNLOAD_COUNT);
        const contents = await Promise.all(
            batch.map((workout) => createGpxBytes(account, workout)),
        );
        if (signal.aborted) throw new Error(`signal was aborted at workout index ${index}`);

        batch.forEach((workout, batchIndex) => {
            const file = new ZipDeflate(getFileName(workout), { level: COMPRESSION_LEVEL });
            archive.add(file);
            file.push(contents[batchIndex], true);
        });
    }
    archive.end();
}

/** Opens the share sheet with a GPX file. Rejects with `ApiError` if the track cannot be loaded. */
export function exportWorkout(account: AccountContext, workout: Workout): Promise<void> {
    return account.services.sharing.shareFile({
        name: getFileName(workout),
        mimeType: 'application/gpx+xml',
        writeContents: async (appendBytes) => appendBytes(await createGpxBytes(account, workout)),
    });
}

/** Opens the share sheet with a ZIP of GPX files. It rejects rather than omit a workout. */
export function exportAllWorkouts(account: AccountContext, options: ExportOptions): Promise<void> {
    return account.services.sharing.shareFile({
        name: 'unweary-workouts.zip',
        mimeType: 'application/zip',
        writeContents: (appendBytes) => writeArchive(account, appendBytes, options),
    });
}
