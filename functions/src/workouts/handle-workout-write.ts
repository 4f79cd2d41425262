import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import { isShared } from '../community/access';
import { fanOutWorkout } from '../community/feed';
import { deleteWorkoutNotifications } from '../community/notifications';
import type { FunctionDependencies } from '../dependencies';
import { linkCreatedWorkout } from '../plans/workout-links';
import { enqueueUpload, isUploadPending, requestAutomaticUpload } from '../strava/request-upload';

/** An update that keeps `visibility`, such as a new title or count, causes no read. */
export async function handleWorkoutWrite(
    dependencies: FunctionDependencies,
    { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
    const workout = after.exists ? after : before;
    const ownerId = workout.get('userId');

    if (!before.exists) {
        await linkCreatedWorkout(dependencies, after.data());
        await requestAutomaticUpload(dependencies, ownerId, workout.id);
    }
    if (isUploadPending(after) && !isUploadPending(before)) {
        await enqueueUpload(dependencies, after);
    }
    if (!after.exists) await deleteWorkoutNotifications(dependencies, ownerId, workout.id);
    if (isShared(before) !== isShared(after)) {
        await fanOutWorkout(dependencies.firestore, ownerId, workout.id);
    }
}
