import { nanoid } from 'nanoid';

import type { FinishedRecording } from '@/crud/workout';
import type { Cue } from '@/domain/guidance';
import type { NormalizedRoute } from '@/domain/schema';
import type { Segment } from '@/domain/schema/plan';
import { roundTrackPoint } from '@/domain/track';
import type { ClockService } from '@/services/clock';
import type { LocationSample } from '@/services/location';
import type { TypedStorage } from '@/storage/typed-storage';

import type { RecordingContext } from './cue-player';
import { Journal, type RecordingSnapshot } from './journal';
import type { JournaledGuidance, RecordingMetadata } from './journal-format';
import { MAX_DURATION_SEC, MAX_PAUSE_SEC } from './limits';
import { LiveGuidance } from './live-guidance';
import { LiveTrack } from './live-track';
import { RecordingClock } from './recording-clock';
import type { Recording, RecordingStatus, StartOptions } from './types';

/** A running recording continues if the process returns within this time of its last write. */
const MAX_RELAUNCH_GAP_MS = 60_000;
/** Replaces the gap if the wall clock moved back. An empty pause would not end the route line. */
const UNKNOWN_GAP_MS = 1000;
const CHECKPOINT_INTERVAL_MS = 1000;
const GPS_SIGNAL_TIMEOUT_MS = 10_000;
const GPS_SIGNAL_ACCURACY_M = 50;

function floorToSeconds(timeMs: number): number {
    return Math.floor(timeMs / 1000);
}

/** One unfinished recording. Every change is journaled before its method returns. */
export class ActiveRecording {
    private readonly metadata: RecordingMetadata;
    private readonly recordingClock: RecordingClock;
    private readonly track: LiveTrack;
    /** The elapsed time that an earlier process recorded; 0 for a new recording. */
    private readonly recoveredElapsedMs: number;
    private guidance: LiveGuidance;
    private checkpointElapsedMs: number;
    private lastFixElapsedMs = -Infinity;
    private isInterrupted = false;

    private constructor(
        private readonly clock: ClockService,
        private readonly journal: Journal,
        snapshot: RecordingSnapshot,
        snapshotAgeMs: number,
    ) {
        this.metadata = snapshot.metadata;
        this.track = new LiveTrack(snapshot.metadata.type, snapshot);
        this.recoveredElapsedMs = snapshot.checkpoint.elapsedMs;
        this.checkpointElapsedMs = snapshot.checkpoint.elapsedMs;
        this.recordingClock = new RecordingClock(clock, this.recoveredElapsedMs + snapshotAgeMs);
        this.guidance = this.createGuidance(snapshot.guidance);
    }

    /** The recording started `elapsedMs` ago. */
    static createRecording(
        clock: ClockService,
        storage: TypedStorage,
        { type, planWorkoutId = null }: StartOptions,
        segments: Segment[],
        elapsedMs: number,
    ): ActiveRecording {
        const startedAt = clock.getWallTimeMs() - elapsedMs;
        const utcOffsetMin = clock.getUtcOffsetMin(startedAt);
        const snapshot: RecordingSnapshot = {
            metadata: { id: nanoid(), type, planWorkoutId, startedAt, utcOffsetMin },
            points: [],
            pauses: [],
            pauseStartSec: null,
            guidance: { segments },
            checkpoint: { elapsedMs: 0, wallTimeMs: startedAt },
        };
        const recording = new ActiveRecording(clock, new Journal(storage), snapshot, elapsedMs);
        recording.writeJournal();
        return recording;
    }

    static recoverRecording(clock: ClockService, storage: TypedStorage): ActiveRecording | null {
        const journal = new Journal(storage);
        const snapshot = journal.recoverSnapshot();
        if (snapshot === null) return null;

        const gapMs = clock.getWallTimeMs() - snapshot.checkpoint.wallTimeMs;
        const snapshotAgeMs = gapMs < 0 ? UNKNOWN_GAP_MS : gapMs;
        const recording = new ActiveRecording(clock, journal, snapshot, snapshotAgeMs);
        const canContinue =
            snapshot.pauseStartSec === null && gapMs >= 0 && gapMs <= MAX_RELAUNCH_GAP_MS;
        if (!canContinue) recording.markInterrupted();
        return recording;
    }

    getStatus(): RecordingStatus {
        if (this.isInterrupted) return 'interrupted';
        return this.track.isPaused() ? 'paused' : 'recording';
    }

    getState(): Recording {
        const { id, type, planWorkoutId, startedAt } = this.metadata;
        const nowMs = this.recordingClock.getElapsedMs();
        const nowSec = floorToSeconds(nowMs);
        return {
            id,
            type,
            planWorkoutId,
            startedAt,
            status: this.getStatus(),
            stats: this.track.getStats(nowSec),
            currentSpeedMps: this.track.getCurrentSpeedMps(nowSec),
            hasGpsSignal: nowMs - this.lastFixElapsedMs <= GPS_SIGNAL_TIMEOUT_MS,
            hasStorageError: this.journal.hasWriteError,
            guidance: this.guidance.getState(),
        };
    }

    getRouteShape(): NormalizedRoute {
        return this.track.getRouteShape();
    }

    getFinishedRecording(): FinishedRecording {
        const { points, pauses, heartRateWithoutFix } = this.track.getData();
        const endSec = this.track.getEndSec(this.getElapsedSec());
        const segmentTimes = this.guidance.getSegmentTimes({ pauses, endSec });
        const track = { points, pauses, endSec, segmentTimes, heartRateWithoutFix };
        return { ...this.metadata, source: 'phone', track };
    }

    getCueContext(): RecordingContext {
        return { type: this.metadata.type, segments: this.guidance.segments };
    }

    hasReachedLimit(): boolean {
        if (this.isInterrupted) return false;

        const nowSec = this.getElapsedSec();
        return (
            this.track.getDurationSec(nowSec) >= MAX_DURATION_SEC ||
            this.track.getCurrentPauseSec(nowSec) >= MAX_PAUSE_SEC
        );
    }

    /** `getBpm` returns the heart rate `ageMs` before now. */
    addSamples(samples: LocationSample[], getBpm: (ageMs: number) => number | null): void {
        const timedSamples = this.recordingClock.resolveSampleTimes(samples);
        const nowMs = this.recordingClock.getElapsedMs();
        for (const { sample, elapsedMs } of timedSamples) {
            const { lat, lng, altM, accuracyM, speedMps } = sample;
            // The codec rejects a track with a non-finite coordinate.
            if (!Number.isFinite(lat) || !Number.isFinite(lng)) continue;

            const t = floorToSeconds(elapsedMs);
            const hr = getBpm(nowMs - elapsedMs);
            const isAdded = this.track.addPoint(
                roundTrackPoint({ t, lat, lng, altM, hr, accuracyM: accuracyM ?? undefined }),
                speedMps,
            );
            if (isAdded) this.guidance.addSample(this.track.getLastSample());
            if ((accuracyM ?? 0) <= GPS_SIGNAL_ACCURACY_M) this.lastFixElapsedMs = elapsedMs;
        }
        this.writeJournal();
    }

    /** Returns whether `bpm` counts, which it does only while no fixes arrive to carry it. */
    addHeartRateWithoutFix(bpm: number): boolean {
        const isAdded = this.track.addHeartRateWithoutFix(this.getElapsedSec(), bpm);
        if (isAdded) this.writeJournal();
        return isAdded;
    }

    /** Journals the elapsed time, so that a recording without fixes keeps its duration. */
    updateCheckpoint(): void {
        const ageMs = this.recordingClock.getElapsedMs() - this.checkpointElapsedMs;
        if (ageMs >= CHECKPOINT_INTERVAL_MS) this.writeJournal();
    }

    /** Returns the cues that are due. They are journaled first, so that a relaunch repeats none. */
    advanceGuidance(): Cue[] {
        const cues = this.guidance.advanceTime(this.getActiveSec());
        if (cues.length > 0) this.writeJournal();
        return cues;
    }

    skipSegment(): void {
        this.guidance.skipSegment(this.getActiveSec());
        this.writeJournal();
    }

    startPause(): void {
        this.track.startPause(this.getElapsedSec());
        this.guidance.startPause(this.getActiveSec());
        this.writeJournal();
    }

    endPause(): void {
        this.isInterrupted = false;
        this.track.endPause(this.getElapsedSec());
        this.guidance.endPause();
        this.writeJournal();
    }

    /** Keeps the current pause. Otherwise the pause starts where the earlier process ended. */
    markInterrupted(): void {
        this.isInterrupted = true;
        this.track.startPause(floorToSeconds(this.recoveredElapsedMs));
        // The pause can start in the past, which cancels the segment boundaries since then.
        this.guidance = this.createGuidance(this.guidance.getData());
        this.guidance.startPause(this.getActiveSec());
        this.writeJournal();
    }

    removeJournal(): void {
        this.journal.removeSnapshot();
    }

    private getElapsedSec(): number {
        return floorToSeconds(this.recordingClock.getElapsedMs());
    }

    private getActiveSec(): number {
        return this.track.getDurationSec(this.getElapsedSec());
    }

    /** Continues from the start of the current pause, or else from the recovered time. */
    private createGuidance(data: JournaledGuidance): LiveGuidance {
        return new LiveGuidance({
            ...data,
            type: this.metadata.type,
            activeSec: this.track.getDurationSec(floorToSeconds(this.recoveredElapsedMs)),
            lastSample: this.track.getLastSample(),
        });
    }

    private writeJournal(): void {
        const elapsedMs = this.recordingClock.getElapsedMs();
        const checkpoint = { elapsedMs, wallTimeMs: this.clock.getWallTimeMs() };
        this.journal.writeSnapshot({
            ...this.track.getData(),
            metadata: this.metadata,
            guidance: this.guidance.getData(),
            checkpoint,
        });
        this.checkpointElapsedMs = elapsedMs;
    }
}
