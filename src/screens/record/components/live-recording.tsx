import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/banner';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import type { Recording } from '@/recording';

import { LiveMetrics } from './live-metrics';
import { LiveRoute } from './live-route';
import { type RecordingActions, RecordingControls } from './recording-controls';

/** The first fix can take a few seconds, which is not worth a warning. */
const FIRST_FIX_TIMEOUT_SEC = 10;

export interface RecordingViewProps {
    recording: Recording;
    actions: RecordingActions;
}

export function LiveRecording({ recording, actions }: RecordingViewProps): ReactElement {
    const { t } = useTranslation();
    const isPaused = recording.status === 'paused';
    const hasLostGps =
        !isPaused && !recording.hasGpsSignal && recording.stats.durationSec > FIRST_FIX_TIMEOUT_SEC;

    return (
        <Screen
            hasRecordingBar={false}
            header={
                <StackHeader
                    title={
                        isPaused ? t('record.status.paused') : t(`workout.type.${recording.type}`)
                    }
                    backButton="minimize"
                />
            }
            footer={<RecordingControls isPaused={isPaused} actions={actions} />}
        >
            {recording.hasStorageError && <Banner message={t('record.storageError')} />}
            {hasLostGps && <Banner icon={LocateOff} message={t('record.gps.lost')} />}
            <LiveMetrics recording={recording} />
            <LiveRoute />
        </Screen>
    );
}
