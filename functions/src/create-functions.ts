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
    const createCallable = createCallableFactory(dependencies.firestore);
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
        startStravaAuthorization: createCallable(
            'startStravaAuthorization',
            (userId) => startStravaAuthorization(dependencies, userId),
            stravaOptions,
        ),
        completeStravaAuthorization: createCallable(
            'completeStravaAuthorization',
            (userId, request) => completeStravaAuthorization(dependencies, userId, request),
            stravaOptions,
        ),
        disconnectStrava: createCallable(
            'disconnectStrava',
            (userId) => disconnectStrava(dependencies, userId),
            stravaOptions,
        ),
        uploadToStrava: createCallable('uploadToStrava', (userId, request) =>
            uploadToStrava(dependencies, userId, request),
        ),
        deleteAccount: createCallable('deleteAccount', (userId, _request, idToken) =>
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
