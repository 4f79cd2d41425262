import { serverTimestamp } from 'firebase/firestore';

import { createWorkout } from '../support/workouts';

export function createProfileDocument(overrides = {}) {
    return {
        schemaVersion: 1,
        displayName: 'Test Athlete',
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
    return { ...createWorkout(), schemaVersion: 1, updatedAt: serverTimestamp(), ...overrides };
}

export function createPatch(fields) {
    return { updatedAt: serverTimestamp(), ...fields };
}

export function omitKey(fields, omittedKey) {
    return Object.fromEntries(Object.entries(fields).filter(([key]) => key !== omittedKey));
}
