export { type AccountSync, startAccountSync } from './account-sync';
export * from './operations/plan';
export * from './operations/profile';
export * from './operations/subscription';
export * from './operations/workout';
export type { Outbox } from './outbox';
export { enqueueTransaction } from './store-transactions';
export type { SyncContext } from './sync-context';
export type { ProfileStatus, RefusedEntry, SyncState } from './sync-store';
