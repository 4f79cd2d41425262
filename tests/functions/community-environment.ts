import { nanoid } from 'nanoid';

import { createWorkout } from '../support/workouts';
import { createUser, firestore, recordEvent } from './handler-environment';

const { functions } = createUser();
const TRIGGERS_BY_COLLECTION_ID = {
    workouts: functions.handleWorkoutWrite,
    follows: functions.handleFollowWrite,
    reactions: functions.handleReactionWrite,
    comments: functions.handleCommentWrite,
};

export function deliverEvent(event) {
    return TRIGGERS_BY_COLLECTION_ID[event.data.after.ref.parent.id].run(event);
}

/** Calls `writeDocument`, then runs the trigger of `path`. Resolves to the event. */
export async function writeWithTrigger(path, writeDocument) {
    const event = await recordEvent(path, writeDocument);
    await deliverEvent(event);
    return event;
}

/** Resolves to the id of the workout, which is shared by default. */
export async function addWorkout({ userId }, overrides = {}) {
    const workout = createWorkout({ id: nanoid(), userId, visibility: 'followers', ...overrides });
    await writeWithTrigger(`workouts/${workout.id}`, (ref) => ref.set(workout));
    return workout.id;
}

export function getFollowPath(follower, followee) {
    return `follows/${follower.userId}_${followee.userId}`;
}

export function addFollow(follower, followee, status, requestId = 'request-1') {
    const userIds = { followerId: follower.userId, followeeId: followee.userId };
    return writeWithTrigger(getFollowPath(follower, followee), (ref) =>
        ref.set({ ...userIds, requestId, status, createdAt: 1 }),
    );
}

/** Calls `callableName` as `followee` for request-1 of `follower`. */
export function respondToFollow(callableName, follower, followee) {
    return writeWithTrigger(getFollowPath(follower, followee), () =>
        followee.callFunction(callableName, {
            followerId: follower.userId,
            requestId: 'request-1',
        }),
    );
}

/** Resolves to the undelivered event. */
export function recordReaction({ userId }, workoutId) {
    return recordEvent(`workouts/${workoutId}/reactions/${userId}`, (ref) =>
        ref.set({ workoutId, userId, createdAt: 1 }),
    );
}

/** Resolves to the undelivered event. The id of the comment is its author's `userId`. */
export function recordComment({ userId }, workoutId) {
    return recordEvent(`workouts/${workoutId}/comments/${userId}`, (ref) =>
        ref.set({ id: userId, workoutId, userId, text: 'Well run', createdAt: 1 }),
    );
}

export async function readCollection(path) {
    const { docs } = await firestore.collection(path).get();
    return docs.map((snapshot) => snapshot.data());
}

export const readFeed = ({ userId }) => readCollection(`users/${userId}/feed`);
export const readNotifications = ({ userId }) => readCollection(`users/${userId}/notifications`);
