import type { ChangeCursor } from '@/domain/schema';
import { changeCursorFormat } from '@/storage/formats';
import type { TypedStorage } from '@/storage/typed-storage';

export type CursorId = 'workouts' | 'deletedWorkouts' | 'plans' | 'planWorkouts';

export function readCursor(storage: TypedStorage, cursorId: CursorId): ChangeCursor | null {
    return storage.tryReadValue(changeCursorFormat, cursorId);
}

export function writeCursor(storage: TypedStorage, cursorId: CursorId, cursor: ChangeCursor): void {
    storage.writeValue(changeCursorFormat, cursor, cursorId);
}

/** At its next start, the listener downloads every document again. */
export function resetCursor(storage: TypedStorage, cursorId: CursorId): void {
    storage.removeValue(changeCursorFormat, cursorId);
}
