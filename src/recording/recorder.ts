import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NormalizedRoute } from '@/domain/schema';
import type { LocationSample } from '@/services/location';
import type { Unsubscribe } from '@/services/listeners';

import { ActiveRecording } from './active-recording';
import { CuePlayer } from './cue-player';
import { isWorkoutTooShort } from './limits';
import { loadSegments } from './live-guidance';
import { LocationUpdates } from './location-updates';
import type { FinishResult, RecorderDependencies, RecorderState, StartOptions } from './types';

const COUNTDOWN_MS = 3000;

/** The recording state machine of one account; see docs/recording.md. It has no timers. */
export class Recorder {
    readonly store: StoreApi<RecorderState> = createStore<RecorderState>(() => ({
        countdown: null,
        recording: null,
        autoSavedWorkoutId: null,
    }));

    private readonly locationUpdates: LocationUpdates;
    private readonly cuePlayer: CuePlayer;
    private readonly subscriptions: Unsubscribe[];
    private recording: ActiveRecording | null;
    private pendingStart: { options: StartOptions; monotonicTimeMs: number } | null = null;
    private releaseHeartRate: Unsubscribe | null = null;
    private isDisposed = false;

    constructor(private readonly dependencies: RecorderDependencies) {
        const { services, heartRateMonitor, getCuePreferences } = dependencies;
        const { clock, location, system } = services;
        this.locationUpdates = new LocationUpdates(location);
        this.cuePlayer = new CuePlayer(services, getCuePreferences);
        this.recording = ActiveRecording.recoverRecording(clock, dependencies.storage);
        this.completeInterruptedSave();

        if (this.recording?.getStatus() === 'recording') {
            void this.continueAfterRelaunch(this.recording);
        } else {
            this.stopSensors();
        }
        this.subscriptions = [
            location.watchSamples((samples) => this.addSamples(samples)),
            heartRateMonitor.watchMeasurements((bpm) => this.addHeartRate(bpm)),
            system.watchForeground(() => this.refreshState()),
        ];
        this.refreshState();
    }

    /** Rejects if location updates cannot start. Has no effect while a recording exists. */
    startRecording(options: StartOptions): Promise<void> {
        return this.scheduleStart(options, 0);
    }

    /**
     * Like `startRecording`, after a countdown. Location updates start at once, because neither
     * platform can start them after the user has locked the phone.
     */
    startCountdown(options: StartOptions): Promise<void> {
        return this.scheduleStart(options, COUNTDOWN_MS);
    }

    cancelCountdown(): void {
        if (this.pendingStart === null) return;
        this.stopSensors();
        this.publishState();
    }

    /** Location updates continue, so that the process stays alive and GPS is ready at Resume. */
    pauseRecording(): void {
        this.recording?.startPause();
        this.cuePlayer.cancelCues();
        this.refreshState();
    }

    /** Rejects, and the recording stays interrupted, if location updates cannot start. */
    async resumeRecording(): Promise<void> {
        // saveWorkout ignores a stored id, so whatever was recorded from here on would be lost.
        if (this.hasInterruptedSave()) {
            this.finishRecording();
            return;
        }
        if (this.recording?.getStatus() === 'interrupted') {
            const hasStarted = await this.startSensors();
            if (!hasStarted) return;
        }
        this.recording?.endPause();
        this.refreshState();
    }

    /** Starts the next segment. During a pause, its cue waits for Resume. */
    skipSegment(): void {
        this.recording?.skipSegment();
        this.refreshState();
    }

    /** The recording stays, with its time stopped, if it is too short or `saveWorkout` throws. */
    finishRecording(): FinishResult {
        if (this.recording === null) return { outcome: 'notRecording' };

        try {
            const workoutId = this.saveRecording(this.recording);
            return workoutId === null ? { outcome: 'tooShort' } : { outcome: 'saved', workoutId };
        } finally {
            this.publishState();
        }
    }

    discardRecording(): void {
        this.removeRecording();
        this.publishState();
    }

    /** Advances time and cues, applies the 12 h limit and updates `store`. Each sample calls it. */
    refreshState(): void {
        this.dependencies.heartRateMonitor.refreshState();
        this.advanceCountdown();
        if (this.recording === null) return;

        if (this.recording.hasReachedLimit()) {
            this.saveAtLimit(this.recording);
        } else {
            const cues = this.recording.advanceGuidance();
            this.recording.updateCheckpoint();
            this.cuePlayer.playCues(cues, this.recording.getCueContext());
            this.publishState();
        }
    }

    acknowledgeAutoSave(): void {
        this.store.setState({ autoSavedWorkoutId: null });
    }

    getRouteShape(): NormalizedRoute {
        return this.recording?.getRouteShape() ?? [];
    }

    /** Stops the sensors and keeps the journal, which the account's next Recorder recovers. */
    dispose(): void {
        this.isDisposed = true;
        this.subscriptions.forEach((unsubscribe) => unsubscribe());
        this.stopSensors();
        this.recording = null;
    }

    private async scheduleStart(options: StartOptions, delayMs: number): Promise<void> {
        if (this.recording !== null || this.isDisposed) return;

        const hasStarted = await this.startSensors();
        if (!hasStarted || this.recording !== null) return;

        const monotonicTimeMs = this.dependencies.services.clock.getMonotonicTimeMs() + delayMs;
        this.pendingStart = { options, monotonicTimeMs };
        this.refreshState();
    }

    private advanceCountdown(): void {
        if (this.pendingStart === null) return;

        const { services, storage, getPlanSegments } = this.dependencies;
        const { options, monotonicTimeMs } = this.pendingStart;
        const remainingMs = monotonicTimeMs - services.clock.getMonotonicTimeMs();
        if (remainingMs > 0) {
            this.store.setState({
                countdown: { options, remainingSec: Math.ceil(remainingMs / 1000) },
            });
            return;
        }
        this.pendingStart = null;
        this.recording = ActiveRecording.createRecording(
            services.clock,
            storage,
            options,
            loadSegments(options, getPlanSegments),
            Math.round(0 - remainingMs),
        );
    }

    private addSamples(samples: LocationSample[]): void {
        const { heartRateMonitor } = this.dependencies;
        this.recording?.addSamples(samples, (ageMs) => heartRateMonitor.getBpm(ageMs));
        this.refreshState();
    }

    /** Without fixes, measurements take their place in advancing time with the screen locked. */
    private addHeartRate(bpm: number): void {
        if (this.recording?.addHeartRateWithoutFix(bpm)) this.refreshState();
    }

    private hasInterruptedSave(): boolean {
        const workoutId = this.recording?.getState().id;
        return workoutId !== undefined && this.dependencies.hasSavedWorkout(workoutId);
    }

    /** The upload can be on the server already, so the user must not be offered Discard. */
    private completeInterruptedSave(): void {
        if (!this.hasInterruptedSave()) return;
        try {
            this.finishRecording();
        } catch (error) {
            console.warn('saveWorkout failed for a recovered recording', error);
        }
    }

    private async continueAfterRelaunch(recording: ActiveRecording): Promise<void> {
        try {
            await this.startSensors();
        } catch {
            if (this.recording === recording) this.interruptRecording(recording);
        }
    }

    /** Returns the workout's id, or `null` if `recording` is too short. */
    private saveRecording(recording: ActiveRecording): string | null {
        recording.startPause();
        this.cuePlayer.cancelCues();
        const { id, stats } = recording.getState();
        if (isWorkoutTooShort(stats)) return null;

        this.dependencies.saveWorkout(recording.getFinishedRecording());
        this.removeRecording();
        return id;
    }

    /** A recording that cannot be saved is interrupted, so that the user can decide. */
    private saveAtLimit(recording: ActiveRecording): void {
        let workoutId: string | null = null;
        try {
            workoutId = this.saveRecording(recording);
        } catch (error) {
            console.warn('saveWorkout failed at the duration limit', error);
        }

        if (workoutId === null) {
            this.interruptRecording(recording);
        } else {
            this.store.setState({ recording: null, autoSavedWorkoutId: workoutId });
        }
    }

    private interruptRecording(recording: ActiveRecording): void {
        recording.markInterrupted();
        this.stopSensors();
        this.publishState();
    }

    private removeRecording(): void {
        this.recording?.removeJournal();
        this.recording = null;
        this.stopSensors();
    }

    /** Resolves to false if `stopSensors` was called in the meantime. */
    private async startSensors(): Promise<boolean> {
        const hasStarted = await this.locationUpdates.startUpdates();
        if (hasStarted)
            this.releaseHeartRate ??= this.dependencies.heartRateMonitor.acquireConnection();
        return hasStarted;
    }

    private stopSensors(): void {
        this.pendingStart = null;
        // Without samples, nothing would apply the speech timeout.
        this.cuePlayer.cancelCues();
        this.locationUpdates.stopUpdates();
        this.releaseHeartRate?.();
        this.releaseHeartRate = null;
    }

    private publishState(): void {
        this.store.setState({ countdown: null, recording: this.recording?.getState() ?? null });
    }
}
