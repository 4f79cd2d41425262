// Phone to watch, through `startFileTransfer(fileUri, metadata)`: one bundled AAC file for each
// verse of the context. The watch deletes the files that a new context does not name, and speaks
// the text with the system voice if a file has not arrived.
import { z } from 'zod';

import { WATCH_FORMAT_VERSION } from './version';

export const audioFileNameSchema = z.string().regex(/^[a-z0-9-]+\.m4a$/);

export const watchVerseAudioSchema = z.object({
    version: z.literal(WATCH_FORMAT_VERSION),
    /** `Verse.audioFile`. The name of the transferred file is ignored. */
    audioFile: audioFileNameSchema,
});

/** Returns the `metadata` argument of `startFileTransfer`. The library adds the key `id`. */
export function encodeWatchVerseAudioMetadata(audioFile: string): { verseAudio: string } {
    const value = watchVerseAudioSchema.parse({ version: WATCH_FORMAT_VERSION, audioFile });
    return { verseAudio: JSON.stringify(value) };
}
