import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Workout } from '@/domain/schema';
import { computeSpeedMps } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import {
    describeDistance,
    describeDuration,
    describeElevation,
    describeHeartRate,
    describePaceOrSpeed,
    getSpeedMetric,
} from '@/locale/measurements';

import { Grid } from '../layout/grid';
import { Metric } from '../layout/metric';

const MIN_THREE_COLUMN_WIDTH = 350;

export function StatGrid({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { width, fontScale } = useWindowDimensions();
    const speedMps = computeSpeedMps(workout.distanceM, workout.movingSec);

    return (
        <View style={styles.container}>
            <Grid columnCount={width / fontScale < MIN_THREE_COLUMN_WIDTH ? 2 : 3}>
                <Metric
                    label={t('workout.metric.distance')}
                    measurement={describeDistance(workout.distanceM, units)}
                />
                <Metric
                    label={t('workout.metric.movingTime')}
                    measurement={describeDuration(workout.movingSec)}
                />
                <Metric
                    label={t(`workout.average.${getSpeedMetric(workout.type)}`)}
                    measurement={describePaceOrSpeed(speedMps, workout.type, units)}
                />
                <Metric
                    label={t('workout.metric.elevationGain')}
                    measurement={describeElevation(workout.elevGainM, units)}
                />
                <Metric
                    label={t('workout.metric.totalTime')}
                    measurement={describeDuration(workout.durationSec)}
                />
                {workout.avgHr !== null && (
                    <Metric
                        label={t('workout.metric.avgHeartRate')}
                        measurement={describeHeartRate(workout.avgHr)}
                    />
                )}
            </Grid>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { padding: theme.getSpacing(1) },
}));
