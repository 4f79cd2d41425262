import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import verses from '../../../assets/verses/verses.json';

const ASSET_DIRECTORY = path.join(__dirname, '../../../assets/verses');
const AUDIO_FILES = verses.map(({ audioFile }) => audioFile).sort();

function readAsset(fileName) {
    return readFileSync(path.join(ASSET_DIRECTORY, fileName));
}

function hasAacTrack(fileName) {
    const content = readAsset(fileName);
    return content.toString('ascii', 4, 8) === 'ftyp' && content.includes('mp4a');
}

describe('verse audio', () => {
    test('has exactly one file per verse', () => {
        const fileNames = readdirSync(ASSET_DIRECTORY).filter((name) => name.endsWith('.m4a'));

        expect(fileNames.sort()).toEqual(AUDIO_FILES);
    });

    test('is AAC in an MP4 container', () => {
        expect(AUDIO_FILES.filter((audioFile) => !hasAacTrack(audioFile))).toEqual([]);
    });

    test('totals at most 30 MB', () => {
        const totalBytes = AUDIO_FILES.reduce((sum, name) => sum + readAsset(name).length, 0);

        expect(totalBytes).toBeLessThanOrEqual(30_000_000);
    });

    test('has distinct Android resource names, which omit hyphens', () => {
        const resourceNames = AUDIO_FILES.map((audioFile) => audioFile.replaceAll('-', ''));

        expect(new Set(resourceNames).size).toBe(366);
    });

    test('has a static require for each audioFile in audio-assets.ts', () => {
        // The Node project has no transform for .m4a files, so it cannot import the module.
        const source = readAsset('audio-assets.ts').toString();

        const matches = [...source.matchAll(/'(.+)': require\('\.\/\1'\)/g)];

        expect(matches.map(([, audioFile]) => audioFile)).toEqual(AUDIO_FILES);
    });
});
