import type { Operation } from '../operation';
import { requestCoachNoteOperation } from './coach-note';
import { communityWriteOperation } from './community';
import { markHealthSyncedOperation } from './health';
import { photoWriteOperation, setAvatarOperation } from './media';
import { editPlanOperation, endPlanOperation } from './plan';
import { createProfileOperation, updateProfileOperation, updateSettingsOperation } from './profile';
import { uploadToStravaOperation } from './strava';
import { verifyTransactionOperation } from './subscription';
import { createWorkoutOperation, deleteWorkoutOperation, updateWorkoutOperation } from './workout';

/** The outbox finds the operation of a stored entry in this list. */
export const OPERATIONS: Operation[] = [
    createProfileOperation,
    updateProfileOperation,
    updateSettingsOperation,
    createWorkoutOperation,
    updateWorkoutOperation,
    deleteWorkoutOperation,
    verifyTransactionOperation,
    editPlanOperation,
    endPlanOperation,
    requestCoachNoteOperation,
    communityWriteOperation,
    photoWriteOperation,
    setAvatarOperation,
    markHealthSyncedOperation,
    uploadToStravaOperation,
];
