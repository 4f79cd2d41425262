import type { Unsubscribe } from '@/services/listeners';

import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';
import { syncEntitlement } from './entitlement';
import { syncFeedCache } from './feed-cache';
import { syncPlans } from './plans';
import { syncProfile, syncSettings } from './profile';
import { syncDeletedWorkouts, syncWorkouts } from './workouts';

/** Copies remote changes to local storage until it is unsubscribed. */
type SyncListener = (context: SyncContext, events: ListenerEvents) => Unsubscribe;

export const LISTENERS: SyncListener[] = [
    syncProfile,
    syncSettings,
    syncWorkouts,
    syncDeletedWorkouts,
    syncEntitlement,
    syncPlans,
    syncFeedCache,
];
