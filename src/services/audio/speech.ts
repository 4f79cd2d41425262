import type { AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';

import { CHIME_TONE_SEC } from './chime';
import { playUntil } from './playback';

/** Android passes this to Locale(language), which does not parse a region. */
const LANGUAGE = 'en';
const START_TIMEOUT_SEC = 6;

/** The chime's status events apply the timeouts, because Android suspends timers when locked. */
function speakUntilDone(text: string, chime: AudioPlayer, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
        let hasStarted = false;
        chime.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish }) => {
            if (didJustFinish || (!hasStarted && currentTime >= START_TIMEOUT_SEC)) {
                reject(new Error(`Speech timed out at ${currentTime} s; hasStarted ${hasStarted}`));
            }
        });
        signal.addEventListener('abort', () => resolve());
        Speech.speak(text, {
            language: LANGUAGE,
            onStart: () => {
                hasStarted = true;
            },
            onDone: () => resolve(),
            onStopped: () => resolve(),
            onError: reject,
        });
    });
}

/** Plays the tone of `chime`, and speaks `text` during the silence that follows it. */
export async function speakAfterChime(
    text: string,
    chime: AudioPlayer,
    signal: AbortSignal,
): Promise<void> {
    await playUntil(chime, { signal, positionSec: CHIME_TONE_SEC }).catch((error: unknown) => {
        console.warn('The chime failed; speech continues without it', error);
    });
    if (signal.aborted) return;

    try {
        await speakUntilDone(text, chime, signal);
    } finally {
        await Speech.stop();
    }
}
