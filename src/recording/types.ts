import type { FinishedRecording } from '@/crud/workout';
import type { GuidanceState } from '@/domain/guidance';
import type { Units, WorkoutType } from '@/domain/schema';
import type { Segment } from '@/domain/schema/plan';
import type { WorkoutStats } from '@/domain/track';
import type { Services } from '@/services';
import type { TypedStorage } from '@/storage/typed-storage';

import type { HeartRateMonitor } from './heart-rate-monitor';

export interface CuePreferences {
    units: Units;
    /** The start and the last 10 s of each segment, and completion. */
    segmentCues: boolean;
    paceAlerts: boolean;
    splitAnnouncements: boolean;
    /** Adds a haptic pattern to each enabled cue. */
    cueHaptics: boolean;
}

export interface RecorderDependencies {
    services: Pick<Services, 'audio' | 'clock' | 'haptics' | 'location' | 'system'>;
    /** The signed-in account's storage. */
    storage: TypedStorage;
    heartRateMonitor: HeartRateMonitor;
    /** Must store the workout before it returns, and be idempotent for one `id`. */
    saveWorkout: (recording: FinishedRecording) => void;
    /** Whether a call of `saveWorkout` for `id` stored its workout, even if the call then failed. */
    hasSavedWorkout: (id: string) => boolean;
    /** Called at Start. `null` makes the recording unguided. */
    getPlanSegments: (planWorkoutId: string) => Segment[] | null;
    /** Called for each cue. */
    getCuePreferences: () => CuePreferences;
}

/** `interrupted` is a pause during which location updates and the heart-rate sensor are off. */
export type RecordingStatus = 'recording' | 'paused' | 'interrupted';

export interface Recording {
    /** Becomes the id of the workout. */
    id: string;
    type: WorkoutType;
    planWorkoutId: string | null;
    status: RecordingStatus;
    /** Epoch milliseconds. */
    startedAt: number;
    stats: WorkoutStats;
    /** `null` while paused, stationary or without a recent fix. */
    currentSpeedMps: number | null;
    hasGpsSignal: boolean;
    /** The last write failed, so the end of the process would lose data. */
    hasStorageError: boolean;
    /** `null` for an unguided recording. */
    guidance: GuidanceState | null;
}

export interface Countdown {
    options: StartOptions;
    remainingSec: number;
}

export interface RecorderState {
    countdown: Countdown | null;
    recording: Recording | null;
    /** The workout that the 12 h limit saved, until `acknowledgeAutoSave` is called. */
    autoSavedWorkoutId: string | null;
}

export interface StartOptions {
    type: WorkoutType;
    planWorkoutId?: string | null;
}

export type FinishResult =
    { outcome: 'saved'; workoutId: string } | { outcome: 'tooShort' } | { outcome: 'notRecording' };
