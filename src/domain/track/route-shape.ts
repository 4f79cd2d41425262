import type { NormalizedRoute, Units } from '@/domain/schema';
import { METERS_PER_UNIT } from '@/domain/units';

import {
    computeViewport,
    interpolateValue,
    normalizeLines,
    normalizePoint,
    simplifyLines,
} from './geometry';
import { findSampleIndex } from './sample-search';
import type { PlanePoint, TrackAnalysis, TrackSample } from './types';

const ROUTE_LIMITS = { maxLineCount: 150, maxPointCount: 600 };
const DECIMAL_COUNT = 4;

export interface RouteMarker {
    x: number;
    y: number;
    /** The number of full miles or kilometres at this position. */
    unitCount: number;
}

export interface RouteShape {
    lines: NormalizedRoute;
    /** In the coordinate system of `lines`. */
    markers: RouteMarker[];
}

/** The complete route, for its owner only: no part is hidden. */
export function createRouteShape(analysis: TrackAnalysis, units: Units): RouteShape {
    if (analysis.lines.length === 0) return { lines: [], markers: [] };

    const unitM = METERS_PER_UNIT[units];
    const vertices = analysis.lines.flat();
    const markerPoints = Array.from(
        { length: Math.floor(analysis.stats.distanceM / unitM) },
        (_, index) => findPointAtDistance(vertices, (index + 1) * unitM),
    );
    const lines = simplifyLines(analysis.lines, ROUTE_LIMITS);
    const viewport = computeViewport([...lines, markerPoints]);

    return {
        lines: normalizeLines(lines, viewport, DECIMAL_COUNT),
        markers: markerPoints.map((point, index) => ({
            ...normalizePoint(point, viewport, DECIMAL_COUNT),
            unitCount: index + 1,
        })),
    };
}

function findPointAtDistance(vertices: TrackSample[], distanceM: number): PlanePoint {
    const index = findSampleIndex(vertices, 'distanceM', distanceM);
    const to = vertices[index];
    if (index === 0 || to.distanceM <= distanceM) return to;

    const from = vertices[index - 1];
    const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
    return {
        x: interpolateValue(from.x, to.x, fraction),
        y: interpolateValue(from.y, to.y, fraction),
    };
}
