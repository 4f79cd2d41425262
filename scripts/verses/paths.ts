import path from 'node:path';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/verses');
export const VERSES_PATH = path.join(OUTPUT_DIRECTORY, 'verses.json');
export const AUDIO_ASSETS_PATH = path.join(OUTPUT_DIRECTORY, 'audio-assets.ts');
