import { Directory, File, Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { type ReactElement, useImperativeHandle } from 'react';
import { RecordingView, useViewRecorder } from 'react-native-view-recorder';

import type { CaptureViewProps, VideoService } from '.';

function getVideoDirectory(): Directory {
    return new Directory(Paths.cache, 'videos');
}

function removeTemporaryVideos(): void {
    const directory = getVideoDirectory();
    if (directory.exists) directory.delete();
}

function CaptureView({ ref, children }: CaptureViewProps): ReactElement {
    const recorder = useViewRecorder();
    // Auto-lock would move the app to the background, which aborts the export.
    useKeepAwake();

    useImperativeHandle(ref, () => ({
        async recordVideo({ widthPx, heightPx, framesPerSecond, frameCount, signal, renderFrame }) {
            removeTemporaryVideos();
            getVideoDirectory().create();
            const { uri } = new File(getVideoDirectory(), 'unweary-workout.mp4');
            await recorder.record({
                // The library takes a path, not a URI.
                output: decodeURI(uri.replace('file://', '')),
                codec: 'h264',
                width: widthPx,
                height: heightPx,
                fps: framesPerSecond,
                totalFrames: frameCount,
                signal,
                onFrame: ({ frameIndex }) => renderFrame(frameIndex),
            });
            return uri;
        },
    }));

    return <RecordingView sessionId={recorder.sessionId}>{children}</RecordingView>;
}

export function createVideoAdapter(): VideoService {
    return {
        CaptureView,
        requestLibraryPermission: async () => (await requestPermissionsAsync(true, [])).granted,
        async saveToLibrary(uri) {
            await Asset.create(uri);
        },
        shareVideo: (uri) => shareAsync(uri, { mimeType: 'video/mp4' }),
        removeTemporaryVideos,
    };
}
