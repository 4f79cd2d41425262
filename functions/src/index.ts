import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { handleNotification } from './app-store/handle-notification';
import { readAppStoreSettings } from './app-store/parameters';
import { verifyAppStoreTransaction } from './app-store/signed-data';
import { createNoteWriter } from './coach';
import { readLanguageModelSettings } from './coach/parameters';
import { createFunctions } from './create-functions';
import type { FunctionDependencies } from './dependencies';
import { readStravaSettings, stravaClientSecret } from './strava/parameters';
import { expireEntitlements } from './subscriptions/expire-entitlements';
import { createTaskEnqueuer } from './tasks/enqueue-task';

const app = initializeApp();
const dependencies: FunctionDependencies = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNowMs: Date.now,
    enqueueTask: createTaskEnqueuer(app),
    getStravaSettings: readStravaSettings,
    verifyTransaction: (signedTransaction) =>
        verifyAppStoreTransaction(readAppStoreSettings(), signedTransaction),
    writeCoachNote: (input) => createNoteWriter(readLanguageModelSettings())(input),
};

export const {
    deleteWorkout,
    issueAppAccountToken,
    verifyPurchase,
    createPlan,
    editPlan,
    endPlan,
    requestCoachNote,
    acceptFollowRequest,
    declineFollowRequest,
    removeFollower,
    deleteComment,
    markNotificationsRead,
    blockUser,
    unblockUser,
    reportContent,
    startStravaAuthorization,
    completeStravaAuthorization,
    disconnectStrava,
    uploadToStrava,
    deleteAccount,
    receiveStravaEvent,
    runTask,
    handleWorkoutWrite,
    handleFollowWrite,
    handleReactionWrite,
    handleCommentWrite,
} = createFunctions(dependencies, { secrets: [stravaClientSecret] });

export const receiveAppStoreNotification = onRequest(async ({ body }, response) => {
    response.sendStatus(await handleNotification(dependencies, readAppStoreSettings(), body));
});

export const expireSubscriptions = onSchedule('every 60 minutes', () =>
    expireEntitlements(dependencies),
);
