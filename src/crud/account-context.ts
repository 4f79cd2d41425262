import type { StoreApi } from 'zustand/vanilla';

import type { AuthUser } from '@/api';
import type { Services } from '@/services';
import type { TaskRunner } from '@/services/task-runner';
import type { TypedStorage } from '@/storage/typed-storage';
import type { SyncContext } from '@/sync';

import type { WatchState } from './watch/watch-store';

/**
 * The first argument of every read and write. A write enqueues its outbox entry before it changes
 * the local value: if the process ends between the two, the listener supplies the local value.
 */
export interface AccountContext extends AuthUser, SyncContext {
    services: Services;
    deviceStorage: TypedStorage;
    healthRunner: TaskRunner;
    watchStore: StoreApi<WatchState>;
}
