import type { ReactElement } from 'react';

import { ListCell } from '@/components/layout/list-cell';
import { SectionHeader } from '@/components/layout/section-header';
import { StoredWorkoutRow } from '@/components/workout/workout-row';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/dates';
import { computeTotals, type TrainingWeek } from '@/domain/history';
import { useSettings } from '@/hooks/use-settings';
import { formatDateRange } from '@/locale/dates';

import { formatTotals } from '../format-totals';
import type { HistoryItem } from '../hooks/use-training-history';

function WeekHeader({
    week: { startDate, workouts },
    today,
}: {
    week: TrainingWeek;
    today: LocalDate;
}): ReactElement {
    const { units } = useSettings();

    return (
        <SectionHeader
            title={formatDateRange(startDate, addDays(startDate, DAYS_PER_WEEK - 1), today)}
            caption={formatTotals(computeTotals(workouts), workouts[0].type, units)}
        />
    );
}

export function HistoryRow({ item, today }: { item: HistoryItem; today: LocalDate }): ReactElement {
    return (
        <ListCell>
            {'id' in item ? (
                <StoredWorkoutRow workoutId={item.id} today={today} />
            ) : (
                <WeekHeader week={item} today={today} />
            )}
        </ListCell>
    );
}
