import type { AudioService, PlaybackOptions } from '@/services/audio';

export class FakeAudio implements AudioService {
    readonly playedAssetIds: number[] = [];
    readonly spokenTexts: string[] = [];
    /** Each change in the volume of another app's music that speech caused. */
    readonly musicVolumeChanges: ('ducked' | 'full')[] = [];
    /** While true, a playback with `respectsSilentMode` resolves without playing. */
    isMuted = false;
    /** While true, speech lasts until `finishSpeech` or an abort. Otherwise it ends at once. */
    holdsSpeech = false;
    /** While set, each speech rejects with it. */
    speechError: Error | null = null;
    /** While set, each playback rejects with it. */
    playbackError: Error | null = null;

    private resolvePlayback: (() => void) | null = null;
    private resolveSpeech: (() => void) | null = null;

    get isPlaying(): boolean {
        return this.resolvePlayback !== null;
    }

    async playAsset(
        assetId: number,
        { signal, respectsSilentMode }: PlaybackOptions,
    ): Promise<void> {
        if (this.playbackError) throw this.playbackError;
        if (respectsSilentMode && this.isMuted) return;

        this.playedAssetIds.push(assetId);
        signal.addEventListener('abort', () => this.finishPlayback());
        await new Promise<void>((resolve) => (this.resolvePlayback = resolve));
    }

    finishPlayback(): void {
        this.resolvePlayback?.();
        this.resolvePlayback = null;
    }

    async speakText(text: string, { signal }: { signal: AbortSignal }): Promise<void> {
        this.musicVolumeChanges.push('ducked');
        if (this.speechError) {
            this.musicVolumeChanges.push('full');
            throw this.speechError;
        }

        this.spokenTexts.push(text);
        const speechEnd = new Promise<void>((resolve) => (this.resolveSpeech = resolve));
        if (!this.holdsSpeech) return this.finishSpeech();

        signal.addEventListener('abort', () => this.finishSpeech());
        await speechEnd;
    }

    finishSpeech(): void {
        if (this.resolveSpeech === null) return;

        this.musicVolumeChanges.push('full');
        this.resolveSpeech();
        this.resolveSpeech = null;
    }
}
