import { useMemo, useState } from 'react';

import {
    groupIntoWeeks,
    listPersonalBests,
    type PersonalBest,
    type TrainingWeek,
} from '@/domain/history';
import type { WorkoutSummary, WorkoutType } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { useWorkoutSummaries } from '@/hooks/use-workouts';

/** A week's header, or one of its workouts. */
export type HistoryItem = TrainingWeek | WorkoutSummary;

interface TrainingHistory {
    type: WorkoutType;
    selectType(type: WorkoutType): void;
    weeks: TrainingWeek[];
    items: HistoryItem[];
    personalBests: PersonalBest[];
}

/** The history of one type: that of the latest workout until the user selects another. */
export function useTrainingHistory(): TrainingHistory {
    const { firstWeekday } = useSettings();
    const allWorkouts = useWorkoutSummaries();
    const [selectedType, selectType] = useState<WorkoutType | null>(null);
    const type = selectedType ?? allWorkouts.at(0)?.type ?? 'run';

    return useMemo(() => {
        const workouts = allWorkouts.filter((workout) => workout.type === type);
        const weeks = groupIntoWeeks(workouts, firstWeekday);
        return {
            type,
            selectType,
            weeks,
            items: weeks.flatMap((week) => [week, ...week.workouts]),
            personalBests: listPersonalBests(workouts, type),
        };
    }, [allWorkouts, type, firstWeekday]);
}
