export { listAcceptedFixes } from './accepted-fixes';
export { analyzeTrack, computeWorkoutStats } from './analysis';
export { computeBestEfforts } from './best-efforts';
export { createChartSeries, type ChartSample } from './chart-series';
export { decodeTrack, encodeTrack, roundTrackPoint } from './codec';
export { heartRateTotalsSchema, type HeartRateTotals } from './heart-rate-totals';
export { computeHeartRateZoneSeconds, getHeartRateZone } from './heart-rate-zones';
export { createNormalizedRoute } from './normalized-route';
export { createRouteShape, type RouteMarker } from './route-shape';
export { findSampleIndex, type SampleAxis } from './sample-search';
export { computeSplits } from './splits';
export { TrackAccumulator } from './track-accumulator';
export { MAX_HR_WEIGHT_SEC } from './track-filter';
export type {
    Pause,
    TimeRange,
    Track,
    TrackAnalysis,
    TrackPoint,
    TrackSample,
    WorkoutStats,
} from './types';
