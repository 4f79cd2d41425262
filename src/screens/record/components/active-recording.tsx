import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { useRecording } from '@/hooks/use-recorder';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { formatDistanceAndTime } from '@/locale/measurements';
import { showToast } from '@/stores/toast';

import type { LocationGuard } from '../hooks/use-location-guard';
import { InterruptedRecording } from './interrupted-recording';
import { LiveRecording } from './live-recording';
import type { RecordingActions } from './recording-controls';

function DiscardSheet({ type, onClose }: { type: string; onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const { recorder } = useSession();
    const { units } = useSettings();
    const details = useRecording(({ stats }) => formatDistanceAndTime(stats, units));

    return (
        <ConfirmSheet
            title={t('record.discardSheet.title', { type })}
            message={t('record.discardSheet.message', { details })}
            confirmLabel={t('record.discardSheet.confirm', { type })}
            cancelLabel={t('record.discardSheet.cancel')}
            isDestructive
            onConfirm={() => recorder.discardRecording()}
            onClose={onClose}
        />
    );
}

interface ActiveRecordingProps {
    locationGuard: LocationGuard;
    onSaved(workoutId: string, isPlanWorkout: boolean): void;
}

export function ActiveRecording({ locationGuard, onSaved }: ActiveRecordingProps): ReactElement {
    const { t } = useTranslation();
    const { recorder, services } = useSession();
    const { units } = useSettings();
    const [openSheet, setOpenSheet] = useState<'discard' | 'tooShort' | null>(null);
    const type = useRecording((recording) => t(`workout.typeNoun.${recording.type}`));
    const isInterrupted = useRecording(({ status }) => status === 'interrupted');
    const isPlanWorkout = useRecording(({ planWorkoutId }) => planWorkoutId !== null);

    const actions: RecordingActions = {
        pauseRecording() {
            services.haptics.playPattern('impact');
            recorder.pauseRecording();
        },
        resumeRecording() {
            locationGuard.requireLocation(() => {
                services.haptics.playPattern('impact');
                recorder.resumeRecording().catch(() => showToast(t('record.startFailed')));
            });
        },
        finishRecording() {
            try {
                const result = recorder.finishRecording();
                if (result.outcome === 'tooShort') setOpenSheet('tooShort');
                if (result.outcome !== 'saved') return;
                services.haptics.playPattern('success');
                onSaved(result.workoutId, isPlanWorkout);
            } catch {
                showToast(t('errors.saveFailed'));
            }
        },
        skipSegment: () => recorder.skipSegment(),
        requestDiscard: () => setOpenSheet('discard'),
    };

    return (
        <>
            {isInterrupted ? (
                <InterruptedRecording actions={actions} />
            ) : (
                <LiveRecording actions={actions} />
            )}
            {openSheet === 'discard' && (
                <DiscardSheet type={type} onClose={() => setOpenSheet(null)} />
            )}
            {openSheet === 'tooShort' && (
                <ConfirmSheet
                    title={t('record.tooShort.title')}
                    message={t('record.tooShort.message', {
                        distance: t(`record.tooShort.minimumDistance.${units}`),
                    })}
                    confirmLabel={t('record.tooShort.resume')}
                    cancelLabel={t('record.discardSheet.confirm', { type })}
                    onConfirm={actions.resumeRecording}
                    onCancel={() => recorder.discardRecording()}
                    onClose={() => setOpenSheet(null)}
                />
            )}
        </>
    );
}
