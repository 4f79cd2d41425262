import { combineSubscriptions, type Unsubscribe } from '@/services/listeners';
import { TaskRunner } from '@/services/task-runner';
import {
    findTokens,
    listDeletedAccounts,
    listTokens,
    removeTokens,
    storeTokens,
} from '@/storage/device-accounts';

import { type DeletionDependencies, removeLocalAccount } from './account-removal';

/** The server can still complete a deletion this long after a request that seemed to fail. */
const PENDING_DELETION_TIMEOUT_MS = 24 * 60 * 60_000;

function hasPendingDeletion(
    { deviceStorage, services }: DeletionDependencies,
    userId: string,
): boolean {
    const requestedAtMs = findTokens(deviceStorage, userId)?.deletionRequestedAtMs ?? -Infinity;
    return services.clock.getWallTimeMs() - requestedAtMs < PENDING_DELETION_TIMEOUT_MS;
}

/** Removes the tokens of a signed-out account, unless the outcome of its deletion is unknown. */
export function releaseTokens(dependencies: DeletionDependencies, userId: string): void {
    const isSignedIn = dependencies.store.getState().session?.userId === userId;
    if (isSignedIn || hasPendingDeletion(dependencies, userId)) return;
    removeTokens(dependencies.deviceStorage, userId);
}

/** A sign-out releases the tokens, so tokens without a session mean that Firebase Auth ended it. */
function mayBeDeleted(dependencies: DeletionDependencies, userId: string): boolean {
    const { session } = dependencies.store.getState();
    if (session?.userId !== userId) return true;
    return (
        session.syncStore.getState().isProfileRemoved || hasPendingDeletion(dependencies, userId)
    );
}

/**
 * Removes the local data of an account that was deleted on another device, or whose deletion here
 * was interrupted. Only Firebase Auth's confirmation counts, because the data can be unsynced.
 */
export function startDeletionMonitor(dependencies: DeletionDependencies): Unsubscribe {
    const { services, deviceStorage, auth, store } = dependencies;
    const runner = new TaskRunner('checkAccounts');
    let isStopped = false;

    async function checkAccounts(): Promise<void> {
        if (isStopped) return;
        for (const { userId, isCleared } of listDeletedAccounts(deviceStorage)) {
            if (!isCleared) await removeLocalAccount(dependencies, userId);
        }

        for (const tokens of listTokens(deviceStorage)) {
            if (!mayBeDeleted(dependencies, tokens.userId)) continue;
            const isDeleted = await auth.isUserDeleted(tokens).catch(() => null);
            if (isStopped || isDeleted === null) return;
            if (isDeleted) await removeLocalAccount(dependencies, tokens.userId);
            else releaseTokens(dependencies, tokens.userId);
        }
    }

    function queueCheck(): void {
        void runner.queueRun(checkAccounts);
    }

    function watchProfileRemoval(): Unsubscribe | undefined {
        return store.getState().session?.syncStore.subscribe((state, previousState) => {
            if (state.isProfileRemoved && !previousState.isProfileRemoved) queueCheck();
        });
    }

    let unwatchProfile = watchProfileRemoval();
    queueCheck();

    return combineSubscriptions(
        auth.watchTokens((tokens) => {
            const isSignedIn = store.getState().session?.userId === tokens.userId;
            if (isSignedIn && !isStopped) storeTokens(deviceStorage, tokens);
        }),
        services.system.watchForeground(queueCheck),
        // The state changes with the session and with connectivity.
        store.subscribe(() => {
            unwatchProfile?.();
            unwatchProfile = watchProfileRemoval();
            queueCheck();
        }),
        () => {
            isStopped = true;
            unwatchProfile?.();
        },
    );
}
