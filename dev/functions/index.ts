import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createNoteWriter } from '../../functions/src/coach';
import { createFunctions } from '../../functions/src/create-functions';
import { verifyFakeReceipt } from './verify-fake-receipt';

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
} = createFunctions({
    firestore: getFirestore(initializeApp()),
    getNowMs: Date.now,
    verifyTransaction: verifyFakeReceipt,
    writeCoachNote: createNoteWriter(),
});
