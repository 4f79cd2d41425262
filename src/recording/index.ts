export { HeartRateMonitor, type HeartRateState } from './heart-rate-monitor';
export { isWorkoutTooShort, MAX_DURATION_SEC } from './limits';
export { LocationPermissionError } from './location-updates';
export { Recorder } from './recorder';
export type {
    Countdown,
    CuePreferences,
    FinishResult,
    RecorderState,
    Recording,
    RecordingStatus,
    StartOptions,
} from './types';
