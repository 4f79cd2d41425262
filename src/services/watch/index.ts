import type { Unsubscribe } from '../listeners';

/** The output of an encoder in src/domain/watch. */
export type WatchPayload = Record<string, string>;

/** The system queues each payload while the watch is out of range. */
export interface WatchService {
    /** Nothing can be sent while it is false, which includes the first moments after launch. */
    isAppInstalled(): Promise<boolean>;
    /** Calls `listener` when the result of `isAppInstalled` may have changed. */
    watchInstallation(listener: () => void): Unsubscribe;
    /** Replaces a context that has not been delivered yet. */
    sendContext(payload: WatchPayload): void;
    sendAcknowledgement(payload: WatchPayload): void;
    /** `audioFile` is a `Verse.audioFile`. Resolves when the transfer is queued. */
    sendVerseAudio(audioFile: string, metadata: WatchPayload): Promise<void>;
    /** Calls `listener` when a context update or an audio transfer fails. */
    watchSendErrors(listener: () => void): Unsubscribe;
    /** The names of the received files, which persist until they are removed. */
    listReceivedFiles(): string[];
    readReceivedFile(fileName: string): string;
    /** Does nothing for an absent file. */
    removeReceivedFile(fileName: string): void;
    watchReceivedFiles(listener: () => void): Unsubscribe;
}
