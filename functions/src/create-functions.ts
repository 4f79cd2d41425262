import { onDocumentCreated } from 'firebase-functions/firestore';

import type { CallableName } from '@/domain/schema';

import { requestCoachNote } from './coach/request-coach-note';
import { type Callable, createCallable } from './create-callable';
import type { FunctionDependencies } from './dependencies';
import { createPlan } from './plans/create-plan';
import { editPlan } from './plans/edit-plan';
import { endPlan } from './plans/end-plan';
import { linkCreatedWorkout } from './plans/workout-links';
import { verifyPurchase } from './subscriptions/verify-purchase';
import { deleteWorkout } from './workouts/delete-workout';

const WORKOUT_PATH = 'workouts/{workoutId}';

interface Functions extends Record<CallableName, Callable> {
    linkPlanWorkout: ReturnType<typeof onDocumentCreated<typeof WORKOUT_PATH>>;
}

/** The functions that both entry points export. */
export function createFunctions(dependencies: FunctionDependencies): Functions {
    return {
        deleteWorkout: createCallable('deleteWorkout', (userId, { workoutId }) =>
            deleteWorkout(dependencies, userId, workoutId),
        ),
        verifyPurchase: createCallable('verifyPurchase', (userId, { signedTransaction }) =>
            verifyPurchase(dependencies, userId, signedTransaction),
        ),
        createPlan: createCallable('createPlan', (userId, request) =>
            createPlan(dependencies, userId, request),
        ),
        editPlan: createCallable('editPlan', (userId, request) =>
            editPlan(dependencies, userId, request),
        ),
        endPlan: createCallable('endPlan', (userId, request) =>
            endPlan(dependencies, userId, request),
        ),
        requestCoachNote: createCallable('requestCoachNote', (userId, request) =>
            requestCoachNote(dependencies, userId, request),
        ),
        linkPlanWorkout: onDocumentCreated({ document: WORKOUT_PATH, retry: true }, ({ data }) =>
            linkCreatedWorkout(dependencies, data?.data()),
        ),
    };
}
