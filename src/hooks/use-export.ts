import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ApiError } from '@/api';
import { exportAllWorkouts, type ExportProgress, exportWorkout } from '@/crud/workout';
import type { Workout } from '@/domain/schema';
import { i18n } from '@/locale';
import { showToast } from '@/stores/toast';

import { useSession } from './use-session';

function getErrorMessage(error: unknown): string {
    return i18n.t(
        error instanceof ApiError ? 'settings.export.downloadFailed' : 'errors.saveFailed',
    );
}

export function useExportWorkoutMutation(workout: Workout): UseMutationResult<void, Error, void> {
    const session = useSession();

    return useMutation({
        mutationFn: () => exportWorkout(session, workout),
        onError: (error) => showToast(getErrorMessage(error)),
    });
}

interface ArchiveExport {
    progress: ExportProgress | null;
    /** Set when the export has succeeded or failed. */
    resultMessage: string | null;
}

/** Starts the export on mount and cancels it on unmount. */
export function useArchiveExport(): ArchiveExport {
    const session = useSession();
    const [progress, setProgress] = useState<ExportProgress | null>(null);
    const [resultMessage, setResultMessage] = useState<string | null>(null);

    useEffect(() => {
        const controller = new AbortController();
        exportAllWorkouts(session, { signal: controller.signal, onProgress: setProgress }).then(
            () => setResultMessage(i18n.t('settings.export.complete')),
            (error: unknown) => setResultMessage(getErrorMessage(error)),
        );
        return () => controller.abort();
    }, [session]);

    return { progress, resultMessage };
}
