import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { type Size, useLayoutSize } from '@/hooks/use-layout-size';

import { VIDEO_DURATION_SEC, type VideoContent } from '../video-content';
import { VideoFrame } from './video-frame';

const FRAME_INTERVAL_MS = 40;

/** With Reduce Motion it shows the last frame. */
function LoopingFrame({
    content,
    maxSize,
}: {
    content: VideoContent;
    maxSize: Size;
}): ReactElement {
    const isForeground = useIsForeground();
    const isPlaying = !useReducedMotion() && isForeground;
    const [progress, setProgress] = useState(isPlaying ? 0 : 1);

    useEffect(() => {
        if (!isPlaying) return;
        const startMs = performance.now();
        const timer = setInterval(
            () => setProgress(((performance.now() - startMs) / 1000 / VIDEO_DURATION_SEC) % 1),
            FRAME_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, [isPlaying]);

    return <VideoFrame content={content} progress={progress} maxSize={maxSize} />;
}

export function VideoPreview({ content }: { content: VideoContent }): ReactElement {
    const { size, onLayout } = useLayoutSize();

    return (
        <View onLayout={onLayout} style={styles.area}>
            <View style={styles.preview}>
                {size && <LoopingFrame content={content} maxSize={size} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    area: {
        flexGrow: 1,
        minHeight: theme.getSpacing(60),
        alignItems: 'center',
        justifyContent: 'center',
    },
    preview: {
        position: 'absolute',
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: theme.colors.surfaceRaised,
        borderRadius: theme.radius.card,
    },
}));
