import { trackCacheFormat, trackFormat } from './formats';
import type { TypedStorage } from './typed-storage';

const MAX_CACHED_TRACK_COUNT = 100;

function readCachedIds(storage: TypedStorage): string[] {
    return storage.tryReadValue(trackCacheFormat) ?? [];
}

/**
 * Makes a stored track evictable, and evicts the least recently used tracks beyond the limit.
 * Call it only for a track that the server has.
 */
export function addTrackToCache(storage: TypedStorage, workoutId: string): void {
    const ids = [workoutId, ...readCachedIds(storage).filter((id) => id !== workoutId)];
    for (const id of ids.slice(MAX_CACHED_TRACK_COUNT)) storage.removeValue(trackFormat, id);
    storage.writeValue(trackCacheFormat, ids.slice(0, MAX_CACHED_TRACK_COUNT));
}

/** A full disk must not prevent a read, so it only leaves the order of eviction unchanged. */
function markAsUsed(storage: TypedStorage, workoutId: string): void {
    const [, ...olderIds] = readCachedIds(storage);
    if (!olderIds.includes(workoutId)) return;
    try {
        addTrackToCache(storage, workoutId);
    } catch (error) {
        console.warn(`Marking the track of workoutId ${workoutId} as used failed`, error);
    }
}

/** Returns `null` for an absent or unreadable track. Counts as a use of a cached track. */
export function readEncodedTrack(storage: TypedStorage, workoutId: string): string | null {
    markAsUsed(storage, workoutId);
    return storage.tryReadValue(trackFormat, workoutId);
}
