import { ApiError } from '@/api';
import type { HealthWorkoutKey } from '@/services/health';
import { readHealthBacklog, removeFromHealthBacklog } from '@/storage/health-backlog';
import { isWorkoutDeleted, storeWorkouts } from '@/storage/workouts';
import { markHealthSyncedOperation } from '@/sync';

import type { AccountContext } from '../account-context';
import { getSettings } from '../settings';
import { getReadableWorkout, loadTrack } from '../workout';
import { createHealthWorkout } from './create-health-workout';

function completeWrite(account: AccountContext, workoutId: string): void {
    const { storage, outbox } = account;
    const workout = getReadableWorkout(account, workoutId);
    // A workout that was deleted during the write stays in the backlog, for its record's deletion.
    if (!workout || !outbox.isOpen) return;

    outbox.enqueueEntry(markHealthSyncedOperation, { workoutId });
    storeWorkouts(storage, [{ ...workout, healthSynced: true }]);
    removeFromHealthBacklog(storage, workoutId);
}

async function writeRecord(account: AccountContext, workoutId: string): Promise<void> {
    if (!getSettings(account)?.healthSync) return;
    const workout = getReadableWorkout(account, workoutId);
    if (!workout) return;
    if (workout.healthSynced) return removeFromHealthBacklog(account.storage, workoutId);

    const track = await loadTrack(account, workoutId);
    await account.services.health.writeWorkout(createHealthWorkout(workout, track));
    completeWrite(account, workoutId);
}

async function deleteRecord(account: AccountContext, key: HealthWorkoutKey): Promise<void> {
    await account.services.health.deleteWorkout(key);
    removeFromHealthBacklog(account.storage, key.id);
}

async function processBacklog(account: AccountContext): Promise<void> {
    const { storage, outbox, services } = account;
    const isEnabled = getSettings(account)?.healthSync;
    const keys = readHealthBacklog(storage).filter(
        ({ id }) => isEnabled || isWorkoutDeleted(storage, id),
    );
    if (keys.length === 0 || (await services.health.getWritePermission()) !== 'granted') return;

    for (const key of keys) {
        if (!outbox.isOpen) return;
        try {
            if (isWorkoutDeleted(storage, key.id)) await deleteRecord(account, key);
            else await writeRecord(account, key.id);
        } catch (error) {
            // Downloading an evicted track failed. The next reconnection repeats it.
            if (error instanceof ApiError) continue;
            console.warn(`Updating the health record of workoutId ${key.id} failed`, error);
        }
    }
}

/**
 * Writes the workouts that were saved on this device and deletes the records of deleted ones.
 * It never rejects: whatever is denied or fails stays in the backlog.
 */
export function writeHealthBacklog(account: AccountContext): Promise<void> {
    return account.healthRunner.queueRun(() => processBacklog(account));
}
