import {
    type WatchAccount,
    watchAcknowledgementSchema,
    watchContextSchema,
    watchVerseAudioSchema,
    type WatchWorkoutFile,
} from '@/domain/watch';
import type { ClockService } from '@/services/clock';
import { ListenerSet, type Unsubscribe } from '@/services/listeners';
import type { WatchPayload, WatchService } from '@/services/watch';

import { createWatchWorkoutFile, type WatchWorkoutOptions } from './simulation/watch-workout';

/** The phone's connection and the watch behind it, which decodes what the phone sends. */
export class FakeWatch implements WatchService {
    /** The account of the latest context. */
    account: WatchAccount | null = null;
    /** One item for each transfer. */
    readonly sentAudioFiles: string[] = [];
    /** The workouts that are still on the watch, by id. */
    readonly unacknowledgedWorkouts = new Map<string, WatchWorkoutFile>();
    /** The text of each file on the phone, by name. */
    readonly receivedFiles = new Map<string, string>();
    /** While true, acknowledgements do not reach the watch. */
    dropsAcknowledgements = false;

    private isInstalled = true;
    private transferCount = 0;
    private readonly installationListeners = new ListenerSet();
    private readonly fileListeners = new ListenerSet();
    private readonly sendErrorListeners = new ListenerSet();

    constructor(private readonly clock: ClockService) {}

    /** Finishes a workout on the watch and transfers it. Returns its id. */
    deliverWorkout(options: WatchWorkoutOptions): string {
        const file = createWatchWorkoutFile(this.clock, options);
        this.unacknowledgedWorkouts.set(file.id, file);
        this.deliverFile(file.id, JSON.stringify(file));
        return file.id;
    }

    resendWorkouts(): void {
        for (const file of this.unacknowledgedWorkouts.values()) {
            this.deliverFile(file.id, JSON.stringify(file));
        }
    }

    deliverFile(workoutId: string, text: string): void {
        this.receivedFiles.set(`${workoutId}-${++this.transferCount}.json`, text);
        this.fileListeners.notifyListeners();
    }

    setAppInstalled(isInstalled: boolean): void {
        this.isInstalled = isInstalled;
        if (!isInstalled) this.account = null;
        this.installationListeners.notifyListeners();
    }

    emitSendError(): void {
        this.sendErrorListeners.notifyListeners();
    }

    async isAppInstalled(): Promise<boolean> {
        return this.isInstalled;
    }

    watchInstallation(listener: () => void): Unsubscribe {
        return this.installationListeners.addListener(listener);
    }

    sendContext({ context }: WatchPayload): void {
        this.account = watchContextSchema.parse(JSON.parse(context)).account;
    }

    sendAcknowledgement({ acknowledgement }: WatchPayload): void {
        const { workoutId } = watchAcknowledgementSchema.parse(JSON.parse(acknowledgement));
        if (!this.dropsAcknowledgements) this.unacknowledgedWorkouts.delete(workoutId);
    }

    async sendVerseAudio(_audioFile: string, { verseAudio }: WatchPayload): Promise<void> {
        this.sentAudioFiles.push(watchVerseAudioSchema.parse(JSON.parse(verseAudio)).audioFile);
    }

    watchSendErrors(listener: () => void): Unsubscribe {
        return this.sendErrorListeners.addListener(listener);
    }

    listReceivedFiles(): string[] {
        return [...this.receivedFiles.keys()];
    }

    readReceivedFile(fileName: string): string {
        const text = this.receivedFiles.get(fileName);
        if (text === undefined) throw new Error(`fileName ${fileName} does not exist`);
        return text;
    }

    removeReceivedFile(fileName: string): void {
        this.receivedFiles.delete(fileName);
    }

    watchReceivedFiles(listener: () => void): Unsubscribe {
        return this.fileListeners.addListener(listener);
    }
}
