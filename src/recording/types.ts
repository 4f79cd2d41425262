import type { WorkoutType } from '@/domain/schema';
import type { WorkoutStats } from '@/domain/track';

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
