import type { z } from 'zod';

import type { AccountApi, ValueObserver } from '@/api';
import type { Unsubscribe } from '@/services/listeners';

import type { PendingWrite } from './writes';

/** Describes one Firestore document or query that live queries can read. */
export interface RemoteSource<Value = unknown> {
    /** Sources with equal keys share one listener and one stored snapshot. */
    key: string;
    /** Validates the stored snapshot. */
    schema: z.ZodType<Value>;
    /** The value while the rules deny the read. Without it, a denial is an error. */
    refusedValue?: Value;
    /** The value before the first snapshot on this device. */
    initialValue?: Value;
    /** The snapshot is stored even if no cached query reads it. */
    isAlwaysStored?: boolean;
    watchValue(api: AccountApi, observer: ValueObserver<Value>): Unsubscribe;
    /** It must be idempotent, because `value` can already include `write`. */
    applyWrite?(value: Value, write: PendingWrite): Value;
}
