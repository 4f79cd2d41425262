import type { AuthUser } from '@/api';
import type { Services } from '@/services';
import type { SyncContext } from '@/sync';

/**
 * The first argument of every read and write. A write enqueues its outbox entry before it changes
 * the local value: if the process ends between the two, the listener supplies the local value.
 */
export interface AccountContext extends AuthUser, SyncContext {
    services: Services;
}
