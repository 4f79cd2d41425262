import { type DeflateOptions, strToU8, Zip, ZipDeflate } from 'fflate';

import { downloadEncodedTrack } from '@/api';
import { createGpx, generateGpxFragments } from '@/domain/gpx';
import type { Workout } from '@/domain/schema';
import { decodeTrack, type Track } from '@/domain/track';
import { trackFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';
import { getWorkout } from './get-workout';
import { listWorkoutSummaries } from './list-workout-summaries';
import { loadTrack } from './load-track';

const CONCURRENT_DOWNLOAD_COUNT = 16;
/** The characters of GPX that are compressed between two turns of the event loop. */
const CHUNK_LENGTH = 100_000;
/** GPX is repetitive, so the fastest level and a small hash table compress it about tenfold. */
const DEFLATE_OPTIONS: DeflateOptions = { level: 1, mem: 4 };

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

/** Lets the UI render the progress and handle Cancel. */
async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new Error('signal was aborted during the export');
}

/** Unlike `loadTrack`, it caches no download, which would evict the recently viewed tracks. */
async function fetchEncodedTrack(
    { api, storage }: AccountContext,
    workoutId: string,
): Promise<string> {
    return storage.tryReadValue(trackFormat, workoutId) ?? downloadEncodedTrack(api, workoutId);
}

async function addGpxFile(
    archive: Zip,
    workout: Workout,
    track: Track,
    signal: AbortSignal,
): Promise<void> {
    const file = new ZipDeflate(getFileName(workout), DEFLATE_OPTIONS);
    archive.add(file);

    let chunk = '';
    for (const fragment of generateGpxFragments(workout, track)) {
        chunk += fragment;
        if (chunk.length < CHUNK_LENGTH) continue;
        file.push(strToU8(chunk));
        chunk = '';
        await yieldToEventLoop(signal);
    }
    file.push(strToU8(chunk), true);
    await yieldToEventLoop(signal);
}

async function writeArchive(
    account: AccountContext,
    appendBytes: (bytes: Uint8Array) => void,
    { signal, onProgress }: ExportOptions,
): Promise<void> {
    const summaries = listWorkoutSummaries(account);
    const totalCount = summaries.length;
    const archive = new Zip((error, bytes) => {
        if (error) throw error;
        appendBytes(bytes);
    });

    onProgress({ exportedCount: 0, totalCount });
    for (let startIndex = 0; startIndex < totalCount; startIndex += CONCURRENT_DOWNLOAD_COUNT) {
        const workouts = summaries
            .slice(startIndex, startIndex + CONCURRENT_DOWNLOAD_COUNT)
            .flatMap(({ id }) => getWorkout(account, id) ?? []);
        const encodedTracks = await Promise.all(
            workouts.map(({ id }) => fetchEncodedTrack(account, id)),
        );

        for (const [index, workout] of workouts.entries()) {
            await addGpxFile(archive, workout, decodeTrack(encodedTracks[index]), signal);
            onProgress({ exportedCount: startIndex + index + 1, totalCount });
        }
    }
    archive.end();
}

/** Opens the share sheet with a GPX file. Rejects with `ApiError` if the track cannot be loaded. */
export function exportWorkout(account: AccountContext, workout: Workout): Promise<void> {
    return account.services.sharing.shareFile({
        name: getFileName(workout),
        mimeType: 'application/gpx+xml',
        async writeContents(appendBytes) {
            appendBytes(strToU8(createGpx(workout, await loadTrack(account, workout.id))));
        },
    });
}

/** Opens the share sheet with a ZIP of GPX files. It rejects rather than omit a workout. */
export function exportAllWorkouts(account: AccountContext, options: ExportOptions): Promise<void> {
    const { sharing, system } = account.services;
    return sharing.shareFile({
        name: 'unweary-workouts.zip',
        mimeType: 'application/zip',
        writeContents: (appendBytes) =>
            system.keepAwakeDuring(() => writeArchive(account, appendBytes, options)),
    });
}
