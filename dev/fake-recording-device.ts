import CheapRuler from 'cheap-ruler';

import type { FinishedRecording } from '@/crud/workout';
import type { Segment } from '@/domain/schema/plan';
import { type CuePreferences, HeartRateMonitor, Recorder, type Recording } from '@/recording';
import type { KeyValueStore } from '@/services/key-value';
import type { LocationSample } from '@/services/location';
import { openDeviceStorage, TypedStorage } from '@/storage/typed-storage';

import { createFakeServices } from './fake-services';

const START_LAT = 40;
const START_LNG = -105;
const ruler = new CheapRuler(START_LAT, 'meters');

interface Movement {
    durationSec: number;
    speedMps: number;
    /** The sensor's measurement in each second. */
    bpm?: number;
}

/** A Recorder on fake services that moves due north, for the recorder's tests and benchmark. */
export class FakeRecordingDevice {
    readonly services = createFakeServices();
    readonly accountStore: KeyValueStore = this.services.keyValue.openStore('account');
    readonly heartRateMonitor = new HeartRateMonitor({
        services: this.services,
        deviceStorage: openDeviceStorage(this.services.keyValue),
    });
    readonly savedRecordings: FinishedRecording[] = [];
    /** While set, the recorder's `saveWorkout` throws it. */
    saveError: Error | null = null;
    /** The distance north of the start. */
    positionM = 0;
    /** The segments of every plan workout. */
    planSegments: Segment[] | null = null;
    cuePreferences: CuePreferences = {
        units: 'km',
        segmentCues: true,
        paceAlerts: true,
        splitAnnouncements: true,
        cueHaptics: true,
    };
    recorder: Recorder = this.createRecorder();

    getRecording(): Recording | null {
        return this.recorder.store.getState().recording;
    }

    /** Starts a run and emits a fix at its start. */
    async startRun(): Promise<void> {
        await this.recorder.startRecording({ type: 'run' });
        this.emitSample();
    }

    /** Starts a plan workout that consists of `segments`, and emits no fix. */
    async startGuidedRun(segments: Segment[] | null): Promise<void> {
        this.planSegments = segments;
        await this.recorder.startRecording({ type: 'run', planWorkoutId: 'plan-workout' });
    }

    /** Returns a fix at the current time and position. */
    createSample(overrides?: Partial<LocationSample>): LocationSample {
        const [lng, lat] = ruler.offset([START_LNG, START_LAT], 0, this.positionM);
        const timestampMs = this.services.clock.getWallTimeMs();
        return { timestampMs, lat, lng, altM: 1600, accuracyM: 5, ...overrides };
    }

    emitSample(overrides?: Partial<LocationSample>): void {
        this.services.location.emitSamples([this.createSample(overrides)]);
    }

    /** Advances the time and position, and returns one fix per second without emitting them. */
    collectSamples({ durationSec, speedMps, bpm }: Movement): LocationSample[] {
        return Array.from({ length: durationSec }, () => {
            this.services.clock.advanceTime(1000);
            this.positionM += speedMps;
            if (bpm !== undefined) this.services.heartRate.emitMeasurement(bpm);
            return this.createSample();
        });
    }

    /** Advances the time and position, and emits each fix as it occurs. */
    simulateMovement(movement: Movement): void {
        for (let second = 0; second < movement.durationSec; second++) {
            this.services.location.emitSamples(
                this.collectSamples({ ...movement, durationSec: 1 }),
            );
        }
    }

    /** Like `simulateMovement`, but promises settle after each fix, so that spoken cues end. */
    async simulateMovementWithCues(movement: Movement): Promise<void> {
        for (let second = 0; second < movement.durationSec; second++) {
            this.simulateMovement({ ...movement, durationSec: 1 });
            await Promise.resolve();
        }
    }

    /** Replaces the recorder, as the end of the process and a launch `delaySec` later would. */
    relaunchApp(delaySec: number): void {
        const { clock, location } = this.services;
        const wasUpdating = location.isUpdating;
        this.recorder.dispose();
        // The system keeps the location task registered when a process ends.
        location.isUpdating = wasUpdating;
        clock.advanceTime(delaySec * 1000);
        this.recorder = this.createRecorder();
    }

    private createRecorder(): Recorder {
        return new Recorder({
            services: this.services,
            storage: new TypedStorage(this.accountStore),
            heartRateMonitor: this.heartRateMonitor,
            hasSavedWorkout: (id) => this.savedRecordings.some((recording) => recording.id === id),
            getPlanSegments: () => this.planSegments,
            getCuePreferences: () => this.cuePreferences,
            saveWorkout: (recording) => {
                if (this.saveError) throw this.saveError;
                this.savedRecordings.push(recording);
            },
        });
    }
}
