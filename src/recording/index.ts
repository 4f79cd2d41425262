export { HeartRateMonitor } from './heart-rate-monitor';
export { LocationPermissionError } from './location-updates';
export { Recorder } from './recorder';
export type { Countdown, CuePreferences, RecorderState, Recording } from './types';
