import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { NotFound } from '@/components/feedback/not-found';
import { Card } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/headers';
import { ListGroup, ListRow } from '@/components/layout/list';
import { Metric, MetricRow } from '@/components/layout/metric';
import { Screen } from '@/components/layout/screen';
import { SectionHeader } from '@/components/layout/section-header';
import { SegmentChart } from '@/components/plan/segment-chart';
import { StatusLabel } from '@/components/plan/status-label';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { StoredWorkoutRow } from '@/components/workout/workout-row';
import { formatLocalDate } from '@/domain/dates';
import { estimateSession } from '@/domain/plan';
import { getStartableSession } from '@/domain/plan-schedule';
import type { Segment, Sport } from '@/domain/schema';
import { usePlanSchedule } from '@/hooks/use-plan';
import { useSettings } from '@/hooks/use-settings';
import { describeTotalDistance, joinDetails } from '@/locale/measurements';
import {
    formatEffort,
    formatSegmentLength,
    formatTargetRange,
    getSegmentName,
    getSessionPurpose,
    getSessionTitle,
} from '@/locale/plan-sessions';
import { describePlannedDuration } from '@/locale/plan-summaries';

import { FrozenBanner } from '../components/frozen-banner';
import { PlanGate } from '../components/plan-gate';
import type { ScheduleDayProps } from '../components/swap-sheet';
import { DayActions } from './day-actions';

function ProfileCard({ segments }: { segments: Segment[] }): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { durationSec, distanceM } = estimateSession(segments);

    return (
        <Card>
            <MetricRow>
                <Metric
                    label={t('workout.metric.time')}
                    measurement={describePlannedDuration(durationSec)}
                />
                <Metric
                    label={t('workout.metric.distance')}
                    measurement={describeTotalDistance(distanceM, units)}
                />
                <Metric
                    label={t('plans.day.segments')}
                    measurement={{ value: String(segments.length) }}
                />
            </MetricRow>
            <SegmentChart segments={segments} height={64} color="accent" />
        </Card>
    );
}

function SegmentList({ segments, sport }: { segments: Segment[]; sport: Sport }): ReactElement {
    const { units } = useSettings();

    return (
        <ListGroup>
            {segments.map((segment, index) => (
                <ListRow
                    key={index}
                    label={getSegmentName(segments, index, sport)}
                    description={joinDetails([
                        formatTargetRange(segment, sport, units),
                        ...(sport === 'ride' ? [formatEffort(segment)] : []),
                    ])}
                    accessory={
                        <Text variant="bodyStrong">{formatSegmentLength(segment, units)}</Text>
                    }
                />
            ))}
        </ListGroup>
    );
}

function PlanDay({ schedule, day }: ScheduleDayProps): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { plan, today, isFrozen, weekCount } = schedule;

    return (
        <Screen
            header={<StackHeader title={t('plans.weekOfTotal', { week: day.week, weekCount })} />}
            footer={
                getStartableSession(schedule) === day && (
                    <Button
                        label={t('plans.day.start')}
                        variant="accent"
                        onPress={() => router.navigate('/record')}
                    />
                )
            }
        >
            <Column gap={1}>
                <Row justify="space-between">
                    <Text variant="caption" color="textMuted">
                        {formatLocalDate(day.date, 'dddd, MMM D')}
                    </Text>
                    <StatusLabel status={day.currentStatus} />
                </Row>
                <Text role="heading" variant="title">
                    {getSessionTitle(day, plan.sport, units)}
                </Text>
                <Text color="textMuted">
                    {day.currentStatus === 'missed'
                        ? t('plans.day.missed')
                        : getSessionPurpose(day, plan.sport)}
                </Text>
            </Column>
            {isFrozen && <FrozenBanner plan={plan} />}
            {day.workoutId !== null && <StoredWorkoutRow workoutId={day.workoutId} today={today} />}
            <ProfileCard segments={day.segments} />
            {!isFrozen && day.status !== 'done' && <DayActions schedule={schedule} day={day} />}
            <SectionHeader title={t('plans.day.segments')} />
            <SegmentList segments={day.segments} sport={plan.sport} />
        </Screen>
    );
}

export function PlanDayScreen(): ReactElement {
    const { t } = useTranslation();
    const { planWorkoutId } = useLocalSearchParams<{ planWorkoutId: string }>();
    const schedule = usePlanSchedule();
    const day = schedule?.days.find(({ id, kind }) => id === planWorkoutId && kind !== 'rest');

    return (
        <PlanGate allowsFrozenPlan>
            {schedule && day ? (
                <PlanDay schedule={schedule} day={day} />
            ) : (
                <NotFound
                    title={t('plans.day.notFound.title')}
                    message={t('plans.day.notFound.message')}
                />
            )}
        </PlanGate>
    );
}
