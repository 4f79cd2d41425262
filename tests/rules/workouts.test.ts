import {
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    serverTimestamp,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from 'firebase/firestore';

import { workoutSchema } from '@/domain/schema';

import { createPatch, createWorkoutDocument, omitKey } from './documents';
import {
    getOutcome,
    OWNER_ONLY,
    SERVER_ONLY,
    setUpRulesEnvironment,
    SIGNED_IN_ONLY,
} from './environment';

const { getFirestoreAs, seedDocument } = setUpRulesEnvironment();

const TOMBSTONE = { schemaVersion: 1, userId: 'owner', deletedAt: serverTimestamp() };
const seedTombstone = () => seedDocument('deletedWorkouts/workout-1', TOMBSTONE);

describe('workouts/{workoutId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'workouts/workout-1');
    const seedWorkout = (fields) =>
        seedDocument('workouts/workout-1', createWorkoutDocument(fields));

    describe.each(['private', 'followers'])('with visibility %s', (visibility) => {
        test.each(OWNER_ONLY)('get by %s is %s', async (userId, expected) => {
            await seedWorkout({ visibility });

            expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
        });
    });

    test.each(SIGNED_IN_ONLY)('get of an absent workout by %s is %s', async (userId, expected) => {
        expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
    });

    test.each(OWNER_ONLY)('list by %s is %s', async (userId, expected) => {
        const ownerQuery = query(getRefAs(userId).parent, where('userId', '==', 'owner'));

        expect(await getOutcome(getDocs(ownerQuery))).toBe(expected);
    });

    test('denies a list without a userId filter', async () => {
        expect(await getOutcome(getDocs(getRefAs('owner').parent))).toBe('denied');
    });

    test.each(OWNER_ONLY)('create by %s is %s', async (userId, expected) => {
        expect(await getOutcome(setDoc(getRefAs(userId), createWorkoutDocument()))).toBe(expected);
    });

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
        ['createdAt', null],
        ['updatedAt', Timestamp.fromMillis(0)],
        ['schemaVersion', 2],
        ['reactionCount', 10],
    ])('denies a create with an invalid %s (%#)', async (key, value) => {
        const workout = createWorkoutDocument({ [key]: value });

        expect(await getOutcome(setDoc(getRefAs('owner'), workout))).toBe('denied');
    });

    test.each(Object.keys(createWorkoutDocument()))('denies a create without %s', async (key) => {
        const workout = omitKey(createWorkoutDocument(), key);

        expect(await getOutcome(setDoc(getRefAs('owner'), workout))).toBe('denied');
    });

    test.each(OWNER_ONLY)('update by %s is %s', async (userId, expected) => {
        await seedWorkout();
        const patch = createPatch({
            title: 'Hills',
            notes: 'Windy',
            visibility: 'followers',
            healthSynced: true,
        });

        expect(await getOutcome(updateDoc(getRefAs(userId), patch))).toBe(expected);
    });

    test('allows an update of a workout with fields that the server wrote', async () => {
        await seedWorkout({ stravaStatus: 'done', reactionCount: 3 });
        const patch = createPatch({ title: 'Hills' });

        expect(await getOutcome(updateDoc(getRefAs('owner'), patch))).toBe('allowed');
    });

    test.each([
        { userId: 'stranger' },
        { distanceM: 42_195 },
        { stravaStatus: 'done' },
        { reactionCount: 10 },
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

    test.each(SERVER_ONLY)('delete by %s is %s', async (userId, expected) => {
        await seedWorkout();

        expect(await getOutcome(deleteDoc(getRefAs(userId)))).toBe(expected);
    });
});

describe('deletedWorkouts/{workoutId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'deletedWorkouts/workout-1');

    test.each(OWNER_ONLY)('get by %s is %s', async (userId, expected) => {
        await seedTombstone();

        expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
    });

    test.each(SIGNED_IN_ONLY)(
        'get of an absent tombstone by %s is %s',
        async (userId, expected) => {
            expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
        },
    );

    test.each(OWNER_ONLY)('list by %s is %s', async (userId, expected) => {
        const ownerQuery = query(getRefAs(userId).parent, where('userId', '==', 'owner'));

        expect(await getOutcome(getDocs(ownerQuery))).toBe(expected);
    });

    test.each(SERVER_ONLY)('create by %s is %s', async (userId, expected) => {
        expect(await getOutcome(setDoc(getRefAs(userId), TOMBSTONE))).toBe(expected);
    });

    test.each(SERVER_ONLY)('update by %s is %s', async (userId, expected) => {
        await seedTombstone();

        expect(await getOutcome(updateDoc(getRefAs(userId), TOMBSTONE))).toBe(expected);
    });

    test.each(SERVER_ONLY)('delete by %s is %s', async (userId, expected) => {
        await seedTombstone();

        expect(await getOutcome(deleteDoc(getRefAs(userId)))).toBe(expected);
    });
});
