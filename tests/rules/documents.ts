import { serverTimestamp } from 'firebase/firestore';

import { createSearchKeys, getPhotoPaths } from '@/domain/community';

import { createWorkout } from '../support/workouts';

export function createProfileDocument(overrides = {}) {
    return {
        schemaVersion: 1,
        displayName: 'Test Athlete',
        searchKeys: createSearchKeys('Test Athlete'),
        createdAt: Date.UTC(2027, 0, 1),
        updatedAt: serverTimestamp(),
        ...overrides,
    };
}

export function createSettingsDocument(overrides = {}) {
    return {
        schemaVersion: 1,
        units: 'mi',
        defaultVisibility: 'private',
        firstWeekday: 1,
        maxHr: null,
        routePrivacySeed: 4_294_967_295,
        updatedAt: serverTimestamp(),
        ...overrides,
    };
}

export function createWorkoutDocument(overrides = {}) {
    return createDocument(createWorkout({ reactionCount: 0, commentCount: 0, ...overrides }));
}

export function createDocument(fields) {
    return { schemaVersion: 1, updatedAt: serverTimestamp(), ...fields };
}

export function createFollowDocument(followerId, overrides = {}) {
    return createDocument({
        followerId,
        followeeId: 'owner',
        requestId: 'request-1',
        status: 'pending',
        createdAt: 1,
        ...overrides,
    });
}

export function createPhotoDocument(slot, overrides = {}) {
    const photo = { id: 'photo-1', workoutId: 'workout-1', slot, ...overrides };
    return createDocument({
        ...getPhotoPaths(photo),
        width: 1600,
        height: 1200,
        createdAt: 1,
        ...photo,
    });
}

/** `data` is `byteCount` bytes that start with the JPEG signature. */
export function createMediaDocument(byteCount = 12) {
    const data = Buffer.alloc(byteCount, 'ffd8ff', 'hex').toString('base64');
    return createDocument({ imageId: 'photo-1', data });
}

export function createReactionDocument(userId, overrides = {}) {
    return createDocument({ workoutId: 'workout-1', userId, createdAt: 1, ...overrides });
}

export function createCommentDocument(userId, overrides = {}) {
    return createDocument({
        id: 'comment-1',
        workoutId: 'workout-1',
        userId,
        text: 'Well run',
        createdAt: 1,
        ...overrides,
    });
}

export function createPatch(fields) {
    return { updatedAt: serverTimestamp(), ...fields };
}

export function omitKey(fields, omittedKey) {
    return Object.fromEntries(Object.entries(fields).filter(([key]) => key !== omittedKey));
}
