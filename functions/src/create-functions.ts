import type { CallableName } from '@/domain/schema';

import { type Callable, createCallable } from './create-callable';
import type { FunctionDependencies } from './dependencies';
import { deleteWorkout } from './workouts/delete-workout';

export function createFunctions(
    dependencies: FunctionDependencies,
): Record<CallableName, Callable> {
    return {
        deleteWorkout: createCallable('deleteWorkout', (userId, { workoutId }) =>
            deleteWorkout(dependencies, userId, workoutId),
        ),
    };
}
