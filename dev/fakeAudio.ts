import type { AudioService } from '@/services/audio';

export class FakeAudio implements AudioService {
    readonly playedAssetIds: number[] = [];
    /** While set, each playback rejects with it. */
    playbackError: Error | null = null;

    private resolvePlayback: (() => void) | null = null;

    get isPlaying(): boolean {
        return this.resolvePlayback !== null;
    }

    async playAsset(assetId: number, { signal }: { signal: AbortSignal }): Promise<void> {
        if (this.playbackError) throw this.playbackError;

        this.playedAssetIds.push(assetId);
        signal.addEventListener('abort', () => this.finishPlayback());
        await new Promise<void>((resolve) => (this.resolvePlayback = resolve));
    }

    finishPlayback(): void {
        this.resolvePlayback?.();
        this.resolvePlayback = null;
    }
}
