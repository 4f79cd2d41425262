import { type ReactNode, useImperativeHandle } from 'react';

import type { CaptureViewProps, VideoOptions, VideoService } from '@/services/video';

const FRAME_STEP = 10;
const FRAME_DELAY_MS = 30;

function createCaptureView(
    recordVideo: (options: VideoOptions) => Promise<string>,
): VideoService['CaptureView'] {
    return function CaptureView({ ref, children }: CaptureViewProps): ReactNode {
        useImperativeHandle(ref, () => ({ recordVideo }));
        return children;
    };
}

/** Renders a sample of the frames and encodes none. */
export class FakeVideo implements VideoService {
    readonly CaptureView = createCaptureView((options) => this.recordVideo(options));
    readonly savedUris: string[] = [];
    readonly sharedUris: string[] = [];
    temporaryUris: string[] = [];
    hasLibraryPermission = true;
    /** A recording waits at this progress, from 0 to 1, so that a frame can be inspected. */
    holdProgress = Infinity;
    /** While set, each recording rejects with it. */
    recordingError: Error | null = null;

    async requestLibraryPermission(): Promise<boolean> {
        return this.hasLibraryPermission;
    }

    async saveToLibrary(uri: string): Promise<void> {
        this.savedUris.push(uri);
    }

    async shareVideo(uri: string): Promise<void> {
        this.sharedUris.push(uri);
    }

    removeTemporaryVideos(): void {
        this.temporaryUris = [];
    }

    private async recordVideo({
        widthPx,
        heightPx,
        framesPerSecond,
        frameCount,
        signal,
        renderFrame,
    }: VideoOptions): Promise<string> {
        const uri = `${widthPx}x${heightPx}-${framesPerSecond}fps-${frameCount / framesPerSecond}s.mp4`;
        this.temporaryUris = [uri];
        const lastIndex = frameCount - 1;
        let frameIndex = 0;
        while (frameIndex < lastIndex || this.holdProgress <= 1) {
            if (this.recordingError) throw this.recordingError;
            if (signal.aborted) throw new Error(`signal was aborted at frameIndex ${frameIndex}`);
            frameIndex = Math.min(
                frameIndex + FRAME_STEP,
                lastIndex,
                Math.round(this.holdProgress * lastIndex),
            );
            await renderFrame(frameIndex);
            await new Promise((resolve) => setTimeout(resolve, FRAME_DELAY_MS));
        }
        return uri;
    }
}
