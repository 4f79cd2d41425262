import {
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    orderBy,
    query,
    setDoc,
    updateDoc,
} from 'firebase/firestore';

import { createPatch } from './documents';
import { getOutcome, OWNER_ONLY, SERVER_ONLY, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument } = setUpRulesEnvironment();

describe.each([
    ['users/owner/plans/plan-1', OWNER_ONLY],
    ['users/owner/planWorkouts/plan-1_000', OWNER_ONLY],
    ['users/owner/coachNotes/workout-1', OWNER_ONLY],
    ['purchases/1000', SERVER_ONLY],
])('%s', (path, readOutcomes) => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), path);
    const fields = createPatch({ schemaVersion: 1, userId: 'owner' });

    test.each(readOutcomes)('get by %s is %s', async (userId, expected) => {
        await seedDocument(path, fields);

        expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
    });

    test.each(readOutcomes)('list by %s is %s', async (userId, expected) => {
        const changesQuery = query(getRefAs(userId).parent, orderBy('updatedAt'));

        expect(await getOutcome(getDocs(changesQuery))).toBe(expected);
    });

    test.each(SERVER_ONLY)('create by %s is %s', async (userId, expected) => {
        expect(await getOutcome(setDoc(getRefAs(userId), fields))).toBe(expected);
    });

    test.each(SERVER_ONLY)('update by %s is %s', async (userId, expected) => {
        await seedDocument(path, fields);

        expect(await getOutcome(updateDoc(getRefAs(userId), fields))).toBe(expected);
    });

    test.each(SERVER_ONLY)('delete by %s is %s', async (userId, expected) => {
        await seedDocument(path, fields);

        expect(await getOutcome(deleteDoc(getRefAs(userId)))).toBe(expected);
    });
});
