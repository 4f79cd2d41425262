import { encode } from 'jpeg-js';

import type { Jpeg } from '@/services/image-picker';

type Color = [red: number, green: number, blue: number];

interface Palette {
    zenith: Color;
    horizon: Color;
    ground: Color;
}

const PALETTES: Palette[] = [
    { zenith: [62, 74, 140], horizon: [255, 178, 112], ground: [36, 26, 54] },
    { zenith: [66, 138, 208], horizon: [216, 234, 236], ground: [20, 62, 48] },
    { zenith: [44, 40, 96], horizon: [240, 132, 122], ground: [20, 18, 42] },
    { zenith: [108, 158, 186], horizon: [250, 226, 170], ground: [50, 60, 34] },
];
const SUN_COLOR: Color = [255, 247, 222];
const RIDGE_COUNT = 4;
const JPEG_QUALITY = 80;
// Fractions of the image height.
const HORIZON_Y = 0.55;
const SUN_Y = 0.38;
const SUN_RADIUS = 0.05;

function mixColors(from: Color, to: Color, fraction: number): Color {
    const weight = Math.min(1, Math.max(0, fraction));
    const mixChannel = (index: number): number => from[index] + weight * (to[index] - from[index]);
    return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** Ridge 0 is the farthest. `x` and the result are fractions of the image height. */
function getRidgeY(seed: number, ridgeIndex: number, x: number): number {
    const phase = 2.4 * seed + 4.1 * ridgeIndex;
    const relief =
        0.05 * Math.sin(3.6 * x + phase) +
        0.02 * Math.sin(9.5 * x + 2 * phase) +
        0.005 * Math.sin(29 * x + 3 * phase);
    return HORIZON_Y + 0.1 * ridgeIndex + relief;
}

/** Draws hills under a low sun. The encoder needs `Buffer`, so this runs only in Node. */
export function drawLandscape(seed: number, width: number, height: number): Jpeg {
    const { zenith, horizon, ground } = PALETTES[seed % PALETTES.length];
    const sunX = ((0.25 + ((0.37 * seed) % 0.5)) * width) / height;
    const ridgeColors = Array.from({ length: RIDGE_COUNT }, (_, index) =>
        mixColors(mixColors(horizon, zenith, 0.4), ground, (index + 1) / RIDGE_COUNT),
    );
    const data = new Uint8Array(4 * width * height);

    for (let column = 0; column < width; column++) {
        const x = column / height;
        const ridgeRows = ridgeColors.map((_, index) => getRidgeY(seed, index, x) * height);
        for (let row = 0; row < height; row++) {
            const y = row / height;
            const sunDistance = Math.hypot(x - sunX, y - SUN_Y);
            const skyColor = mixColors(zenith, horizon, y / HORIZON_Y);
            let color = mixColors(skyColor, SUN_COLOR, (SUN_RADIUS / sunDistance) ** 2);
            ridgeRows.forEach((ridgeRow, index) => {
                if (row > ridgeRow) color = mixColors(color, ridgeColors[index], row - ridgeRow);
            });
            data.set(color, 4 * (row * width + column));
        }
    }
    const base64 = encode({ data, width, height }, JPEG_QUALITY).data.toString('base64');
    return { base64, width, height };
}
