import simplify from 'simplify-js';

import type { NormalizedRoute } from '@/domain/schema';

import type { PlanePoint } from './types';

const MIN_TOLERANCE_M = 0.5;
/** The initial tolerance as a fraction of the mean spacing of the output points. */
const INITIAL_TOLERANCE_RATIO = 0.05;
const TOLERANCE_GROWTH_FACTOR = 1.4;

/** The square that maps to the range 0 to 1 on both axes. */
export interface Viewport {
    westM: number;
    northM: number;
    sizeM: number;
}

export interface RouteLimits {
    maxLineCount: number;
    /** At least twice `maxLineCount`, because every line keeps both ends. */
    maxPointCount: number;
}

export function interpolateValue(from: number, to: number, fraction: number): number {
    return from + (to - from) * fraction;
}

export function computeDistanceM(from: PlanePoint, to: PlanePoint): number {
    return Math.hypot(to.x - from.x, to.y - from.y);
}

export function computeViewport(lines: PlanePoint[][]): Viewport {
    let [westM, eastM, southM, northM] = [Infinity, -Infinity, Infinity, -Infinity];
    for (const line of lines) {
        for (const { x, y } of line) {
            if (x < westM) westM = x;
            if (x > eastM) eastM = x;
            if (y < southM) southM = y;
            if (y > northM) northM = y;
        }
    }
    return { westM, northM, sizeM: Math.max(eastM - westM, northM - southM) || 1 };
}

export function normalizePoint(
    { x, y }: PlanePoint,
    { westM, northM, sizeM }: Viewport,
    decimalCount: number,
): PlanePoint {
    const scale = 10 ** decimalCount;
    return {
        x: Math.round(((x - westM) / sizeM) * scale) / scale,
        y: Math.round(((northM - y) / sizeM) * scale) / scale,
    };
}

export function normalizeLines(
    lines: PlanePoint[][],
    viewport: Viewport,
    decimalCount: number,
): NormalizedRoute {
    return lines.map((line) => {
        const points = line.map((point) => normalizePoint(point, viewport, decimalCount));
        return { x: points.map(({ x }) => x), y: points.map(({ y }) => y) };
    });
}

/** Keeps the longest lines in their order, and raises the tolerance until the points fit. */
export function simplifyLines(
    lines: (PlanePoint & { distanceM: number })[][],
    { maxLineCount, maxPointCount }: RouteLimits,
): PlanePoint[][] {
    const longestLines = lines
        .map((line, index) => {
            const lengthM = line[line.length - 1].distanceM - line[0].distanceM;
            return { line, index, lengthM };
        })
        .sort((a, b) => b.lengthM - a.lengthM)
        .slice(0, maxLineCount)
        .sort((a, b) => a.index - b.index);
    const spacingM = longestLines.reduce((sum, { lengthM }) => sum + lengthM, 0) / maxPointCount;

    let simplifiedLines: PlanePoint[][] = longestLines.map(({ line }) => line);
    let toleranceM = Math.max(MIN_TOLERANCE_M, INITIAL_TOLERANCE_RATIO * spacingM);
    do {
        simplifiedLines = simplifiedLines.map((line) => simplify(line, toleranceM));
        toleranceM *= TOLERANCE_GROWTH_FACTOR;
    } while (simplifiedLines.reduce((sum, line) => sum + line.length, 0) > maxPointCount);
    return simplifiedLines;
}
