import type { NormalizedRoute } from '@/domain/schema';

import { computeDistanceM, computeViewport, normalizeLines } from './geometry';
import type { PlanePoint } from './types';

const MAX_VERTEX_COUNT = 400;
const MAX_LINE_COUNT = 100;
const INITIAL_SPACING_M = 4;
const SPACING_GROWTH_FACTOR = 1.5;
const DECIMAL_COUNT = 4;

interface RouteVertex extends PlanePoint {
    lineIndex: number;
}

/** A route of bounded size: the spacing of its vertices grows with its length. */
export class LiveRoute {
    private vertices: RouteVertex[] = [];
    private spacingM = INITIAL_SPACING_M;

    addVertex({ x, y, lineIndex }: RouteVertex): void {
        // Every line keeps both ends, so lines beyond MAX_LINE_COUNT are joined to bound the size.
        this.appendVertex({ x, y, lineIndex: Math.min(lineIndex, MAX_LINE_COUNT - 1) });
        while (this.vertices.length > MAX_VERTEX_COUNT) this.reduceVertices();
    }

    getShape(): NormalizedRoute {
        const lines: PlanePoint[][] = [];
        this.vertices.forEach((vertex, index) => {
            if (index === 0 || vertex.lineIndex !== this.vertices[index - 1].lineIndex) {
                lines.push([]);
            }
            lines[lines.length - 1].push(vertex);
        });
        const drawableLines = lines.filter((line) => line.length > 1);
        return normalizeLines(drawableLines, computeViewport(drawableLines), DECIMAL_COUNT);
    }

    /** The last vertex is the current position: it is replaced until it has moved `spacingM`. */
    private appendVertex(vertex: RouteVertex): void {
        const { vertices } = this;
        const count = vertices.length;
        const isLastProvisional =
            count > 1 &&
            vertices[count - 2].lineIndex === vertex.lineIndex &&
            computeDistanceM(vertices[count - 2], vertices[count - 1]) < this.spacingM;
        vertices[isLastProvisional ? count - 1 : count] = vertex;
    }

    private reduceVertices(): void {
        const previousVertices = this.vertices;
        this.vertices = [];
        this.spacingM *= SPACING_GROWTH_FACTOR;
        previousVertices.forEach((vertex) => this.appendVertex(vertex));
    }
}
