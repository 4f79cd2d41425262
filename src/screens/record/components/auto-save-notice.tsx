import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { useRecorderState } from '@/hooks/use-recorder';
import { useSession } from '@/hooks/use-session';

/** Tells the user, on any screen, that the duration limit stopped and saved a recording. */
export function AutoSaveNotice(): ReactElement | null {
    const { t } = useTranslation();
    const { recorder } = useSession();
    const workoutId = useRecorderState((state) => state.autoSavedWorkoutId);
    if (workoutId === null) return null;

    function openSummary(): void {
        if (router.canDismiss()) router.dismissAll();
        router.navigate(`/workout/${workoutId}`);
    }

    return (
        <ConfirmSheet
            title={t('record.autoSaved.title')}
            message={t('record.autoSaved.message')}
            confirmLabel={t('record.autoSaved.open')}
            cancelLabel={t('common.close')}
            onConfirm={openSummary}
            onClose={() => recorder.acknowledgeAutoSave()}
        />
    );
}
