import { watchDeletedWorkouts, watchWorkouts } from '@/api';
import type { Workout } from '@/domain/schema';
import type { Unsubscribe } from '@/services/listeners';
import { initialDownloadFormat } from '@/storage/formats';
import { removeWorkout, storeWorkouts } from '@/storage/workouts';

import { readCursor, writeCursor } from '../cursors';
import { markHealthSyncedOperation } from '../operations/health';
import { getWorkoutQueue, updateWorkoutOperation } from '../operations/workout';
import type { Outbox } from '../outbox';
import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';

function applyPendingPatches(outbox: Outbox, workouts: Workout[]): Workout[] {
    const pendingUpdates = [
        ...outbox.listPayloads(updateWorkoutOperation),
        ...outbox
            .listPayloads(markHealthSyncedOperation)
            .map(({ workoutId }) => ({ workoutId, patch: { healthSynced: true } })),
    ];
    return workouts.map((workout) =>
        pendingUpdates
            .filter(({ workoutId }) => workoutId === workout.id)
            .reduce((patchedWorkout, { patch }) => ({ ...patchedWorkout, ...patch }), workout),
    );
}

function completeInitialDownload({ storage, syncStore }: SyncContext): void {
    if (syncStore.getState().hasLoadedWorkouts) return;
    storage.writeValue(initialDownloadFormat, true);
    syncStore.setState({ hasLoadedWorkouts: true });
}

export function syncWorkouts(
    context: SyncContext,
    { onSynced, onError }: ListenerEvents,
): Unsubscribe {
    const { api, storage, outbox } = context;
    return watchWorkouts(api, readCursor(storage, 'workouts'), {
        onChanges(workouts, cursor) {
            storeWorkouts(storage, applyPendingPatches(outbox, workouts));
            if (cursor) writeCursor(storage, 'workouts', cursor);
            completeInitialDownload(context);
            onSynced();
        },
        onError,
    });
}

export function syncDeletedWorkouts(
    { api, storage, outbox }: SyncContext,
    { onSynced, onError }: ListenerEvents,
): Unsubscribe {
    return watchDeletedWorkouts(api, readCursor(storage, 'deletedWorkouts'), {
        onChanges(tombstones, cursor) {
            for (const { id } of tombstones) {
                outbox.clearQueue(getWorkoutQueue(id));
                removeWorkout(storage, id);
            }
            if (cursor) writeCursor(storage, 'deletedWorkouts', cursor);
            onSynced();
        },
        onError,
    });
}
