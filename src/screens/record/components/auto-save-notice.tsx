import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { useRecorderState } from '@/hooks/use-recorder';
import { useSession } from '@/hooks/use-session';
import { useStoredWorkout } from '@/hooks/use-workouts';

import { openSavedWorkout } from '../open-saved-workout';

/** Tells the user, on any screen, that the duration limit stopped and saved a recording. */
export function AutoSaveNotice(): ReactElement | null {
    const { t } = useTranslation();
    const { recorder } = useSession();
    const workoutId = useRecorderState((state) => state.autoSavedWorkoutId);
    const workout = useStoredWorkout(workoutId ?? '');
    if (workoutId === null) return null;

    return (
        <ConfirmSheet
            title={t('record.autoSaved.title')}
            message={t('record.autoSaved.message')}
            confirmLabel={t('record.autoSaved.open')}
            cancelLabel={t('common.close')}
            onConfirm={() => openSavedWorkout(workoutId, Boolean(workout?.planWorkoutId))}
            onClose={() => recorder.acknowledgeAutoSave()}
        />
    );
}
