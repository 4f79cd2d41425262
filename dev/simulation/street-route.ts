import CheapRuler from 'cheap-ruler';
import { randomInt, randomLcg, randomUniform } from 'd3-random';

type Point = [x: number, y: number];

export interface RoutePosition {
    lat: number;
    lng: number;
    altM: number;
}

export interface StreetRouteOptions {
    /** Equal seeds give equal routes. */
    seed: number;
    lengthM: number;
    /** Approximate difference between the highest and the lowest altitude. */
    reliefM: number;
}

export interface StreetRoute {
    /** A `distanceM` beyond the route's length continues with another lap. */
    getPosition(distanceM: number): RoutePosition;
}

const START: Point = [-89.6, 39.8];
const BASE_ALTITUDE_M = 180;
const DIAGONAL_STREET_PROBABILITY = 0.35;
const DIAGONAL_SIDE_FRACTION = 0.45;
const INTERSECTION_JITTER_BLOCKS = 0.14;

const ruler = new CheapRuler(START[1], 'meters');

/** The corners of a loop around adjacent columns of city blocks. The unit is one block. */
function createBlockOutline(random: () => number): Point[] {
    const getInteger = (min: number, max: number): number =>
        randomInt.source(random)(min, max + 1)();
    const getStep = (): number => getInteger(1, 2) * (random() < 0.5 ? -1 : 1);

    const northSide: Point[] = [];
    const southSide: Point[] = [];
    const columnCount = getInteger(6, 8);
    let [west, south, north] = [0, 0, getInteger(3, 5)];
    for (let index = 0; index < columnCount; index++) {
        const east = west + getInteger(1, 3);
        northSide.push([west, north], [east, north]);
        southSide.push([west, south], [east, south]);

        // Each column overlaps the previous one, so the outline never crosses itself.
        const nextSouth = Math.min(south + getStep(), north - 2);
        north = Math.max(north + getStep(), south + 2, nextSouth + 3);
        south = nextSouth;
        west = east;
    }
    return [...northSide, ...southSide.reverse()];
}

/** Replaces some corners with a diagonal between their two sides. */
function addDiagonalStreets(corners: Point[], random: () => number): Point[] {
    return corners.flatMap(([x, y], index): Point[] => {
        if (random() > DIAGONAL_STREET_PROBABILITY) return [[x, y]];

        return [index + corners.length - 1, index + 1].map((neighborIndex) => {
            const [neighborX, neighborY] = corners[neighborIndex % corners.length];
            return [
                x + DIAGONAL_SIDE_FRACTION * (neighborX - x),
                y + DIAGONAL_SIDE_FRACTION * (neighborY - y),
            ];
        });
    });
}

/** Rotates the grid and shifts each corner slightly. */
function distortOutline(corners: Point[], random: () => number): Point[] {
    const getJitter = randomUniform.source(random)(
        -INTERSECTION_JITTER_BLOCKS,
        INTERSECTION_JITTER_BLOCKS,
    );
    const angle = randomUniform.source(random)(-0.6, 0.6)() + (random() < 0.5 ? 0 : Math.PI);
    return corners.map(([x, y]) => [
        x * Math.cos(angle) - y * Math.sin(angle) + getJitter(),
        x * Math.sin(angle) + y * Math.cos(angle) + getJitter(),
    ]);
}

/** Returns the closed line of [lng, lat] pairs that begins at START. */
function projectOutline(corners: Point[], blockSizeM: number): Point[] {
    const [startX, startY] = corners[0];
    return [...corners, corners[0]].map(([x, y]) =>
        ruler.offset(START, (x - startX) * blockSizeM, (y - startY) * blockSizeM),
    );
}

/** A loop along a street grid, with one long hill and several short ones. */
export function createStreetRoute({ seed, lengthM, reliefM }: StreetRouteOptions): StreetRoute {
    const random = randomLcg(seed);
    const outline = distortOutline(createBlockOutline(random), random);
    const corners = addDiagonalStreets(outline, random);
    const line = projectOutline(corners, lengthM / ruler.lineDistance(projectOutline(corners, 1)));
    const hills = [
        { countPerLap: 1, heightM: 0.65 * reliefM, phase: 0 },
        { countPerLap: 3, heightM: 0.3 * reliefM, phase: random() },
        { countPerLap: 8, heightM: 0.08 * reliefM, phase: random() },
    ];

    return {
        getPosition(distanceM) {
            const [lng, lat] = ruler.along(line, distanceM % lengthM);
            const altM = hills.reduce((sumM, { countPerLap, heightM, phase }) => {
                const cycleCount = (countPerLap * distanceM) / lengthM + phase;
                return sumM + heightM * Math.sin(Math.PI * cycleCount) ** 2;
            }, BASE_ALTITUDE_M);
            return { lat, lng, altM };
        },
    };
}
