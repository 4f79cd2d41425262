import { downloadEncodedTrack } from '@/api';
import { decodeTrack, type Track } from '@/domain/track';
import { trackFormat } from '@/storage/formats';
import { addTrackToCache, readEncodedTrack } from '@/storage/track-cache';
import { isWorkoutDeleted } from '@/storage/workouts';

import type { AccountContext } from '../account-context';

/** Rejects with `ApiError` if the track is not local and the download fails. */
export async function loadTrack(
    { api, storage }: AccountContext,
    workoutId: string,
): Promise<Track> {
    const localTrack = readEncodedTrack(storage, workoutId);
    if (localTrack !== null) return decodeTrack(localTrack);

    const downloadedTrack = await downloadEncodedTrack(api, workoutId);
    const track = decodeTrack(downloadedTrack);
    if (!isWorkoutDeleted(storage, workoutId)) {
        addTrackToCache(storage, workoutId);
        storage.writeValue(trackFormat, downloadedTrack, workoutId);
    }
    return track;
}
