import { useMemo, useState } from 'react';

import {
    listPersonalBests,
    type PersonalBest,
    type Totals,
    type TrainingWeek,
} from '@/domain/history';
import type { WorkoutSummary, WorkoutType } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { useHistoryOverview, useLatestWorkouts, useTrainingWeeks } from '@/hooks/use-workouts';

/** The first page must cover the 12 weeks of the chart. */
const MONTHS_PER_PAGE = 6;

/** A week's header, or one of its workouts. */
export type HistoryItem = TrainingWeek | WorkoutSummary;

interface TrainingHistory {
    type: WorkoutType;
    selectType(type: WorkoutType): void;
    allTimeTotals: Totals;
    personalBests: PersonalBest[];
    /** The weeks of the loaded pages. */
    weeks: TrainingWeek[];
    items: HistoryItem[];
    loadMore(): void;
}

/** The history of one type: that of the latest workout until the user selects another. */
export function useTrainingHistory(): TrainingHistory {
    const { firstWeekday } = useSettings();
    const latestWorkout = useLatestWorkouts(1).at(0);
    const [selectedType, setSelectedType] = useState<WorkoutType | null>(null);
    const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
    const type = selectedType ?? latestWorkout?.type ?? 'run';
    const { totals, bestWorkouts, months } = useHistoryOverview(type);
    const weeks = useTrainingWeeks({ type, firstWeekday, monthCount });
    const items = useMemo(() => weeks.flatMap((week) => [week, ...week.workouts]), [weeks]);

    return {
        type,
        selectType(newType) {
            setSelectedType(newType);
            setMonthCount(MONTHS_PER_PAGE);
        },
        allTimeTotals: totals,
        personalBests: listPersonalBests(bestWorkouts, type),
        weeks,
        items,
        loadMore() {
            if (monthCount < months.length) setMonthCount(monthCount + MONTHS_PER_PAGE);
        },
    };
}
