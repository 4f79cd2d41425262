import { line } from 'd3-shape';

import type { NormalizedRoute } from '@/domain/schema';

export type Point = [x: number, y: number];

export interface RouteGeometry {
    path: string;
    lines: Point[][];
    /** The length of the longest line, in points. */
    maxLineLength: number;
    start: Point;
    end: Point;
    projectPoint(x: number, y: number): Point;
}

function computeLineLength(points: Point[]): number {
    return points
        .slice(1)
        .reduce(
            (length, [x, y], index) =>
                length + Math.hypot(x - points[index][0], y - points[index][1]),
            0,
        );
}

function createPath(lines: Point[][]): string {
    return lines.map((points) => line().digits(1)(points)).join('');
}

function computeExtent(values: number[]): { center: number; span: number } {
    const min = Math.min(...values);
    const max = Math.max(...values);
    return { center: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

/** Centres non-empty `lines` in a box, at the largest scale that leaves `padding` on each side. */
export function fitRoute(
    lines: NormalizedRoute,
    { width, height }: { width: number; height: number },
    padding: number,
): RouteGeometry {
    const xExtent = computeExtent(lines.flatMap(({ x }) => x));
    const yExtent = computeExtent(lines.flatMap(({ y }) => y));
    const scale = Math.min(
        (width - 2 * padding) / xExtent.span,
        (height - 2 * padding) / yExtent.span,
    );

    function projectPoint(x: number, y: number): Point {
        return [
            width / 2 + (x - xExtent.center) * scale,
            height / 2 + (y - yExtent.center) * scale,
        ];
    }

    const projectedLines = lines.map(({ x, y }) =>
        x.map((_, index) => projectPoint(x[index], y[index])),
    );
    const points = projectedLines.flat();

    return {
        path: createPath(projectedLines),
        lines: projectedLines,
        maxLineLength: Math.max(...projectedLines.map(computeLineLength)),
        start: points[0],
        end: points[points.length - 1],
        projectPoint,
    };
}

/** The first `fraction` of the route's length, and the point at which it ends. */
export function tracePartialRoute(
    { lines, path, end }: RouteGeometry,
    fraction: number,
): Pick<RouteGeometry, 'path' | 'end'> {
    let remainingLength =
        fraction * lines.reduce((sum, points) => sum + computeLineLength(points), 0);

    for (const [lineIndex, points] of lines.entries()) {
        for (let index = 1; index < points.length; index++) {
            const [[x0, y0], [x1, y1]] = [points[index - 1], points[index]];
            const stepLength = Math.hypot(x1 - x0, y1 - y0);
            if (remainingLength < stepLength) {
                const stepFraction = remainingLength / stepLength;
                const head: Point = [x0 + (x1 - x0) * stepFraction, y0 + (y1 - y0) * stepFraction];
                return {
                    path: createPath([
                        ...lines.slice(0, lineIndex),
                        [...points.slice(0, index), head],
                    ]),
                    end: head,
                };
            }
            remainingLength -= stepLength;
        }
    }
    return { path, end };
}
