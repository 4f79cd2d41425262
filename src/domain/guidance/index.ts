export { getDisplayedSpeedMps } from './displayed-speed';
export { GuidanceMachine, type GuidanceOptions } from './guidance-machine';
export { getTargetPaceSecPerKm } from './pace-band';
export { guidanceProgressSchema, type GuidanceProgress } from './progress';
export { computeSegmentTimes } from './segment-times';
export type { Cue, GuidanceSample, GuidanceState, PaceStatus } from './types';
