import { watchFeedEntries } from '@/api';
import type { Unsubscribe } from '@/services/listeners';
import { sourceKeysFormat } from '@/storage/formats';

import { evictSharedWorkout, listCachedWorkoutIds } from '../community/feed-cache';
import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';

/**
 * Evicts a cached workout when its feed entry is deleted, even if no query is open. It listens to
 * Firestore only while the cache has workouts.
 */
export function syncFeedCache(
    context: SyncContext,
    { onSynced, onError }: ListenerEvents,
): Unsubscribe {
    const { api, storage, sources } = context;
    let watchedIds: string[] = [];
    let unwatchEntries: Unsubscribe | null = null;

    function watchEntries(workoutIds: string[]): Unsubscribe {
        return watchFeedEntries(api, workoutIds, {
            onValue(entries) {
                workoutIds
                    .filter((id) => !entries.some(({ workoutId }) => workoutId === id))
                    .forEach((id) => evictSharedWorkout(context, id));
                onSynced();
            },
            onError,
        });
    }

    function updateListener(): void {
        const cachedIds = listCachedWorkoutIds(sources.cache);
        if (cachedIds.length > 0 && cachedIds.every((id) => watchedIds.includes(id))) return;
        unwatchEntries?.();
        watchedIds = cachedIds;
        unwatchEntries = cachedIds.length > 0 ? watchEntries(cachedIds) : null;
    }

    updateListener();
    const unwatchStorage = storage.watchChanges((formatName) => {
        if (formatName === sourceKeysFormat.name) updateListener();
    });
    return () => {
        unwatchStorage();
        unwatchEntries?.();
    };
}
