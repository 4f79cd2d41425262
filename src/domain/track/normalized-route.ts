import type { NormalizedRoute } from '@/domain/schema';

import { computeViewport, normalizeLines, simplifyLines } from './geometry';
import type { PlanePoint, TrackAnalysis, TrackSample } from './types';

const MIN_HIDDEN_RADIUS_M = 200;
const MAX_CENTER_OFFSET_M = 100;
/** Allows for the distance from the end of a filtered line to the last fix. */
const ENDPOINT_ERROR_M = 20;
const CIRCLE_RADIUS_M = MIN_HIDDEN_RADIUS_M + MAX_CENTER_OFFSET_M + ENDPOINT_ERROR_M;
const ROUTE_LIMITS = { maxLineCount: 20, maxPointCount: 150 };
const DECIMAL_COUNT = 3;

/**
 * The route that other users see. The hidden parts are removed first, so that neither the
 * simplification nor the viewport depends on them.
 */
export function createNormalizedRoute(
    analysis: TrackAnalysis,
    routePrivacySeed: number,
): NormalizedRoute {
    const lines = simplifyLines(selectVisibleLines(analysis, routePrivacySeed), ROUTE_LIMITS);
    return normalizeLines(lines, computeViewport(lines), DECIMAL_COUNT);
}

/** Removes every pass through a hidden circle, including those in the middle of the route. */
export function selectVisibleLines(
    analysis: TrackAnalysis,
    routePrivacySeed: number,
): TrackSample[][] {
    const offset = computeCenterOffset(routePrivacySeed);
    let { lines } = analysis;
    for (const { x, y } of findEndpoints(analysis.lines)) {
        const center = { x: x + offset.x, y: y + offset.y };
        lines = lines.flatMap((line) => splitLineAtCircle(line, center));
    }
    return lines;
}

/**
 * Returns the line ends within MIN_HIDDEN_RADIUS_M of travel from the start or the finish. After
 * wrong first fixes, the true start is that of a later line.
 */
function findEndpoints(lines: TrackSample[][]): PlanePoint[] {
    const starts = lines.map((line) => line[0]);
    const ends = lines.map((line) => line[line.length - 1]).reverse();
    return [
        ...starts.filter(({ distanceM }) => distanceM - starts[0].distanceM < MIN_HIDDEN_RADIUS_M),
        ...ends.filter(({ distanceM }) => ends[0].distanceM - distanceM < MIN_HIDDEN_RADIUS_M),
    ];
}

/**
 * Maps the seed uniformly onto a disc. The offset is the same for all of a user's workouts, so
 * averaging them reveals only the shifted centre.
 */
function computeCenterOffset(routePrivacySeed: number): PlanePoint {
    // Multiplicative hashing spreads a small seed over all 32 bits.
    const hash = Math.imul(routePrivacySeed + 1, 0x9e3779b1);
    const angle = (2 * Math.PI * (hash >>> 16)) / 0x10000;
    const radiusM = MAX_CENTER_OFFSET_M * Math.sqrt((hash & 0xffff) / 0x10000);
    return { x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle) };
}

function splitLineAtCircle(line: TrackSample[], center: PlanePoint): TrackSample[][] {
    const parts: TrackSample[][] = [];
    let startIndex = 0;
    for (let index = 1; index <= line.length; index++) {
        if (index < line.length && !intersectsCircle(line[index - 1], line[index], center))
            continue;
        if (index - startIndex > 1) parts.push(line.slice(startIndex, index));
        startIndex = index;
    }
    return parts;
}

function intersectsCircle(from: PlanePoint, to: PlanePoint, center: PlanePoint): boolean {
    const edgeX = to.x - from.x;
    const edgeY = to.y - from.y;
    const centerX = center.x - from.x;
    const centerY = center.y - from.y;
    const projection = (centerX * edgeX + centerY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(centerX - fraction * edgeX, centerY - fraction * edgeY) <= CIRCLE_RADIUS_M;
}
