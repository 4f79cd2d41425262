import { type ChangeObserver, watchPlans, watchPlanWorkouts } from '@/api';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import {
    activePlanIdFormat,
    entitlementFormat,
    initialPlanDownloadFormat,
    planFormat,
    planWorkoutsFormat,
} from '@/storage/formats';
import { storePlans, storePlanWorkouts } from '@/storage/plans';
import type { TypedStorage } from '@/storage/typed-storage';

import { type CursorId, readCursor, resetCursor, writeCursor } from '../cursors';
import type { ListenerEvents } from '../restarting-listener';
import type { SyncContext } from '../sync-context';

const CURSOR_IDS: CursorId[] = ['plans', 'planWorkouts'];

function completeInitialDownload({ storage, syncStore }: SyncContext): void {
    if (syncStore.getState().hasLoadedPlans) return;
    storage.writeValue(initialPlanDownloadFormat, true);
    syncStore.setState({ hasLoadedPlans: true });
}

function isActivePlanUnreadable(storage: TypedStorage): boolean {
    const planId = storage.tryReadValue(activePlanIdFormat);
    if (planId === null) return storage.hasValue(activePlanIdFormat);
    return (
        !storage.tryReadValue(planFormat, planId) ||
        !storage.tryReadValue(planWorkoutsFormat, planId)
    );
}

function watchPlanRecords(
    context: SyncContext,
    { onSynced, onError }: ListenerEvents,
): Unsubscribe {
    const { api, storage } = context;
    const loadingCursorIds = new Set(CURSOR_IDS);

    function createObserver<Value>(
        cursorId: CursorId,
        storeValues: (storage: TypedStorage, values: Value[]) => void,
    ): ChangeObserver<Value> {
        return {
            onChanges(values, cursor) {
                storeValues(storage, values);
                if (cursor) writeCursor(storage, cursorId, cursor);
                loadingCursorIds.delete(cursorId);
                if (loadingCursorIds.size > 0) return;
                completeInitialDownload(context);
                onSynced();
            },
            onError,
        };
    }

    if (isActivePlanUnreadable(storage)) {
        for (const cursorId of CURSOR_IDS) resetCursor(storage, cursorId);
    }
    return combineSubscriptions(
        watchPlans(api, readCursor(storage, 'plans'), createObserver('plans', storePlans)),
        watchPlanWorkouts(
            api,
            readCursor(storage, 'planWorkouts'),
            createObserver('planWorkouts', storePlanWorkouts),
        ),
    );
}

/** An account that has never subscribed has no plans, so its queries start at its first purchase. */
export function syncPlans(context: SyncContext, events: ListenerEvents): Unsubscribe {
    const { storage } = context;
    let unwatchPlanRecords: Unsubscribe | undefined;

    function handleEntitlementChange(): void {
        const entitlement = storage.tryReadValue(entitlementFormat);
        if (!entitlement) return;
        if (entitlement.subscriptionExpiresAt === null) completeInitialDownload(context);
        else unwatchPlanRecords ??= watchPlanRecords(context, events);
    }

    handleEntitlementChange();
    const unwatchStorage = storage.watchChanges((formatName) => {
        if (formatName === entitlementFormat.name) handleEntitlementChange();
    });
    return () => {
        unwatchStorage();
        unwatchPlanRecords?.();
    };
}
