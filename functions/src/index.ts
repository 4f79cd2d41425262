import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { handleNotification } from './app-store/handle-notification';
import { readAppStoreSettings } from './app-store/parameters';
import { verifyAppStoreTransaction } from './app-store/signed-data';
import { createNoteWriter } from './coach';
import { readLanguageModelSettings } from './coach-parameters';
import { createFunctions } from './create-functions';
import type { FunctionDependencies } from './dependencies';
import { expireEntitlements } from './subscriptions/expire-entitlements';

const dependencies: FunctionDependencies = {
    firestore: getFirestore(initializeApp()),
    getNowMs: Date.now,
    verifyTransaction: (signedTransaction) =>
        verifyAppStoreTransaction(readAppStoreSettings(), signedTransaction),
    writeCoachNote: (input) => createNoteWriter(readLanguageModelSettings())(input),
};

export const {
    deleteWorkout,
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
    handleWorkoutWrite,
    handleFollowWrite,
    handleReactionWrite,
    handleCommentWrite,
} = createFunctions(dependencies);

export const receiveAppStoreNotification = onRequest(async ({ body }, response) => {
    response.sendStatus(await handleNotification(dependencies, readAppStoreSettings(), body));
});

export const expireSubscriptions = onSchedule('every 60 minutes', () =>
    expireEntitlements(dependencies),
);
