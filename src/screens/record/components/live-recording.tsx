import Gauge from 'lucide-react-native/icons/gauge';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Route from 'lucide-react-native/icons/route';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/feedback/banner';
import { StackHeader } from '@/components/layout/headers';
import { Screen } from '@/components/layout/screen';
import { Column } from '@/components/primitives/stack';
import { getSport } from '@/domain/schema';
import type { Recording } from '@/recording';

import { AudioCuesButton } from './audio-cues-button';
import { MainMetric, MetricGrid } from './live-metrics';
import { LiveRoute } from './live-route';
import { PaceGauge } from './pace-gauge';
import { type RecordingActions, RecordingControls, RoundControl } from './recording-controls';
import { SegmentCard } from './segment-card';

/** The first fix can take a few seconds, which is not worth a warning. */
const FIRST_FIX_TIMEOUT_SEC = 10;

export interface RecordingViewProps {
    recording: Recording;
    actions: RecordingActions;
}

export function LiveRecording({ recording, actions }: RecordingViewProps): ReactElement {
    const { t } = useTranslation();
    const [showsRoute, setShowsRoute] = useState(false);
    const { guidance } = recording;
    const canSkip = guidance !== null && guidance.segmentIndex < guidance.segments.length;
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
                    action={<AudioCuesButton />}
                />
            }
            footer={
                <RecordingControls
                    isPaused={isPaused}
                    actions={actions}
                    leftControl={
                        guidance && (
                            <RoundControl
                                label={t(showsRoute ? 'record.showPace' : 'record.showRoute')}
                                icon={showsRoute ? Gauge : Route}
                                onPress={() => setShowsRoute(!showsRoute)}
                            />
                        )
                    }
                    rightControl={
                        canSkip && (
                            <RoundControl
                                label={t('coaching.live.skip')}
                                icon={SkipForward}
                                onPress={actions.skipSegment}
                            />
                        )
                    }
                />
            }
        >
            {recording.hasStorageError && <Banner message={t('record.storageError')} />}
            {hasLostGps && <Banner icon={LocateOff} message={t('record.gps.lost')} />}
            {guidance && <SegmentCard guidance={guidance} sport={getSport(recording.type)} />}
            {guidance && showsRoute ? (
                <LiveRoute />
            ) : (
                <Column justify="center" style={guidance && styles.guidedMetric}>
                    <MainMetric recording={recording} />
                    {guidance && <PaceGauge guidance={guidance} />}
                </Column>
            )}
            <MetricGrid recording={recording} />
            {!guidance && <LiveRoute />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    guidedMetric: { flexGrow: 1 },
});
