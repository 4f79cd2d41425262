import type { StoreApi } from 'zustand/vanilla';

import type { OperationContext } from './operation';
import type { Outbox } from './outbox';
import type { SyncState } from './sync-store';

export interface SyncContext extends OperationContext {
    outbox: Outbox;
    syncStore: StoreApi<SyncState>;
}
