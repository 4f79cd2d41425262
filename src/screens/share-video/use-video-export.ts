import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-runtime';
import { i18n } from '@/locale';
import { hideToast, showToast } from '@/stores/toast';

type Destination = 'library' | 'shareSheet';
type ExportStatus = 'idle' | 'recording' | 'denied' | 'failed';

interface VideoExport {
    status: ExportStatus;
    startExport(destination: Destination): Promise<void>;
    retryExport(): Promise<void>;
    deliverVideo(uri: string): Promise<void>;
    reportFailure(): void;
    resetExport(): void;
}

export function useVideoExport(): VideoExport {
    const { video } = useServices();
    const [status, setStatus] = useState<ExportStatus>('idle');
    const [destination, setDestination] = useState<Destination>('library');

    useEffect(() => () => video.removeTemporaryVideos(), [video]);

    async function startExport(newDestination: Destination): Promise<void> {
        setDestination(newDestination);
        const isPermitted =
            newDestination === 'shareSheet' ||
            (await video.requestLibraryPermission().catch(() => false));
        // Android captures the window's pixels, so a toast would appear in the video.
        hideToast();
        setStatus(isPermitted ? 'recording' : 'denied');
    }

    async function deliverVideo(uri: string): Promise<void> {
        setStatus('idle');
        try {
            if (destination === 'shareSheet') return await video.shareVideo(uri);
            await video.saveToLibrary(uri);
            showToast(i18n.t('video.saved'));
        } catch {
            setStatus('failed');
        }
    }

    return {
        status,
        startExport,
        retryExport: () => startExport(destination),
        deliverVideo,
        reportFailure: () => setStatus('failed'),
        resetExport: () => setStatus('idle'),
    };
}
