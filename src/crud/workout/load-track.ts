import { downloadEncodedTrack } from '@/api';
import { decodeTrack, type Track } from '@/domain/track';
import { trackFormat } from '@/storage/formats';
import { addTrackToCache, readEncodedTrack } from '@/storage/track-cache';
import type { TypedStorage } from '@/storage/typed-storage';
import { isWorkoutDeleted } from '@/storage/workouts';

import type { AccountContext } from '../account-context';

/** A full disk must not fail a read. The next read downloads the track again. */
function tryCacheTrack(storage: TypedStorage, workoutId: string, encodedTrack: string): void {
    try {
        addTrackToCache(storage, workoutId);
        storage.writeValue(trackFormat, encodedTrack, workoutId);
    } catch (error) {
        console.warn(`Caching the track of workoutId ${workoutId} failed`, error);
    }
}

/** Rejects with `ApiError` if the track is not local and the download fails. */
export async function loadTrack(
    { api, storage }: AccountContext,
    workoutId: string,
): Promise<Track> {
    const localTrack = readEncodedTrack(storage, workoutId);
    if (localTrack !== null) return decodeTrack(localTrack);

    const downloadedTrack = await downloadEncodedTrack(api, workoutId);
    const track = decodeTrack(downloadedTrack);
    if (!isWorkoutDeleted(storage, workoutId)) tryCacheTrack(storage, workoutId, downloadedTrack);
    return track;
}
