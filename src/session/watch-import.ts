import type { AccountContext } from '@/crud/account-context';
import { importWatchWorkouts } from '@/crud/watch';
import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import { TaskRunner } from '@/services/task-runner';
import type { WatchService } from '@/services/watch';
import type { SyncState } from '@/sync';

/** A save reads the settings, the plan and the existing workouts. */
function hasInitialData({ profileStatus, hasLoadedWorkouts, hasLoadedPlans }: SyncState): boolean {
    return profileStatus === 'loaded' && hasLoadedWorkouts && hasLoadedPlans;
}

/** Also scans at launch and in the foreground, because the event for a file can be missed. */
export function startWatchImport(account: AccountContext, watch: WatchService): Unsubscribe {
    const { outbox, services, syncStore } = account;
    const runner = new TaskRunner('importWatchWorkouts');

    function queueImport(): void {
        void runner.queueRun(() => {
            if (outbox.isOpen && hasInitialData(syncStore.getState())) importWatchWorkouts(account);
        });
    }

    queueImport();
    return combineSubscriptions(
        watch.watchReceivedFiles(queueImport),
        watch.watchInstallation(queueImport),
        services.system.watchForeground(queueImport),
        syncStore.subscribe((state, previousState) => {
            if (hasInitialData(state) && !hasInitialData(previousState)) queueImport();
        }),
    );
}
