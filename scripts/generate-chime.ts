// Usage: npx tsx scripts/generate-chime.ts. Requires ffmpeg.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { CHIME_FILE_SEC, CHIME_TONE_SEC } from '../src/services/audio/chime';

const OUTPUT_PATH = join(__dirname, '../assets/sounds/chime.mp3');
const SAMPLE_RATE_HZ = 22_050;
const NOTE_AMPLITUDE = 0.35;
const ATTACK_SEC = 0.005;
/** A5 and E6. */
const NOTES = [
    { frequencyHz: 880, startSec: 0 },
    { frequencyHz: 1318.5, startSec: 0.11 },
];

function computeAmplitude(timeSec: number): number {
    let amplitude = 0;
    for (const { frequencyHz, startSec } of NOTES) {
        if (timeSec < startSec || timeSec >= CHIME_TONE_SEC) continue;

        const noteSec = timeSec - startSec;
        const attack = Math.min(1, noteSec / ATTACK_SEC);
        const decay = (1 - noteSec / (CHIME_TONE_SEC - startSec)) ** 3;
        const wave = Math.sin(2 * Math.PI * frequencyHz * noteSec);
        amplitude += NOTE_AMPLITUDE * attack * decay * wave;
    }
    return amplitude;
}

const samples = Float32Array.from({ length: CHIME_FILE_SEC * SAMPLE_RATE_HZ }, (_, index) =>
    computeAmplitude(index / SAMPLE_RATE_HZ),
);
const inputArguments = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-i', '-'];
const outputArguments = ['-codec:a', 'libmp3lame', '-q:a', '4', '-bitexact', '-y', OUTPUT_PATH];
execFileSync('ffmpeg', ['-loglevel', 'error', ...inputArguments, ...outputArguments], {
    input: Buffer.from(samples.buffer),
});
