import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioService } from '.';

/** Android restores the music's volume in a callback after the pause, which needs the player. */
const RELEASE_DELAY_MS = 1000;

function releasePlayer(player: AudioPlayer): void {
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    setTimeout(() => {
        player.remove();
        player.release();
    }, RELEASE_DELAY_MS);
}

function playToEnd(player: AudioPlayer, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
        let hasStarted = false;
        player.addListener(
            'playbackStatusUpdate',
            ({ playing, isBuffering, didJustFinish, error }) => {
                hasStarted ||= playing;
                if (error) reject(new Error(`Playback failed: ${error}`));
                else if (didJustFinish || (hasStarted && !playing && !isBuffering)) resolve();
            },
        );
        signal.addEventListener('abort', () => resolve());
        player.play();
    });
}

export function createAudioAdapter(): AudioService {
    return {
        async playAsset(assetId, { signal }) {
            await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
            if (signal.aborted) return;

            const player = createAudioPlayer(assetId);
            try {
                await playToEnd(player, signal);
            } finally {
                releasePlayer(player);
            }
        },
    };
}
