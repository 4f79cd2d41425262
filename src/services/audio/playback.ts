import {
    type AudioMode,
    type AudioPlayer,
    createAudioPlayer,
    setAudioModeAsync,
    setIsAudioActiveAsync,
} from 'expo-audio';

const STATUS_INTERVAL_MS = 200;
const DEFAULT_START_TIMEOUT_MS = 10_000;
/**
 * On iOS, expo-audio reactivates the session when an interruption such as a phone call ends. In the
 * mode of the last playback, that would duck or pause the music until another playback ends.
 */
const IDLE_MODE: Partial<AudioMode> = {
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
};

export interface Playback {
    assetId: number;
    mode: Partial<AudioMode>;
    signal: AbortSignal;
    /** The session stays active until the returned promise settles. */
    controlPlayer: (player: AudioPlayer, signal: AbortSignal) => Promise<void>;
}

interface PlayOptions {
    signal: AbortSignal;
    /** The position at which to resolve. The player continues beyond it. */
    positionSec?: number;
    startTimeoutMs?: number;
}

/**
 * Activates and deactivates the session explicitly. Otherwise Android keeps the audio focus of a
 * player that never started, and iOS deactivates 100 ms late, which can stop the next playback.
 */
export async function runPlayback({
    assetId,
    mode,
    signal,
    controlPlayer,
}: Playback): Promise<void> {
    if (signal.aborted) return;

    let player: AudioPlayer | null = null;
    try {
        await setAudioModeAsync(mode);
        await setIsAudioActiveAsync(true);
        if (signal.aborted) return;

        player = createAudioPlayer(assetId, {
            updateInterval: STATUS_INTERVAL_MS,
            keepAudioSessionActive: true,
        });
        await controlPlayer(player, signal);
    } finally {
        // This also pauses the player.
        await setIsAudioActiveAsync(false).catch((error: unknown) => {
            console.warn('setIsAudioActiveAsync(false) failed', error);
        });
        await setAudioModeAsync(IDLE_MODE).catch((error: unknown) => {
            console.warn('setAudioModeAsync(IDLE_MODE) failed', error);
        });
        player?.removeAllListeners('playbackStatusUpdate');
        player?.remove();
        player?.release();
    }
}

/** Resolves at `positionSec`, at the end, on an interruption or abort, or if it never starts. */
export function playUntil(
    player: AudioPlayer,
    { signal, positionSec = Infinity, startTimeoutMs = DEFAULT_START_TIMEOUT_MS }: PlayOptions,
): Promise<void> {
    let startTimer: ReturnType<typeof setTimeout>;
    return new Promise<void>((resolve, reject) => {
        // A muted Android phone ignores play() and reports nothing.
        startTimer = setTimeout(resolve, startTimeoutMs);
        let hasStarted = false;
        let isLoaded = false;

        // Stopping a player that is still loading would fail its pending play request.
        const resolveIfAborted = (): void => {
            if (signal.aborted && isLoaded) resolve();
        };
        player.addListener('playbackStatusUpdate', (status) => {
            hasStarted ||= status.playing && status.currentTime > 0;
            isLoaded ||= player.isLoaded;
            if (hasStarted) clearTimeout(startTimer);
            if (status.error) reject(new Error(`Playback failed: ${status.error}`));

            const isInterrupted = hasStarted && !status.playing && !status.isBuffering;
            if (status.didJustFinish || isInterrupted || status.currentTime >= positionSec)
                resolve();
            resolveIfAborted();
        });
        signal.addEventListener('abort', resolveIfAborted);
        player.play();
    }).finally(() => clearTimeout(startTimer));
}
