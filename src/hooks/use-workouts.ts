import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
    type DateRange,
    deleteWorkout,
    getHistoryOverview,
    getReadableWorkout,
    listLatestWorkouts,
    listTrainingWeeks,
    listWorkoutSummaries,
    loadTrack,
    type TrainingWeekOptions,
    updateWorkout,
} from '@/crud/workout';
import type { HistoryOverview, TrainingWeek } from '@/domain/history';
import type { Workout, WorkoutPatch, WorkoutSummary, WorkoutType } from '@/domain/schema';
import { analyzeTrack, type TrackAnalysis } from '@/domain/track';
import { workoutFormat, workoutIndexFormat } from '@/storage/formats';

import { useLocalMutation, useLocalQuery } from './use-local-query';
import { useSession, useSyncState } from './use-session';

export function useStoredWorkout(workoutId: string): Workout | null {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['workout', workoutId],
        formats: [workoutFormat],
        readData: () => getReadableWorkout(session, workoutId),
    });
}

export function useLatestWorkouts(count: number): Workout[] {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['latestWorkouts', count],
        formats: [workoutFormat, workoutIndexFormat],
        readData: () => listLatestWorkouts(session, count),
    });
}

/** Newest first. */
export function useWorkoutSummaries(dateRange: DateRange): WorkoutSummary[] {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['workoutSummaries', dateRange],
        formats: [workoutIndexFormat],
        readData: () => listWorkoutSummaries(session, dateRange),
    });
}

export function useHistoryOverview(type: WorkoutType): HistoryOverview {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['historyOverview', type],
        formats: [workoutIndexFormat],
        readData: () => getHistoryOverview(session, type),
    });
}

export function useTrainingWeeks(options: TrainingWeekOptions): TrainingWeek[] {
    const session = useSession();

    return useLocalQuery({
        queryKey: ['trainingWeeks', options],
        formats: [workoutIndexFormat],
        readData: () => listTrainingWeeks(session, options),
    });
}

/** Downloads the track if it is not on this device. */
export function useTrackAnalysisQuery({ id, type }: Workout): UseQueryResult<TrackAnalysis> {
    const session = useSession();

    return useQuery({
        queryKey: ['trackAnalysis', id],
        queryFn: async () => analyzeTrack(await loadTrack(session, id), type),
        staleTime: Infinity,
        structuralSharing: false,
    });
}

export function useIsWorkoutPending(workoutId: string): boolean {
    return useSyncState(
        ({ pendingWorkoutIds, refusedEntries }) =>
            pendingWorkoutIds.includes(workoutId) ||
            refusedEntries.some((entry) => entry.workoutId === workoutId),
    );
}

export function useUpdateWorkoutMutation(
    workoutId: string,
): UseMutationResult<void, Error, WorkoutPatch> {
    const session = useSession();

    return useLocalMutation((patch: WorkoutPatch) => updateWorkout(session, workoutId, patch));
}

export function useDeleteWorkoutMutation(workoutId: string): UseMutationResult<void, Error, void> {
    const session = useSession();

    return useLocalMutation(() => deleteWorkout(session, workoutId));
}
