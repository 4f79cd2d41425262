import { line } from 'd3-shape';

import type { NormalizedRoute } from '@/domain/schema';

export type Point = [x: number, y: number];

export interface RouteGeometry {
    path: string;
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
    const createPath = line().digits(1);

    return {
        path: projectedLines.map((linePoints) => createPath(linePoints)).join(''),
        maxLineLength: Math.max(...projectedLines.map(computeLineLength)),
        start: points[0],
        end: points[points.length - 1],
        projectPoint,
    };
}
