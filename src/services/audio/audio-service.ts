import type { AudioMode } from 'expo-audio';

import type { AudioService } from '.';
import { type Playback, playUntil, runPlayback } from './playback';
import { speakAfterChime } from './speech';

const DUCKING_MODE: Partial<AudioMode> = {
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
};
const CUE_MODE: Partial<AudioMode> = { ...DUCKING_MODE, shouldPlayInBackground: true };
/** iOS refuses to duck in a mode that the mute switch silences. */
const SILENCEABLE_MODE: Partial<AudioMode> = {
    playsInSilentMode: false,
    interruptionMode: 'doNotMix',
};
const SILENCEABLE_START_TIMEOUT_MS = 3000;

export function createAudioService(chimeAssetId: number): AudioService {
    let lastController: AbortController | null = null;
    let lastPlayback: Promise<void> = Promise.resolve();

    /** The audio session is global, so `playback` waits until the last one has released it. */
    function replacePlayback({ signal, ...playback }: Playback): Promise<void> {
        if (signal.aborted) return Promise.resolve();

        const controller = new AbortController();
        signal.addEventListener('abort', () => controller.abort());
        lastController?.abort();
        lastController = controller;

        const startPlayback = (): Promise<void> =>
            runPlayback({ ...playback, signal: controller.signal });
        lastPlayback = lastPlayback.then(startPlayback, startPlayback);
        return lastPlayback;
    }

    return {
        playAsset(assetId, options) {
            const { respectsSilentMode = false } = options;
            const startTimeoutMs = respectsSilentMode ? SILENCEABLE_START_TIMEOUT_MS : undefined;
            return replacePlayback({
                assetId,
                mode: respectsSilentMode ? SILENCEABLE_MODE : DUCKING_MODE,
                signal: options.signal,
                controlPlayer: (player, signal) => playUntil(player, { signal, startTimeoutMs }),
            });
        },

        speakText(text, options) {
            return replacePlayback({
                assetId: chimeAssetId,
                mode: CUE_MODE,
                signal: options.signal,
                controlPlayer: (player, signal) => speakAfterChime(text, player, signal),
            });
        },
    };
}
