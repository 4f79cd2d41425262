import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createNoteWriter } from '../../functions/src/coach';
import { createFunctions } from '../../functions/src/create-functions';
import { createTaskEnqueuer } from '../../functions/src/tasks/enqueue-task';
import { readEmulatorPorts } from '../emulator-environment';
import { createFakeStravaSettings } from '../strava/settings';
import { verifyFakeReceipt } from './verify-fake-receipt';

const app = initializeApp();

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
} = createFunctions({
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNowMs: Date.now,
    enqueueTask: createTaskEnqueuer(app),
    getStravaSettings: () => createFakeStravaSettings(readEmulatorPorts().stravaPort),
    verifyTransaction: verifyFakeReceipt,
    writeCoachNote: createNoteWriter(),
});
