import type { Operation } from '../operation';
import { createProfileOperation, updateProfileOperation, updateSettingsOperation } from './profile';
import { createWorkoutOperation, deleteWorkoutOperation, updateWorkoutOperation } from './workout';

/** The outbox finds the operation of a stored entry in this list. */
export const OPERATIONS: Operation[] = [
    createProfileOperation,
    updateProfileOperation,
    updateSettingsOperation,
    createWorkoutOperation,
    updateWorkoutOperation,
    deleteWorkoutOperation,
];
