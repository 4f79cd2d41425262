import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import type { CallableName } from '@/domain/schema';

import { deleteAccount } from './account-deletion/delete-account';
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
import { type Callable, createCallableFactory } from './create-callable';
import { createTrigger, type Trigger } from './create-trigger';
import type { FunctionDependencies, SecretOptions } from './dependencies';
import { createPlan } from './plans/create-plan';
import { editPlan } from './plans/edit-plan';
import { endPlan } from './plans/end-plan';
import {
    completeStravaAuthorization,
    disconnectStrava,
    startStravaAuthorization,
} from './strava/authorization';
import { uploadToStrava } from './strava/request-upload';
import { handleWebhookRequest } from './strava/webhook';
import { issueAppAccountToken } from './subscriptions/app-account-token';
import { verifyPurchase } from './subscriptions/verify-purchase';
import { createTaskFunction, type TaskFunction } from './tasks/create-task-function';
import { deleteWorkout } from './workouts/delete-workout';
import { handleWorkoutWrite } from './workouts/handle-workout-write';

interface Functions extends Record<CallableName, Callable> {
    handleWorkoutWrite: Trigger;
    handleFollowWrite: Trigger;
    handleReactionWrite: Trigger;
    handleCommentWrite: Trigger;
    receiveStravaEvent: HttpsFunction;
    runTask: TaskFunction;
}

/** The functions that both entry points export. `getStravaSettings` requires `stravaOptions`. */
export function createFunctions(
    dependencies: FunctionDependencies,
    stravaOptions: SecretOptions = {},
): Functions {
    const createCallable = createCallableFactory(dependencies);
    return {
        deleteWorkout: createCallable('deleteWorkout', (_, userId, { workoutId }) =>
            deleteWorkout(dependencies, userId, workoutId),
        ),
        issueAppAccountToken: createCallable('issueAppAccountToken', issueAppAccountToken),
        verifyPurchase: createCallable('verifyPurchase', (_, userId, { signedTransaction }) =>
            verifyPurchase(dependencies, userId, signedTransaction),
        ),
        createPlan: createCallable('createPlan', createPlan),
        editPlan: createCallable('editPlan', editPlan),
        endPlan: createCallable('endPlan', endPlan),
        requestCoachNote: createCallable('requestCoachNote', requestCoachNote),
        acceptFollowRequest: createCallable('acceptFollowRequest', acceptFollowRequest),
        declineFollowRequest: createCallable('declineFollowRequest', declineFollowRequest),
        removeFollower: createCallable('removeFollower', removeFollower),
        deleteComment: createCallable('deleteComment', deleteComment),
        markNotificationsRead: createCallable('markNotificationsRead', markNotificationsRead),
        blockUser: createCallable('blockUser', blockUser),
        unblockUser: createCallable('unblockUser', unblockUser),
        reportContent: createCallable('reportContent', reportContent),
        startStravaAuthorization: createCallable(
            'startStravaAuthorization',
            startStravaAuthorization,
            stravaOptions,
        ),
        completeStravaAuthorization: createCallable(
            'completeStravaAuthorization',
            completeStravaAuthorization,
            stravaOptions,
        ),
        disconnectStrava: createCallable('disconnectStrava', disconnectStrava, stravaOptions),
        uploadToStrava: createCallable('uploadToStrava', uploadToStrava),
        deleteAccount: createCallable('deleteAccount', (_, userId, _request, idToken) =>
            deleteAccount(dependencies, userId, idToken.auth_time),
        ),
        receiveStravaEvent: onRequest(stravaOptions, async (request, response) => {
            const { status, body } = await handleWebhookRequest(dependencies, request);
            response.status(status).json(body);
        }),
        runTask: createTaskFunction(dependencies, stravaOptions),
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
