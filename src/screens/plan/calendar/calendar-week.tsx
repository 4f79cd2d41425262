import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/card';
import { ListCell } from '@/components/layout/list-cell';
import { SectionHeader } from '@/components/layout/section-header';
import { VolumeChart } from '@/components/plan/volume-chart';
import { Column } from '@/components/primitives/stack';
import { computeWeeklyVolumes } from '@/domain/plan';
import { computePlannedDistanceM, listWeekDays, type PlanSchedule } from '@/domain/plan-schedule';
import { formatTotalDistance } from '@/domain/units';
import { useLinkedTotals } from '@/hooks/use-plan';
import { useSettings } from '@/hooks/use-settings';
import { formatDateRange } from '@/locale/dates';
import { describeTotalDistance, formatMeasurement, joinDetails } from '@/locale/measurements';

import { DayRow } from './day-row';

function CurrentWeekCard({
    schedule,
    plannedText,
}: {
    schedule: PlanSchedule;
    plannedText: string;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const { currentWeek: week, weekCount, days } = schedule;
    const { distanceM } = useLinkedTotals(listWeekDays(schedule, week));

    return (
        <Card>
            <SectionHeader
                title={t('plans.weekOfTotal', { week, weekCount })}
                caption={t('plans.calendar.progress', {
                    done: formatTotalDistance(distanceM, units),
                    plannedText,
                })}
            />
            <VolumeChart volumes={computeWeeklyVolumes(days)} highlightedWeek={week} />
        </Card>
    );
}

export function CalendarWeek({
    schedule,
    week,
}: {
    schedule: PlanSchedule;
    week: number;
}): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const days = listWeekDays(schedule, week);
    const plannedText = formatMeasurement(
        describeTotalDistance(computePlannedDistanceM(days), units),
    );
    const dates = formatDateRange(days[0].date, days[days.length - 1].date, schedule.today);

    return (
        <ListCell>
            {week === schedule.currentWeek ? (
                <CurrentWeekCard schedule={schedule} plannedText={plannedText} />
            ) : (
                <SectionHeader
                    title={t('plans.week', { week })}
                    caption={joinDetails([dates, plannedText])}
                />
            )}
            <Column gap={1.5}>
                {days.map((day) => (
                    <DayRow key={day.id} schedule={schedule} day={day} />
                ))}
            </Column>
        </ListCell>
    );
}
