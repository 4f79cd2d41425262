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
import { useRecording } from '@/hooks/use-recorder';

import { AudioCuesButton } from './audio-cues-button';
import { MainMetric, MetricGrid } from './live-metrics';
import { LiveRoute } from './live-route';
import { PaceGauge } from './pace-gauge';
import { type RecordingActions, RecordingControls, RoundControl } from './recording-controls';
import { SegmentCard } from './segment-card';

/** The first fix can take a few seconds, which is not worth a warning. */
const FIRST_FIX_TIMEOUT_SEC = 10;

function RecordingWarnings(): ReactElement {
    const { t } = useTranslation();
    const hasStorageError = useRecording((recording) => recording.hasStorageError);
    const hasLostGps = useRecording(
        ({ status, hasGpsSignal, stats }) =>
            status === 'recording' && !hasGpsSignal && stats.durationSec > FIRST_FIX_TIMEOUT_SEC,
    );

    return (
        <>
            {hasStorageError && <Banner message={t('record.storageError')} />}
            {hasLostGps && <Banner icon={LocateOff} message={t('record.gps.lost')} />}
        </>
    );
}

export function LiveRecording({ actions }: { actions: RecordingActions }): ReactElement {
    const { t } = useTranslation();
    const [showsRoute, setShowsRoute] = useState(false);
    const { type, isPaused, segments, segmentIndex } = useRecording(
        ({ type, status, guidance }) => ({
            type,
            isPaused: status === 'paused',
            segments: guidance?.segments,
            segmentIndex: guidance?.segmentIndex ?? 0,
        }),
    );
    const isGuided = segments !== undefined;
    const segment = segments?.at(segmentIndex);

    return (
        <Screen
            hasRecordingBar={false}
            header={
                <StackHeader
                    title={isPaused ? t('record.status.paused') : t(`workout.type.${type}`)}
                    backButton="minimize"
                    action={<AudioCuesButton />}
                />
            }
            footer={
                <RecordingControls
                    isPaused={isPaused}
                    actions={actions}
                    leftControl={
                        isGuided && (
                            <RoundControl
                                label={t(showsRoute ? 'record.showPace' : 'record.showRoute')}
                                icon={showsRoute ? Gauge : Route}
                                onPress={() => setShowsRoute(!showsRoute)}
                            />
                        )
                    }
                    rightControl={
                        segment && (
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
            <RecordingWarnings />
            {isGuided && (
                <SegmentCard
                    segments={segments}
                    segmentIndex={segmentIndex}
                    sport={getSport(type)}
                />
            )}
            {isGuided && showsRoute ? (
                <LiveRoute />
            ) : (
                <Column justify="center" style={isGuided && styles.guidedMetric}>
                    <MainMetric />
                    {segment && segment.effort !== 'walk' && <PaceGauge segment={segment} />}
                </Column>
            )}
            <MetricGrid />
            {!isGuided && <LiveRoute />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    guidedMetric: { flexGrow: 1 },
});
