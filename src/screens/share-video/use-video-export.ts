import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/use-runtime';
import { i18n } from '@/locale';
import { hideToast, showToast } from '@/stores/toast';

type Destination = 'library' | 'shareSheet';
type ExportStatus = 'idle' | 'recording' | 'saving' | 'denied' | 'failed';

interface VideoExport {
    status: ExportStatus;
    startExport(destination: Destination): Promise<void>;
    retryExport(): Promise<void>;
    deliverVideo(uri: string): void;
    reportFailure(): void;
    resetExport(): void;
}

export function useVideoExport(): VideoExport {
    const { video } = useServices();
    const [status, setStatus] = useState<ExportStatus>('idle');
    const [destination, setDestination] = useState<Destination>('library');
    const lastSaveRef = useRef<Promise<void>>(Promise.resolve());

    // The camera roll reads the temporary file until the save has settled.
    useEffect(
        () => () => void lastSaveRef.current.then(() => video.removeTemporaryVideos()),
        [video],
    );

    async function startExport(newDestination: Destination): Promise<void> {
        setDestination(newDestination);
        const isPermitted =
            newDestination === 'shareSheet' ||
            (await video.requestLibraryPermission().catch(() => false));
        // Android captures the window's pixels, so a toast would appear in the video.
        hideToast();
        setStatus(isPermitted ? 'recording' : 'denied');
    }

    function reportFailure(): void {
        setStatus('failed');
    }

    async function saveVideo(uri: string): Promise<void> {
        setStatus('saving');
        await video.saveToLibrary(uri);
        setStatus('idle');
        showToast(i18n.t('video.saved'));
    }

    function deliverVideo(uri: string): void {
        if (destination === 'library') {
            lastSaveRef.current = saveVideo(uri).catch(reportFailure);
        } else {
            setStatus('idle');
            video.shareVideo(uri).catch(reportFailure);
        }
    }

    return {
        status,
        startExport,
        retryExport: () => startExport(destination),
        deliverVideo,
        reportFailure,
        resetExport: () => setStatus('idle'),
    };
}
