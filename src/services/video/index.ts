import type { ComponentType, ReactNode, Ref } from 'react';

export interface VideoOptions {
    widthPx: number;
    heightPx: number;
    framesPerSecond: number;
    frameCount: number;
    signal: AbortSignal;
    /** Resolves when the view shows the frame. */
    renderFrame(frameIndex: number): Promise<void>;
}

export interface VideoCapture {
    /** Resolves to the URI of a temporary H.264 MP4. Rejects if it fails or `signal` is aborted. */
    recordVideo(options: VideoOptions): Promise<string>;
}

export interface CaptureViewProps {
    ref: Ref<VideoCapture>;
    children: ReactNode;
}

export interface VideoService {
    /** While it records, it must be fully visible, uncovered and without rounded clipping. */
    CaptureView: ComponentType<CaptureViewProps>;
    /** Asks only for permission to add to the camera roll. */
    requestLibraryPermission(): Promise<boolean>;
    saveToLibrary(uri: string): Promise<void>;
    shareVideo(uri: string): Promise<void>;
    removeTemporaryVideos(): void;
}
