export interface AudioService {
    /**
     * Plays a bundled file over ducked music. Resolves when playback ends, is interrupted by the
     * system or is aborted through `signal`; rejects if the file cannot be played.
     */
    playAsset(assetId: number, options: { signal: AbortSignal }): Promise<void>;
}
