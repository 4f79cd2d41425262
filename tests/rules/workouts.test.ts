import { doc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';

import { workoutSchema } from '@/domain/schema';

import { createPatch, createWorkoutDocument, omitKey } from './documents';
import { getOutcome, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument } = setUpRulesEnvironment();

const COUNT_KEYS = ['reactionCount', 'commentCount'];
const REQUIRED_KEYS = Object.keys(createWorkoutDocument()).filter(
    (key) => !COUNT_KEYS.includes(key),
);
const TOMBSTONE = { schemaVersion: 1, userId: 'owner', deletedAt: serverTimestamp() };
const seedTombstone = () => seedDocument('deletedWorkouts/workout-1', TOMBSTONE);

describe('workouts/{workoutId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'workouts/workout-1');
    const seedWorkout = (fields) =>
        seedDocument('workouts/workout-1', createWorkoutDocument(fields));

    test('denies a create after a deletion', async () => {
        await seedTombstone();

        expect(await getOutcome(setDoc(getRefAs('owner'), createWorkoutDocument()))).toBe('denied');
    });

    test.each([
        ['title', '🏃'.repeat(80)],
        ['notes', '🙏'.repeat(2000)],
        ['utcOffsetMin', -0],
        ['utcOffsetMin', -300],
        ['movingSec', -0],
        ['distanceM', 0],
        ['elevGainM', -0],
        ['avgHr', null],
        ['maxHr', null],
        ['avgPaceSecPerKm', null],
        ['bestEffortsSec', {}],
        [
            'bestEffortsSec',
            { mile: 400, '5k': 1300, '10k': 2700, halfMarathon: 6000, marathon: 13_000 },
        ],
        ['normalizedRoute', []],
        ['normalizedRoute', Array(100).fill({ x: [0, 1], y: [0, 1] })],
        ['planWorkoutId', 'p'.repeat(128)],
        ['stravaActivityId', null],
    ])('allows a %s at the limit of workoutSchema (%#)', async (key, value) => {
        const workout = createWorkoutDocument({ [key]: value });

        expect(workoutSchema.safeParse(workout).success).toBe(true);
        expect(await getOutcome(setDoc(getRefAs('owner'), workout))).toBe('allowed');
    });

    test.each([
        ['id', 'workout-2'],
        ['userId', 'stranger'],
        ['type', 'swim'],
        ['source', 'import'],
        ['startedAt', '2027-01-06'],
        ['localDate', '6 January 2027'],
        ['utcOffsetMin', 0.5],
        ['durationSec', -1],
        ['movingSec', 1.5],
        ['distanceM', -1],
        ['elevGainM', '42'],
        ['avgHr', 150.5],
        ['maxHr', '172'],
        ['avgPaceSecPerKm', '5:49'],
        ['bestEffortsSec', { '100k': 36_000 }],
        ['bestEffortsSec', { mile: '9:00' }],
        ['normalizedRoute', 'M0 0'],
        ['normalizedRoute', Array(101).fill({ x: [0, 1], y: [0, 1] })],
        ['title', ''],
        ['title', '🏃'.repeat(81)],
        ['notes', '🙏'.repeat(2001)],
        ['visibility', 'public'],
        ['planWorkoutId', 7],
        ['planWorkoutId', 'plan-1/000'],
        ['healthSynced', 'yes'],
        ['stravaStatus', 'done'],
        ['stravaStatus', 'pending'],
        ['stravaActivityId', 1],
        ['createdAt', null],
        ['updatedAt', Timestamp.fromMillis(0)],
        ['schemaVersion', 2],
        ['reactionCount', 10],
        ['commentCount', 1],
    ])('denies a create with an invalid %s (%#)', async (key, value) => {
        const workout = createWorkoutDocument({ [key]: value });

        expect(await getOutcome(setDoc(getRefAs('owner'), workout))).toBe('denied');
    });

    test.each(COUNT_KEYS)('allows a create without %s', async (key) => {
        const workout = omitKey(createWorkoutDocument(), key);

        expect(await getOutcome(setDoc(getRefAs('owner'), workout))).toBe('allowed');
    });

    test.each(REQUIRED_KEYS)('denies a create without %s', async (key) => {
        const workout = omitKey(createWorkoutDocument(), key);

        expect(await getOutcome(setDoc(getRefAs('owner'), workout))).toBe('denied');
    });

    test('allows an update of every editable field', async () => {
        await seedWorkout();
        const patch = createPatch({
            title: 'Hills',
            notes: 'Windy',
            visibility: 'followers',
            healthSynced: true,
        });

        expect(await getOutcome(updateDoc(getRefAs('owner'), patch))).toBe('allowed');
    });

    test('allows an update of a workout with fields that the server wrote', async () => {
        await seedWorkout({ stravaStatus: 'done', stravaActivityId: 1, reactionCount: 3 });
        const patch = createPatch({ title: 'Hills' });

        expect(await getOutcome(updateDoc(getRefAs('owner'), patch))).toBe('allowed');
    });

    test.each([
        { userId: 'stranger' },
        { distanceM: 42_195 },
        { stravaStatus: 'done' },
        { stravaStatus: 'pending' },
        { stravaActivityId: 1 },
        { reactionCount: 10 },
        { commentCount: 1 },
        { title: '' },
        { visibility: 'public' },
    ])('denies the update %j', async (fields) => {
        await seedWorkout();

        expect(await getOutcome(updateDoc(getRefAs('owner'), createPatch(fields)))).toBe('denied');
    });

    test('denies an update that does not advance updatedAt', async () => {
        await seedWorkout();

        expect(await getOutcome(updateDoc(getRefAs('owner'), { title: 'Hills' }))).toBe('denied');
    });
});
