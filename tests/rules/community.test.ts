import { deleteDoc, doc, setDoc, Timestamp } from 'firebase/firestore';

import {
    createCommentDocument,
    createFollowDocument,
    createMediaDocument,
    createPhotoDocument,
    createProfileDocument,
    createReactionDocument,
    createWorkoutDocument,
    omitKey,
} from './documents';
import { getOutcome, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument, seedDocuments } = setUpRulesEnvironment({
    shouldClearAfterEach: false,
});

const WORKOUT_PATH = 'workouts/workout-1';

/** Resolves to the outcome of a create, and leaves `path` absent. */
async function tryCreate(userId, path, fields) {
    const outcome = await getOutcome(setDoc(doc(getFirestoreAs(userId), path), fields));
    if (outcome === 'allowed') await seedDocument(path, null);
    return outcome;
}

beforeAll(() =>
    seedDocuments({
        'users/owner': createProfileDocument(),
        'users/blocked': createProfileDocument(),
        'users/owner/blockedUsers/blocked': { userId: 'blocked' },
        'follows/accepted_owner': createFollowDocument('accepted', { status: 'accepted' }),
        [WORKOUT_PATH]: createWorkoutDocument({ visibility: 'followers' }),
    }),
);

describe.each([
    {
        path: 'follows/stranger_owner',
        userId: 'stranger',
        fields: createFollowDocument('stranger'),
        invalidFields: [
            { status: 'accepted' },
            { followeeId: 'blocked' },
            { followerId: 'accepted' },
            { requestId: '' },
            { createdAt: '2027-01-06' },
        ],
    },
    {
        path: `${WORKOUT_PATH}/photos/0`,
        userId: 'owner',
        fields: createPhotoDocument(0),
        invalidFields: [
            { slot: 1 },
            { workoutId: 'workout-2' },
            { storagePath: 'workouts/workout-2/media/0/photo-1' },
            { thumbnailPath: 'https://example.com/photo.jpg' },
            { width: 0 },
            { height: 1.5 },
        ],
    },
    {
        path: `${WORKOUT_PATH}/media/0`,
        userId: 'owner',
        fields: createMediaDocument(),
        invalidFields: [{ data: 'iVBORw0KGgo=' }, { data: '' }, { data: 7 }, { imageId: 'a/b' }],
    },
    {
        path: `${WORKOUT_PATH}/reactions/accepted`,
        userId: 'accepted',
        fields: createReactionDocument('accepted'),
        invalidFields: [{ userId: 'owner' }, { workoutId: 'workout-2' }],
    },
    {
        path: `${WORKOUT_PATH}/comments/comment-1`,
        userId: 'accepted',
        fields: createCommentDocument('accepted'),
        invalidFields: [
            { id: 'comment-2' },
            { userId: 'owner' },
            { workoutId: 'workout-2' },
            { text: 7 },
        ],
    },
])('create of $path', ({ path, userId, fields, invalidFields }) => {
    test('is allowed with valid fields', async () => {
        expect(await tryCreate(userId, path, fields)).toBe('allowed');
    });

    test.each([
        ...invalidFields,
        { lat: 40 },
        { schemaVersion: 2 },
        { updatedAt: Timestamp.fromMillis(0) },
    ])('is denied with %j', async (overrides) => {
        expect(await tryCreate(userId, path, { ...fields, ...overrides })).toBe('denied');
    });

    test.each(Object.keys(fields))('is denied without %s', async (key) => {
        expect(await tryCreate(userId, path, omitKey(fields, key))).toBe('denied');
    });
});

test.each([
    ['a user whom the follower has blocked', 'blocked'],
    ['a user without a profile', 'absent'],
])('denies a request to follow %s', async (_, followeeId) => {
    const follow = createFollowDocument('owner', { followeeId });

    expect(await tryCreate('owner', `follows/owner_${followeeId}`, follow)).toBe('denied');
});

test.each([
    ['5', 5, 'allowed'],
    ['6', 6, 'denied'],
    ['05', 5, 'denied'],
    ['-1', -1, 'denied'],
])('create of photos/%s with slot %i is %s', async (documentId, slot, expected) => {
    const path = `${WORKOUT_PATH}/photos/${documentId}`;

    expect(await tryCreate('owner', path, createPhotoDocument(slot))).toBe(expected);
});

test.each([
    [`${WORKOUT_PATH}/media/5`, 650_000, 'allowed'],
    [`${WORKOUT_PATH}/media/5`, 650_003, 'denied'],
    [`${WORKOUT_PATH}/media/5-thumbnail`, 150_000, 'allowed'],
    [`${WORKOUT_PATH}/media/5-thumbnail`, 150_003, 'denied'],
    [`${WORKOUT_PATH}/media/6`, 12, 'denied'],
    [`${WORKOUT_PATH}/media/6-thumbnail`, 12, 'denied'],
    ['workouts/absent/media/0', 12, 'denied'],
    ['users/owner/media/avatar', 150_000, 'allowed'],
    ['users/owner/media/avatar', 150_003, 'denied'],
    ['users/owner/media/other', 12, 'denied'],
])('create of %s with %i bytes is %s', async (path, byteCount, expected) => {
    expect(await tryCreate('owner', path, createMediaDocument(byteCount))).toBe(expected);
});

test.each([
    ['a', 0, 'denied'],
    ['a', 1, 'allowed'],
    ['a', 500, 'allowed'],
    ['a', 501, 'denied'],
    ['🙏', 500, 'allowed'],
    ['a\n', 2, 'allowed'],
    [' \n', 2, 'denied'],
])('create of a comment that repeats %j %i times is %s', async (text, count, expected) => {
    const comment = createCommentDocument('accepted', { text: text.repeat(count) });

    const outcome = await tryCreate('accepted', `${WORKOUT_PATH}/comments/comment-1`, comment);

    expect(outcome).toBe(expected);
});

test.each([
    'follows/stranger_owner',
    `${WORKOUT_PATH}/reactions/stranger`,
    `${WORKOUT_PATH}/comments/comment-1`,
])('allows a repeated delete of %s', async (path) => {
    expect(await getOutcome(deleteDoc(doc(getFirestoreAs('stranger'), path)))).toBe('allowed');
});
