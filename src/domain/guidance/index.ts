export { getDisplayedSpeedMps } from './displayed-speed';
export { getTargetPaceSecPerKm, GuidanceMachine, type GuidanceOptions } from './guidance-machine';
export { guidanceProgressSchema, type GuidanceProgress } from './progress';
export { computeSegmentTimes } from './segment-times';
export type { Cue, GuidanceSample, GuidanceState, PaceStatus } from './types';
