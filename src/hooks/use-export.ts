import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ApiError } from '@/api';
import { exportAllWorkouts, type ExportProgress, exportWorkout } from '@/crud/workout';
import type { Workout } from '@/domain/schema';
import { i18n } from '@/locale';
import { showToast } from '@/stores/toast';

import { useSession } from './use-session';

function showExportError(error: unknown): void {
    showToast(
        i18n.t(error instanceof ApiError ? 'settings.export.downloadFailed' : 'errors.saveFailed'),
    );
}

export function useExportWorkoutMutation(workout: Workout): UseMutationResult<void, Error, void> {
    const session = useSession();

    return useMutation<void>({
        mutationFn: () => exportWorkout(session, workout),
        onError: showExportError,
    });
}

interface ArchiveExport {
    isExporting: boolean;
    progress: ExportProgress | null;
    startExport(): void;
    cancelExport(): void;
}

/** Leaving the screen cancels the export. */
export function useArchiveExport(): ArchiveExport {
    const session = useSession();
    const [isExporting, setIsExporting] = useState(false);
    const [progress, setProgress] = useState<ExportProgress | null>(null);

    useEffect(() => {
        if (!isExporting) return;
        const controller = new AbortController();
        const { signal } = controller;
        exportAllWorkouts(session, { signal, onProgress: setProgress })
            .catch((error: unknown) => {
                if (!signal.aborted) showExportError(error);
            })
            .finally(() => {
                if (!signal.aborted) setIsExporting(false);
            });
        return () => controller.abort();
    }, [session, isExporting]);

    return {
        isExporting,
        progress,
        startExport: () => setIsExporting(true),
        cancelExport: () => setIsExporting(false),
    };
}
