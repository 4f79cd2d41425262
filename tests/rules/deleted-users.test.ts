import { createHash } from 'node:crypto';

import { doc, setDoc } from 'firebase/firestore';

import { ACCESS_TABLE } from './access-table';
import { createDocument, createFollowDocument } from './documents';
import { getOutcome, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument, seedDocuments } = setUpRulesEnvironment();

function listAllowedWrites(operation) {
    return ACCESS_TABLE.flatMap(({ path, fields, access }) =>
        (access[operation] ?? []).map((userId) => ({ path, fields, userId })),
    );
}

function seedMarker(userId) {
    const markerId = createHash('sha256').update(userId).digest('hex');
    return seedDocument(`deletedUsers/${markerId}`, createDocument({}));
}

function getWriteOutcome({ path, fields, userId }) {
    return getOutcome(setDoc(doc(getFirestoreAs(userId), path), fields));
}

beforeEach(() =>
    seedDocuments(Object.fromEntries(ACCESS_TABLE.map(({ path, fields }) => [path, fields]))),
);

test.each(listAllowedWrites('create'))('denies a deleted user a create of $path', async (write) => {
    await seedDocument(write.path, null);
    await seedMarker(write.userId);

    expect(await getWriteOutcome(write)).toBe('denied');
});

test.each(listAllowedWrites('update'))(
    'denies a deleted user an update of $path',
    async (write) => {
        await seedMarker(write.userId);

        expect(await getWriteOutcome(write)).toBe('denied');
    },
);

test.each([
    ['owner', 'denied'],
    ['removed', 'allowed'],
])('with a marker for %s, a request to follow owner is %s', async (deletedUserId, expected) => {
    await seedMarker(deletedUserId);

    const outcome = await getWriteOutcome({
        path: 'follows/stranger_owner',
        fields: createFollowDocument('stranger'),
        userId: 'stranger',
    });

    expect(outcome).toBe(expected);
});
