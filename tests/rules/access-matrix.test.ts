import { readFileSync } from 'node:fs';

import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    limit,
    query,
    setDoc,
    where,
} from 'firebase/firestore';

import { ACCESS_TABLE, SIGNED_IN } from './access-table';
import { createCommentDocument, createFollowDocument, createReactionDocument } from './documents';
import { getOutcome, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument, seedDocuments } = setUpRulesEnvironment({
    shouldClearAfterEach: false,
});

const SIGNED_OUT = null;
const USER_IDS = [SIGNED_OUT, ...SIGNED_IN];
const WORKOUT_ID = 'followers-workout';
const WORKOUT_PATH = `workouts/${WORKOUT_ID}`;

/** Sends the request as every user at once. */
async function findAllowedUsers(sendRequest) {
    const outcomes = await Promise.all(
        USER_IDS.map((userId) => getOutcome(sendRequest(getFirestoreAs(userId), userId))),
    );
    return new Set(USER_IDS.filter((_, index) => outcomes[index] === 'allowed'));
}

/** For a request whose effect changes the next outcome. `undoRequest` follows each allowed one. */
async function findAllowedUsersInSequence(sendRequest, undoRequest) {
    const allowedUserIds = new Set();
    for (const userId of USER_IDS) {
        const outcome = await getOutcome(sendRequest(getFirestoreAs(userId), userId));
        if (outcome === 'denied') continue;
        allowedUserIds.add(userId);
        await undoRequest();
    }
    return allowedUserIds;
}

function listDocuments(collectionRef, filters = {}) {
    const constraints = Object.entries(filters).map(([key, value]) => where(key, '==', value));
    return getDocs(query(collectionRef, ...constraints, limit(50)));
}

beforeAll(async () => {
    await seedDocuments({
        ...Object.fromEntries(ACCESS_TABLE.map(({ path, fields }) => [path, fields])),
        'follows/removed_owner': createFollowDocument('removed', { status: 'accepted' }),
        // A follow in the opposite direction must grant nothing.
        'follows/owner_removed': createFollowDocument('owner', {
            followeeId: 'removed',
            status: 'accepted',
        }),
    });
    await getDoc(doc(getFirestoreAs('removed'), WORKOUT_PATH));
    await seedDocument('follows/removed_owner', null);
});

describe.each(ACCESS_TABLE)('$path', ({ path, fields, filters, access }) => {
    const restoreDocument = () => seedDocument(path, fields);
    const removeDocument = () => seedDocument(path, null);
    const writeDocument = (firestore) => setDoc(doc(firestore, path), fields);
    const formatTitle = (operation) =>
        `allows ${operation} for ${[...new Set(access[operation])].join(', ') || 'nobody'}`;

    test(formatTitle('get'), async () => {
        const userIds = await findAllowedUsers((firestore) => getDoc(doc(firestore, path)));

        expect(userIds).toEqual(new Set(access.get));
    });

    test(formatTitle('list'), async () => {
        const userIds = await findAllowedUsers((firestore) =>
            listDocuments(doc(firestore, path).parent, filters),
        );

        expect(userIds).toEqual(new Set(access.list));
    });

    test(formatTitle('create'), async () => {
        await removeDocument();

        const userIds = await findAllowedUsersInSequence(writeDocument, removeDocument).finally(
            restoreDocument,
        );

        expect(userIds).toEqual(new Set(access.create));
    });

    test(formatTitle('update'), async () => {
        const userIds = await findAllowedUsers(writeDocument);

        expect(userIds).toEqual(new Set(access.update));
    });

    test(formatTitle('delete'), async () => {
        const userIds = await findAllowedUsersInSequence(
            (firestore) => deleteDoc(doc(firestore, path)),
            restoreDocument,
        );

        expect(userIds).toEqual(new Set(access.delete));
    });
});

test.each([
    [WORKOUT_PATH, ['owner']],
    [`${WORKOUT_PATH}/reactions/accepted`, []],
    [`${WORKOUT_PATH}/comments/comment-1`, []],
    ['deletedWorkouts/workout-1', []],
    ['purchases/1000', []],
])("allows replacing %s with the caller's userId for %j", async (path, expected) => {
    const { fields } = ACCESS_TABLE.find((row) => row.path === path);

    const userIds = await findAllowedUsers((firestore, userId) =>
        setDoc(doc(firestore, path), { ...fields, userId }),
    );

    expect(userIds).toEqual(new Set(expected));
});

test('has a row for each collection that the rules match', () => {
    const rules = readFileSync(require.resolve('../../firestore.rules'), 'utf8');
    const collectionIds = rules.match(/(?<=match \/)(?!databases)\w+/g);

    const testedIds = ACCESS_TABLE.map(({ path }) => path.split('/').at(-2));

    expect(testedIds).toEqual(expect.arrayContaining(collectionIds));
});

test('allows only viewers to react as themselves', async () => {
    await seedDocument(`${WORKOUT_PATH}/reactions/accepted`, null);

    const userIds = await findAllowedUsers((firestore, userId) =>
        setDoc(
            doc(firestore, `${WORKOUT_PATH}/reactions/${userId}`),
            createReactionDocument(userId, { workoutId: WORKOUT_ID }),
        ),
    );

    expect(userIds).toEqual(new Set(['accepted', 'owner']));
});

test('allows only viewers to comment as themselves', async () => {
    const userIds = await findAllowedUsers((firestore, userId) =>
        setDoc(
            doc(firestore, `${WORKOUT_PATH}/comments/by-${userId}`),
            createCommentDocument(userId, { id: `by-${userId}`, workoutId: WORKOUT_ID }),
        ),
    );

    expect(userIds).toEqual(new Set(['accepted', 'owner']));
});

test('allows a follow request only from another user without a follow or a block', async () => {
    const userIds = await findAllowedUsersInSequence(
        (firestore, userId) =>
            setDoc(doc(firestore, `follows/${userId}_owner`), createFollowDocument(userId)),
        () => seedDocuments({ 'follows/stranger_owner': null, 'follows/removed_owner': null }),
    );

    expect(userIds).toEqual(new Set(['stranger', 'removed']));
});

test.each([
    ['workouts/absent', SIGNED_IN],
    ['deletedWorkouts/absent', SIGNED_IN],
    ['follows/removed_owner', ['removed', 'owner']],
    [`${WORKOUT_PATH}/reactions/removed`, ['accepted', 'removed', 'owner']],
    [`${WORKOUT_PATH}/comments/absent`, SIGNED_IN],
])('allows get of the absent %s for %j', async (path, expected) => {
    const userIds = await findAllowedUsers((firestore) => getDoc(doc(firestore, path)));

    expect(userIds).toEqual(new Set(expected));
});

test.each([
    ['workouts', { userId: 'owner' }, ['owner']],
    ['workouts', { visibility: 'followers' }, []],
    ['workouts', {}, []],
    ['follows', {}, []],
])('allows list of %s with the filters %j for %j', async (path, filters, expected) => {
    const userIds = await findAllowedUsers((firestore) =>
        listDocuments(collection(firestore, path), filters),
    );

    expect(userIds).toEqual(new Set(expected));
});

test.each([
    'tracks',
    'splits',
    'photos',
    'media',
    'reactions',
    'comments',
    'feed',
    'notifications',
    'blockedUsers',
    'plans',
    'planWorkouts',
    'coachNotes',
])('denies a query of the collection group %s', async (collectionId) => {
    const userIds = await findAllowedUsers((firestore) =>
        listDocuments(collectionGroup(firestore, collectionId)),
    );

    expect(userIds).toEqual(new Set());
});
