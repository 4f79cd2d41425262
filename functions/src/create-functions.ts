import type { CallableName } from '@/domain/schema';

import { requestCoachNote } from './coach/request-coach-note';
import { blockUser, unblockUser } from './community/blocks';
import {
    acceptFollowRequest,
    declineFollowRequest,
    handleFollowWrite,
    removeFollower,
} from './community/follows';
import { deleteComment, handleCommentWrite, handleReactionWrite } from './community/interactions';
import { markNotificationsRead } from './community/notifications';
import { reportContent } from './community/reports';
import { type Callable, createCallable } from './create-callable';
import { createTrigger, type Trigger } from './create-trigger';
import type { FunctionDependencies } from './dependencies';
import { createPlan } from './plans/create-plan';
import { editPlan } from './plans/edit-plan';
import { endPlan } from './plans/end-plan';
import { verifyPurchase } from './subscriptions/verify-purchase';
import { deleteWorkout } from './workouts/delete-workout';
import { handleWorkoutWrite } from './workouts/handle-workout-write';

interface Functions extends Record<CallableName, Callable> {
    handleWorkoutWrite: Trigger;
    handleFollowWrite: Trigger;
    handleReactionWrite: Trigger;
    handleCommentWrite: Trigger;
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
        acceptFollowRequest: createCallable('acceptFollowRequest', (userId, request) =>
            acceptFollowRequest(dependencies, userId, request),
        ),
        declineFollowRequest: createCallable('declineFollowRequest', (userId, request) =>
            declineFollowRequest(dependencies, userId, request),
        ),
        removeFollower: createCallable('removeFollower', (userId, request) =>
            removeFollower(dependencies, userId, request),
        ),
        deleteComment: createCallable('deleteComment', (userId, request) =>
            deleteComment(dependencies, userId, request),
        ),
        markNotificationsRead: createCallable('markNotificationsRead', (userId, request) =>
            markNotificationsRead(dependencies, userId, request),
        ),
        blockUser: createCallable('blockUser', (userId, request) =>
            blockUser(dependencies, userId, request),
        ),
        unblockUser: createCallable('unblockUser', (userId, request) =>
            unblockUser(dependencies, userId, request),
        ),
        reportContent: createCallable('reportContent', (userId, request) =>
            reportContent(dependencies, userId, request),
        ),
        handleWorkoutWrite: createTrigger('workouts/{workoutId}', (change) =>
            handleWorkoutWrite(dependencies, change),
        ),
        handleFollowWrite: createTrigger('follows/{followId}', (change) =>
            handleFollowWrite(dependencies, change),
        ),
        handleReactionWrite: createTrigger('workouts/{workoutId}/reactions/{userId}', (change) =>
            handleReactionWrite(dependencies, change),
        ),
        handleCommentWrite: createTrigger('workouts/{workoutId}/comments/{commentId}', (change) =>
            handleCommentWrite(dependencies, change),
        ),
    };
}
