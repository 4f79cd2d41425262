import type { CoachNote, Workout } from '@/domain/schema';

import { coachNoteRefusalFormat } from './coach-note-refusals';
import {
    coachNoteFormat,
    deletedWorkoutFormat,
    pendingVerseFormat,
    sourceSnapshotFormat,
    trackFormat,
    workoutFormat,
} from './formats';
import { addToHealthBacklog } from './health-backlog';
import type { TypedStorage } from './typed-storage';
import { addToIndex, removeFromIndex } from './workout-index';

/** The id of `sourceSnapshotFormat` for the photos of one of the account's workouts. */
export function getOwnPhotosKey(workoutId: string): string {
    return `ownPhotos/${workoutId}`;
}

export function isWorkoutDeleted(storage: TypedStorage, workoutId: string): boolean {
    return storage.hasValue(deletedWorkoutFormat, workoutId);
}

/** Idempotent. Writes and indexes those of `workouts` that have no tombstone. */
export function storeWorkouts(storage: TypedStorage, workouts: Workout[]): void {
    const undeletedWorkouts = workouts.filter(({ id }) => !isWorkoutDeleted(storage, id));
    for (const workout of undeletedWorkouts) storage.writeValue(workoutFormat, workout, workout.id);
    addToIndex(storage, undeletedWorkouts);
}

/** Idempotent. The tombstone prevents a late snapshot or a repeated save from restoring it. */
export function removeWorkout(storage: TypedStorage, workoutId: string): void {
    storage.writeValue(deletedWorkoutFormat, true, workoutId);
    if (storage.hasValue(workoutFormat, workoutId)) {
        const workout = storage.tryReadValue(workoutFormat, workoutId);
        if (workout) addToHealthBacklog(storage, workout);
        removeFromIndex(storage, workoutId, workout?.localDate);
        storage.removeValue(workoutFormat, workoutId);
    }
    storage.removeValue(trackFormat, workoutId);
    storage.removeValue(coachNoteFormat, workoutId);
    storage.removeValue(coachNoteRefusalFormat, workoutId);
    storage.removeValue(pendingVerseFormat, workoutId);
    storage.removeValue(sourceSnapshotFormat, getOwnPhotosKey(workoutId));
}

/** A ready note is final, so a late snapshot of its pending state is ignored. */
export function storeCoachNote(storage: TypedStorage, note: CoachNote): void {
    const isReady = storage.tryReadValue(coachNoteFormat, note.workoutId)?.status === 'ready';
    if (isReady || isWorkoutDeleted(storage, note.workoutId)) return;
    storage.writeValue(coachNoteFormat, note, note.workoutId);
}
