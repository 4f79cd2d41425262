import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Verse } from '@/domain/verse';

import { getSpokenReference, getSpokenText } from './spoken-text';

interface AudioLevels {
    loudnessLufs: number;
    truePeakDb: number;
}

const VOICE_CONFIG_PATH = path.join(__dirname, 'festival-voice.scm');
const PAUSE_BEFORE_REFERENCE_SEC = 0.6;
const TARGET_LOUDNESS_LUFS = -16;
/** The AAC encoder overshoots its input by a varying amount, so some files need a lower limit. */
const PEAK_LIMITS_DB = [-2.5, -3, -3.5, -4, -5, -6];
const SAMPLE_RATE_HZ = 24_000;
const BITRATE_KBPS = 32;

const runCommand = promisify(execFile);

/** Returns the log that ffmpeg writes to stderr. */
async function runFfmpeg(argumentGroups: string[][]): Promise<string> {
    const { stderr } = await runCommand('ffmpeg', ['-nostdin', ...argumentGroups.flat()]);
    return stderr;
}

async function synthesizeSpeech(text: string, outputPath: string): Promise<void> {
    const textPath = `${outputPath}.txt`;
    await writeFile(textPath, text);
    const options = ['-eval', VOICE_CONFIG_PATH, '-o', outputPath];
    const { stderr } = await runCommand('text2wave', [...options, textPath]);
    // text2wave can exit with status 0 after a Scheme error, such as a missing voice.
    if (stderr.includes('SIOD ERROR')) throw new Error(`text2wave failed for "${text}": ${stderr}`);
}

async function concatenateWithPause(
    firstPath: string,
    secondPath: string,
    outputPath: string,
): Promise<void> {
    const filterGraph = `[0]apad=pad_dur=${PAUSE_BEFORE_REFERENCE_SEC}[padded];[padded][1]concat=v=0:a=1`;
    await runFfmpeg([
        ['-i', firstPath],
        ['-i', secondPath],
        ['-filter_complex', filterGraph],
        ['-ar', `${SAMPLE_RATE_HZ}`],
        [outputPath],
    ]);
}

async function measureLevels(inputPath: string): Promise<AudioLevels> {
    const log = await runFfmpeg([
        ['-i', inputPath],
        ['-af', 'ebur128=peak=true'],
        ['-f', 'null', '-'],
    ]);
    const match = /Integrated loudness:\s+I:\s+(\S+) LUFS.+Peak:\s+(\S+) dBFS/s.exec(log);
    if (!match) throw new Error(`ffmpeg reported no ebur128 summary for ${inputPath}`);
    return { loudnessLufs: Number(match[1]), truePeakDb: Number(match[2]) };
}

/** Uses the first of `PEAK_LIMITS_DB` at which the decoded output does not clip. */
async function encodeNormalizedAac(inputPath: string, outputPath: string): Promise<void> {
    const { loudnessLufs } = await measureLevels(inputPath);
    const gainDb = TARGET_LOUDNESS_LUFS - loudnessLufs;
    for (const peakLimitDb of PEAK_LIMITS_DB) {
        await runFfmpeg([
            ['-i', inputPath],
            ['-af', `volume=${gainDb}dB,alimiter=limit=${peakLimitDb}dB:level=false`],
            ['-c:a', 'aac'],
            ['-b:a', `${BITRATE_KBPS}k`],
            ['-movflags', '+faststart'],
            ['-y', outputPath],
        ]);
        const { truePeakDb } = await measureLevels(outputPath);
        if (truePeakDb < 0) return;
    }
    throw new Error(`${outputPath} clips at every peak limit: ${PEAK_LIMITS_DB.join(', ')} dB`);
}

/** Writes the spoken text of `verse`, a pause and the spoken reference to `outputPath`. */
export async function synthesizeVerse(verse: Verse, outputPath: string): Promise<void> {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'unweary-verse-'));
    const passagePath = path.join(temporaryDirectory, 'passage.wav');
    const referencePath = path.join(temporaryDirectory, 'reference.wav');
    const concatenatedPath = path.join(temporaryDirectory, 'concatenated.wav');
    const encodedPath = path.join(temporaryDirectory, 'encoded.m4a');
    try {
        await synthesizeSpeech(getSpokenText(verse.text), passagePath);
        await synthesizeSpeech(getSpokenReference(verse.reference), referencePath);
        await concatenateWithPause(passagePath, referencePath, concatenatedPath);
        await encodeNormalizedAac(concatenatedPath, encodedPath);
        await copyFile(encodedPath, outputPath);
    } finally {
        await rm(temporaryDirectory, { recursive: true });
    }
}
