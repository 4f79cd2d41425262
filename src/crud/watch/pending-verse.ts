import { pendingVerseFormat } from '@/storage/formats';

import type { AccountContext } from '../account-context';

/** Returns true once for an imported plan workout whose verse the watch has not played. */
export function consumePendingVerse({ storage }: AccountContext, workoutId: string): boolean {
    if (!storage.hasValue(pendingVerseFormat, workoutId)) return false;
    storage.removeValue(pendingVerseFormat, workoutId);
    return true;
}
