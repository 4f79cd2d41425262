import type { HealthWorkoutKey } from '@/services/health';

import { healthBacklogFormat } from './formats';
import type { TypedStorage } from './typed-storage';

/** The most recently added first. */
export function readHealthBacklog(storage: TypedStorage): HealthWorkoutKey[] {
    return storage.tryReadValue(healthBacklogFormat) ?? [];
}

function readOtherKeys(storage: TypedStorage, workoutId: string): HealthWorkoutKey[] {
    return readHealthBacklog(storage).filter(({ id }) => id !== workoutId);
}

/** Idempotent. */
export function addToHealthBacklog(
    storage: TypedStorage,
    { id, startedAt }: HealthWorkoutKey,
): void {
    storage.writeValue(healthBacklogFormat, [{ id, startedAt }, ...readOtherKeys(storage, id)]);
}

export function removeFromHealthBacklog(storage: TypedStorage, workoutId: string): void {
    storage.writeValue(healthBacklogFormat, readOtherKeys(storage, workoutId));
}
