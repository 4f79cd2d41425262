import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { ScreenFrame } from '@/components/layout/screen';
import { Column, Row } from '@/components/primitives/stack';
import { loadMediaUrl } from '@/crud/media';
import { useAndroidBackHandler } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-runtime';
import { useSession } from '@/hooks/use-session';
import type { VideoCapture } from '@/services/video';

import { VIDEO_DURATION_SEC, type VideoContent } from '../video-content';
import { VideoFrame } from './video-frame';

const FORMAT = { widthPx: 1080, heightPx: 1920, framesPerSecond: 30 };
const FRAME_COUNT = VIDEO_DURATION_SEC * FORMAT.framesPerSecond;
const CONTROLS_HEIGHT = 64;
/** Lets the native view attach and the background photo decode before the first frame. */
const START_DELAY_MS = 300;

interface VideoRecordingProps {
    content: VideoContent;
    onSuccess(uri: string): void;
    onError(): void;
    onCancel(): void;
}

/** Records on mount and aborts on unmount. The controls stay outside the captured area. */
export function VideoRecording({
    content,
    onSuccess,
    onError,
    onCancel,
}: VideoRecordingProps): ReactElement {
    const { t } = useTranslation();
    const { system, video } = useServices();
    const session = useSession();
    const { backgroundPath } = content;
    const { width, height } = useWindowDimensions();
    const { insets } = useUnistyles().rt;
    const captureRef = useRef<VideoCapture>(null);
    const [frame, setFrame] = useState<{ index: number; onRendered?(): void }>({ index: 0 });
    const progress = frame.index / (FRAME_COUNT - 1);
    const reportResult = useEffectEvent((uri: string | undefined) =>
        uri ? onSuccess(uri) : onError(),
    );

    useAndroidBackHandler(onCancel);
    useEffect(() => frame.onRendered?.(), [frame]);
    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;

        function renderFrame(index: number): Promise<void> {
            return new Promise((resolve) => {
                // After an unmount no frame renders, and the recorder must still reach its cleanup.
                signal.onabort = () => resolve();
                setFrame({ index, onRendered: resolve });
            });
        }

        async function recordVideo(): Promise<string | undefined> {
            if (backgroundPath !== null) await loadMediaUrl(session, backgroundPath);
            await new Promise((resolve) => setTimeout(resolve, START_DELAY_MS));
            const options = { ...FORMAT, frameCount: FRAME_COUNT, signal, renderFrame };
            return captureRef.current?.recordVideo(options);
        }

        function finishRecording(uri?: string): void {
            if (signal.aborted) return;
            controller.abort();
            reportResult(uri);
        }

        recordVideo().then(finishRecording, () => finishRecording());
        // In the background, Android's PixelCopy has no window surface and iOS stops the encoder.
        const unwatchBackground = system.watchBackground(() => finishRecording());

        return () => {
            unwatchBackground();
            controller.abort();
        };
    }, [backgroundPath, session, system]);

    return (
        <ScreenFrame hasRecordingBar={false}>
            <Column isFlexible align="center" justify="center">
                <video.CaptureView ref={captureRef}>
                    <VideoFrame
                        content={content}
                        progress={progress}
                        maxSize={{
                            width,
                            height: height - insets.top - insets.bottom - CONTROLS_HEIGHT,
                        }}
                    />
                </video.CaptureView>
            </Column>
            <Row gap={3} style={styles.controls}>
                <Column isFlexible>
                    <ProgressBar label={t('video.progress')} fraction={progress} />
                </Column>
                <PillButton label={t('common.cancel')} onPress={onCancel} />
            </Row>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    controls: { paddingHorizontal: theme.getSpacing(4) },
}));
