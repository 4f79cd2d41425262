import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/overlays/confirm-sheet';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { formatDistanceAndTime } from '@/locale/measurements';
import type { Recording } from '@/recording';
import { showToast } from '@/stores/toast';

import type { LocationGuard } from '../hooks/use-location-guard';
import { InterruptedRecording } from './interrupted-recording';
import { LiveRecording } from './live-recording';
import type { RecordingActions } from './recording-controls';

interface ActiveRecordingProps {
    recording: Recording;
    locationGuard: LocationGuard;
    onSaved(workoutId: string): void;
}

export function ActiveRecording({
    recording,
    locationGuard,
    onSaved,
}: ActiveRecordingProps): ReactElement {
    const { t } = useTranslation();
    const { recorder, services } = useSession();
    const { units } = useSettings();
    const [openSheet, setOpenSheet] = useState<'discard' | 'tooShort' | null>(null);
    const type = t(`workout.typeNoun.${recording.type}`);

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
                onSaved(result.workoutId);
            } catch {
                showToast(t('errors.saveFailed'));
            }
        },
        skipSegment: () => recorder.skipSegment(),
        requestDiscard: () => setOpenSheet('discard'),
    };

    return (
        <>
            {recording.status === 'interrupted' ? (
                <InterruptedRecording recording={recording} actions={actions} />
            ) : (
                <LiveRecording recording={recording} actions={actions} />
            )}
            {openSheet === 'discard' && (
                <ConfirmSheet
                    title={t('record.discardSheet.title', { type })}
                    message={t('record.discardSheet.message', {
                        details: formatDistanceAndTime(recording.stats, units),
                    })}
                    confirmLabel={t('record.discardSheet.confirm', { type })}
                    cancelLabel={t('record.discardSheet.cancel')}
                    isDestructive
                    onConfirm={() => recorder.discardRecording()}
                    onClose={() => setOpenSheet(null)}
                />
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
