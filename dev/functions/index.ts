import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/create-functions';

export const { deleteWorkout } = createFunctions({ firestore: getFirestore(initializeApp()) });
