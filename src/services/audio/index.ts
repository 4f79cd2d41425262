export interface PlaybackOptions {
    signal: AbortSignal;
    /** If true, a muted phone plays nothing, and music pauses instead of ducking. */
    respectsSilentMode?: boolean;
}

/** A playback stops the previous one. Each restores the music before it settles. */
export interface AudioService {
    /**
     * Plays a bundled file over ducked music. Resolves when playback ends, is refused or interrupted
     * by the system or is aborted through `signal`; rejects if the file cannot be played.
     */
    playAsset(assetId: number, options: PlaybackOptions): Promise<void>;

    /**
     * Plays a chime and speaks `text` over ducked music, also on a muted or locked phone. Resolves
     * when speech ends or is aborted through `signal`; rejects if the speech engine fails.
     */
    speakText(text: string, options: { signal: AbortSignal }): Promise<void>;
}
