import type { ReactElement } from 'react';

import { ListCell } from '@/components/layout/list-cell';
import { SectionHeader } from '@/components/layout/section-header';
import { WorkoutRow } from '@/components/workout/workout-row';
import type { LocalDate } from '@/domain/dates';
import { computeTotals, type TrainingWeek } from '@/domain/history';
import { useSettings } from '@/hooks/use-settings';
import { useStoredWorkout } from '@/hooks/use-workouts';
import { formatWeekRange } from '@/locale/dates';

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
            title={formatWeekRange(startDate, today)}
            caption={formatTotals(computeTotals(workouts), workouts[0].type, units)}
        />
    );
}

/** The list holds summaries only; a workout is read when its row becomes visible. */
function StoredWorkoutRow({
    workoutId,
    today,
}: {
    workoutId: string;
    today: LocalDate;
}): ReactElement | null {
    const workout = useStoredWorkout(workoutId);

    return workout && <WorkoutRow workout={workout} today={today} />;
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
