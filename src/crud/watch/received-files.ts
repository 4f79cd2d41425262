import {
    encodeWatchAcknowledgement,
    parseWatchWorkoutFile,
    parseWatchWorkoutFileName,
    type WatchWorkoutFile,
} from '@/domain/watch';
import type { WatchService } from '@/services/watch';

export interface ReceivedWorkout {
    fileName: string;
    file: WatchWorkoutFile;
}

/** Copies of a workout differ only in these flags, which the watch sets and never clears. */
function countSetFlags({ file }: ReceivedWorkout): number {
    return Number(file.isHealthSaved) + Number(file.hasPlayedVerse);
}

export function listReceivedWorkoutIds(watch: WatchService): string[] {
    const workoutIds = watch
        .listReceivedFiles()
        .flatMap((fileName) => parseWatchWorkoutFileName(fileName)?.workoutId ?? []);
    return [...new Set(workoutIds)];
}

/**
 * Returns the latest valid copy. The watch sends a workout until it is acknowledged, so this also
 * removes corrupt copies, and all but one valid copy and one of an unknown version.
 */
export function readReceivedWorkout(
    watch: WatchService,
    workoutId: string,
): ReceivedWorkout | null {
    const copies = watch
        .listReceivedFiles()
        .filter((fileName) => parseWatchWorkoutFileName(fileName)?.workoutId === workoutId)
        .map((fileName) => ({
            fileName,
            ...parseWatchWorkoutFile(watch.readReceivedFile(fileName)),
        }));
    const validCopy = copies
        .filter((copy) => copy.status === 'valid')
        .sort((first, second) => countSetFlags(second) - countSetFlags(first))
        .at(0);
    const unknownVersionCopy = copies.find(({ status }) => status === 'unknownVersion');

    for (const copy of copies) {
        if (copy !== validCopy && copy !== unknownVersionCopy) {
            watch.removeReceivedFile(copy.fileName);
        }
    }
    return validCopy ?? null;
}

/** The file stays until an acknowledgement can be sent, so that a later import sends it. */
export async function acknowledgeWorkout(
    watch: WatchService,
    { fileName, file }: ReceivedWorkout,
): Promise<void> {
    if (!(await watch.isAppInstalled())) return;
    watch.sendAcknowledgement(encodeWatchAcknowledgement(file.id));
    watch.removeReceivedFile(fileName);
}

/** Removes the workouts of a deleted account, and lets the watch remove its copies. */
export async function removeAccountWatchFiles(watch: WatchService, userId: string): Promise<void> {
    for (const workoutId of listReceivedWorkoutIds(watch)) {
        const received = readReceivedWorkout(watch, workoutId);
        if (received?.file.userId !== userId) continue;
        await acknowledgeWorkout(watch, received);
        // Also if no acknowledgement could be sent.
        watch.removeReceivedFile(received.fileName);
    }
}
