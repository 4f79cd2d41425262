import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { BarChart } from '@/components/charts/bar-chart';
import { Card } from '@/components/layout/card';
import { Metric, MetricRow } from '@/components/layout/metric';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { formatLocalDate, getWeekStartDate, type LocalDate } from '@/domain/dates';
import { computeTotals, listRecentWeeks, type Totals, type TrainingWeek } from '@/domain/history';
import type { WorkoutType } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import {
    describeTotalDistance,
    describeTotalDuration,
    formatDistanceList,
} from '@/locale/measurements';

import { formatTotals } from '../format-totals';

const WEEK_COUNT = 12;

interface TotalsCardProps {
    type: WorkoutType;
    weeks: TrainingWeek[];
    allTimeTotals: Totals;
    today: LocalDate;
}

export function TotalsCard({ type, weeks, allTimeTotals, today }: TotalsCardProps): ReactElement {
    const { t } = useTranslation();
    const { units, firstWeekday } = useSettings();
    const recentWeeks = listRecentWeeks(weeks, getWeekStartDate(today, firstWeekday), WEEK_COUNT);
    const recentTotals = computeTotals(recentWeeks.flatMap(({ workouts }) => workouts));
    const distancesM = recentWeeks.map(({ workouts }) => computeTotals(workouts).distanceM);
    const axisDates = [recentWeeks[0].startDate, recentWeeks[WEEK_COUNT / 2].startDate, today];

    return (
        <Card>
            <MetricRow>
                <Metric
                    label={t('you.recentWeeks', { count: WEEK_COUNT })}
                    measurement={describeTotalDistance(recentTotals.distanceM, units)}
                />
                <Metric
                    label={t('workout.metric.time')}
                    measurement={describeTotalDuration(recentTotals.movingSec)}
                />
                <Metric
                    label={t(`you.typePlural.${type}`)}
                    measurement={{ value: String(recentTotals.workoutCount) }}
                />
            </MetricRow>
            <BarChart
                values={distancesM}
                highlightedIndex={WEEK_COUNT - 1}
                height={96}
                label={t('you.chartLabel', {
                    distances: formatDistanceList(distancesM, units),
                })}
            />
            <Row aria-hidden justify="space-between">
                {axisDates.map((date) => (
                    <Text key={date} variant="caption" color="textMuted">
                        {formatLocalDate(date, 'MMM')}
                    </Text>
                ))}
            </Row>
            <Row justify="space-between" style={styles.allTime}>
                <Text variant="caption" color="textMuted">
                    {t('you.allTime')}
                </Text>
                <Text variant="captionStrong">{formatTotals(allTimeTotals, type, units)}</Text>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    allTime: {
        flexWrap: 'wrap',
        columnGap: theme.getSpacing(3),
        paddingTop: theme.getSpacing(3),
        borderTopWidth: 1,
        borderTopColor: theme.colors.surfaceRaised,
    },
}));
