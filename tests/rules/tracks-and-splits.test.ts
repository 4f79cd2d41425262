import { doc, setDoc, writeBatch } from 'firebase/firestore';

import { createWorkoutDocument } from './documents';
import { getOutcome, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument } = setUpRulesEnvironment();

const WORKOUT_PATH = 'workouts/workout-1';
const SPLIT = {
    index: 1,
    unit: 'km',
    distanceM: 1000,
    durationSec: 300,
    avgHr: null,
    elevDeltaM: 0,
};
const TRACK_DOCUMENT = { schemaVersion: 1, encodedTrack: 'AQID' };
const SPLITS_DOCUMENT = { schemaVersion: 1, splits: [SPLIT] };

const getRefAs = (userId, path) => doc(getFirestoreAs(userId), WORKOUT_PATH, path);
const seedWorkout = () =>
    seedDocument(WORKOUT_PATH, createWorkoutDocument({ visibility: 'followers' }));

describe.each([
    ['tracks/raw', TRACK_DOCUMENT],
    ['splits/km', SPLITS_DOCUMENT],
])('workouts/{workoutId}/%s', (path, fields) => {
    test('allows a create in the commit that creates the workout', async () => {
        const batch = writeBatch(getFirestoreAs('owner'))
            .set(doc(getFirestoreAs('owner'), WORKOUT_PATH), createWorkoutDocument())
            .set(getRefAs('owner', path), fields);

        expect(await getOutcome(batch.commit())).toBe('allowed');
    });

    test('denies a create without a workout', async () => {
        expect(await getOutcome(setDoc(getRefAs('owner', path), fields))).toBe('denied');
    });
});

test.each([
    ['tracks/raw', '900,000 characters', 'allowed', { encodedTrack: 'A'.repeat(900_000) }],
    ['tracks/raw', '900,001 characters', 'denied', { encodedTrack: 'A'.repeat(900_001) }],
    ['tracks/raw', 'a list', 'denied', { encodedTrack: [1] }],
    ['tracks/raw', 'an unknown key', 'denied', { ...TRACK_DOCUMENT, lat: 40 }],
    ['tracks/other', 'a track', 'denied', TRACK_DOCUMENT],
    ['splits/mi', 'no splits', 'allowed', { splits: [] }],
    ['splits/km', '5,000 splits', 'allowed', { splits: Array(5000).fill(SPLIT) }],
    ['splits/km', '5,001 splits', 'denied', { splits: Array(5001).fill(SPLIT) }],
    ['splits/km', 'a string', 'denied', { splits: '5:00' }],
    ['splits/km', 'an unknown key', 'denied', { ...SPLITS_DOCUMENT, lat: 40 }],
    ['splits/yd', 'a split', 'denied', SPLITS_DOCUMENT],
])('create of %s with %s is %s', async (path, _, expected, fields) => {
    await seedWorkout();
    const request = setDoc(getRefAs('owner', path), { schemaVersion: 1, ...fields });

    expect(await getOutcome(request)).toBe(expected);
});
