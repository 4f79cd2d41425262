export { listAcceptedFixes } from './accepted-fixes';
export { analyzeTrack, computeWorkoutStats } from './analysis';
export { computeBestEfforts } from './best-efforts';
export { createChartSeries, type ChartSample } from './chart-series';
export { decodeTrack, encodeTrack, roundTrackPoint } from './codec';
export {
    computeHeartRateZoneSeconds,
    getHeartRateZone,
    type HeartRateZone,
} from './heart-rate-zones';
export { createNormalizedRoute } from './normalized-route';
export { createRouteShape, type RouteMarker, type RouteShape } from './route-shape';
export { computeSplits } from './splits';
export { TrackAccumulator } from './track-accumulator';
export { MAX_HR_WEIGHT_SEC } from './track-filter';
export type {
    HeartRateTotals,
    Pause,
    TimeRange,
    Track,
    TrackAnalysis,
    TrackPoint,
    TrackSample,
    WorkoutStats,
} from './types';
