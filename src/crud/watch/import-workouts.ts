import { computeWorkoutStats } from '@/domain/track';
import { getWatchWorkoutTrack, type WatchWorkoutFile } from '@/domain/watch';
import type { WatchService } from '@/services/watch';
import { isAccountDeleted } from '@/storage/device-accounts';
import { pendingVerseFormat } from '@/storage/formats';
import { addResolvedWorkoutId, listResolvedWorkoutIds, watchClaimFormat } from '@/storage/watch';

import type { AccountContext } from '../account-context';
import { hasSavedWorkout, saveWorkout } from '../workout';
import {
    acknowledgeWorkout,
    listReceivedWorkoutIds,
    readReceivedWorkout,
    type ReceivedWorkout,
} from './received-files';
import type { UnclaimedWorkout } from './watch-store';

type FileAction = 'save' | 'discard' | 'keep' | 'ask';

function getFileAction(account: AccountContext, id: string, userId: string | null): FileAction {
    if (userId === account.userId) return 'save';
    if (userId !== null)
        return isAccountDeleted(account.deviceStorage, userId) ? 'discard' : 'keep';
    // A later copy of a claimed workout can report that its verse has been played.
    if (hasSavedWorkout(account, id)) return 'save';
    return listResolvedWorkoutIds(account.deviceStorage).includes(id) ? 'discard' : 'ask';
}

/** Idempotent, and does not restore a deleted workout. */
function saveFile(account: AccountContext, file: WatchWorkoutFile): void {
    const { id, type, startedAt, utcOffsetMin, planWorkoutId } = file;
    if (file.hasPlayedVerse) {
        account.storage.removeValue(pendingVerseFormat, id);
    } else if (planWorkoutId !== null && !hasSavedWorkout(account, id)) {
        account.storage.writeValue(pendingVerseFormat, true, id);
    }
    saveWorkout(account, {
        id,
        type,
        source: 'watch',
        startedAt,
        utcOffsetMin,
        planWorkoutId,
        healthSynced: file.isHealthSaved,
        track: getWatchWorkoutTrack(file),
    });
}

function createUnclaimedWorkout(file: WatchWorkoutFile): UnclaimedWorkout {
    const { id, type, startedAt, utcOffsetMin } = file;
    const { durationSec, distanceM } = computeWorkoutStats(getWatchWorkoutTrack(file), type);
    return { workoutId: id, type, startedAt, utcOffsetMin, durationSec, distanceM };
}

/** Returns the workout if the user must claim or discard it. */
function importWorkout(
    account: AccountContext,
    watch: WatchService,
    received: ReceivedWorkout,
): UnclaimedWorkout | null {
    const { id, userId } = received.file;
    const claimantId = account.deviceStorage.tryReadValue(watchClaimFormat, id);
    const action = getFileAction(account, id, userId ?? claimantId);
    if (action === 'keep') return null;
    if (action === 'ask') return createUnclaimedWorkout(received.file);

    if (action === 'save') saveFile(account, received.file);
    if (claimantId !== null) addResolvedWorkoutId(account.deviceStorage, id);
    acknowledgeWorkout(watch, received).catch((error: unknown) =>
        console.warn(`Acknowledging fileName ${received.fileName} failed`, error),
    );
    return null;
}

/** Processes every received file. One that fails stays for the next call, and delays no other. */
export function importWatchWorkouts(account: AccountContext): void {
    const { watch } = account.services;
    if (!watch) return;

    const unclaimedWorkouts: UnclaimedWorkout[] = [];
    for (const workoutId of listReceivedWorkoutIds(watch)) {
        try {
            const received = readReceivedWorkout(watch, workoutId);
            const unclaimedWorkout = received && importWorkout(account, watch, received);
            if (unclaimedWorkout) unclaimedWorkouts.push(unclaimedWorkout);
        } catch (error) {
            console.warn(`Importing workoutId ${workoutId} from the watch failed`, error);
        }
    }
    unclaimedWorkouts.sort((first, second) => second.startedAt - first.startedAt);
    account.watchStore.setState({ unclaimedWorkouts });
}

function resolveWorkout(account: AccountContext, workoutId: string): void {
    addResolvedWorkoutId(account.deviceStorage, workoutId);
    importWatchWorkouts(account);
}

/** Saves an unclaimed workout to this account. Throws, and keeps the file, if the save fails. */
export function claimWatchWorkout(account: AccountContext, workoutId: string): void {
    const { watch } = account.services;
    const received = watch && readReceivedWorkout(watch, workoutId);
    if (received?.file.userId !== null) return;

    // Written first, so that no other account can claim a workout whose save was interrupted.
    account.deviceStorage.writeValue(watchClaimFormat, account.userId, workoutId);
    saveFile(account, received.file);
    resolveWorkout(account, workoutId);
}

/** Removes an unclaimed workout from the phone and the watch. */
export function discardWatchWorkout(account: AccountContext, workoutId: string): void {
    resolveWorkout(account, workoutId);
}
