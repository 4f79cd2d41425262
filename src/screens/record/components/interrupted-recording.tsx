import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { StateMessage } from '@/components/feedback/state-message';
import { Grid } from '@/components/layout/grid';
import { StackHeader } from '@/components/layout/headers';
import { MetricCard } from '@/components/layout/metric';
import { Screen } from '@/components/layout/screen';
import { useRecording } from '@/hooks/use-recorder';
import { useSettings } from '@/hooks/use-settings';
import { describeDistance, describeDuration } from '@/locale/measurements';

import type { RecordingActions } from './recording-controls';

export function InterruptedRecording({ actions }: { actions: RecordingActions }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { type, stats } = useRecording((recording) => recording);

    return (
        <Screen
            hasRecordingBar={false}
            header={<StackHeader backButton="minimize" />}
            footer={
                <>
                    <Button
                        label={t('record.resume')}
                        variant="accent"
                        onPress={actions.resumeRecording}
                    />
                    <Button
                        label={t('record.interrupted.save')}
                        variant="secondary"
                        onPress={actions.finishRecording}
                    />
                    <Button
                        label={t('record.discard')}
                        variant="plain"
                        isCompact
                        onPress={actions.requestDiscard}
                    />
                </>
            }
        >
            <StateMessage
                icon={ShieldCheck}
                title={t('record.interrupted.title', { type: t(`workout.typeNoun.${type}`) })}
                message={t('record.interrupted.message')}
            >
                <Grid columnCount={2}>
                    <MetricCard
                        label={t('workout.metric.distance')}
                        measurement={describeDistance(stats.distanceM, units)}
                    />
                    <MetricCard
                        label={t('workout.metric.time')}
                        measurement={describeDuration(stats.durationSec)}
                    />
                </Grid>
            </StateMessage>
        </Screen>
    );
}
