import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    limit,
    query,
    setDoc,
    Timestamp,
    updateDoc,
} from 'firebase/firestore';

import { createPatch, createProfileDocument, createSettingsDocument, omitKey } from './documents';
import {
    getOutcome,
    OWNER_ONLY,
    SERVER_ONLY,
    setUpRulesEnvironment,
    SIGNED_IN_ONLY,
} from './environment';

const { getFirestoreAs, seedDocument } = setUpRulesEnvironment();

describe('users/{userId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'users/owner');
    const seedProfile = () => seedDocument('users/owner', createProfileDocument());

    test.each(SIGNED_IN_ONLY)('get by %s is %s', async (userId, expected) => {
        await seedProfile();

        expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
    });

    test.each(SIGNED_IN_ONLY)('list of 50 by %s is %s', async (userId, expected) => {
        const usersQuery = query(collection(getFirestoreAs(userId), 'users'), limit(50));

        expect(await getOutcome(getDocs(usersQuery))).toBe(expected);
    });

    test.each([
        ['a limit of 51', [limit(51)]],
        ['no limit', []],
    ])('denies a list with %s', async (_, constraints) => {
        const usersQuery = query(collection(getFirestoreAs('owner'), 'users'), ...constraints);

        expect(await getOutcome(getDocs(usersQuery))).toBe('denied');
    });

    test.each(OWNER_ONLY)('create by %s is %s', async (userId, expected) => {
        expect(await getOutcome(setDoc(getRefAs(userId), createProfileDocument()))).toBe(expected);
    });

    test('allows a displayName of 40 emoji', async () => {
        const profile = createProfileDocument({ displayName: '🏃'.repeat(40) });

        expect(await getOutcome(setDoc(getRefAs('owner'), profile))).toBe('allowed');
    });

    test.each([
        ['displayName', ''],
        ['displayName', '🏃'.repeat(41)],
        ['displayName', 7],
        ['createdAt', '2027-01-01'],
        ['updatedAt', Timestamp.fromMillis(0)],
        ['schemaVersion', 2],
        ['isSubscriber', true],
    ])('denies a create with an invalid %s (%#)', async (key, value) => {
        const profile = createProfileDocument({ [key]: value });

        expect(await getOutcome(setDoc(getRefAs('owner'), profile))).toBe('denied');
    });

    test.each(Object.keys(createProfileDocument()))('denies a create without %s', async (key) => {
        const profile = omitKey(createProfileDocument(), key);

        expect(await getOutcome(setDoc(getRefAs('owner'), profile))).toBe('denied');
    });

    test.each(OWNER_ONLY)('update by %s is %s', async (userId, expected) => {
        await seedProfile();
        const patch = createPatch({ displayName: 'Renamed' });

        expect(await getOutcome(updateDoc(getRefAs(userId), patch))).toBe(expected);
    });

    test.each([{ displayName: '' }, { createdAt: 0 }, { isSubscriber: true }])(
        'denies the update %j',
        async (fields) => {
            await seedProfile();

            expect(await getOutcome(updateDoc(getRefAs('owner'), createPatch(fields)))).toBe(
                'denied',
            );
        },
    );

    test.each(SERVER_ONLY)('delete by %s is %s', async (userId, expected) => {
        await seedProfile();

        expect(await getOutcome(deleteDoc(getRefAs(userId)))).toBe(expected);
    });
});

describe('settings/{userId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'settings/owner');
    const seedSettings = () => seedDocument('settings/owner', createSettingsDocument());

    test.each(OWNER_ONLY)('get by %s is %s', async (userId, expected) => {
        await seedSettings();

        expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
    });

    test.each(SERVER_ONLY)('list by %s is %s', async (userId, expected) => {
        expect(await getOutcome(getDocs(getRefAs(userId).parent))).toBe(expected);
    });

    test.each(OWNER_ONLY)('create by %s is %s', async (userId, expected) => {
        expect(await getOutcome(setDoc(getRefAs(userId), createSettingsDocument()))).toBe(expected);
    });

    test.each([
        { units: 'yd' },
        { defaultVisibility: 'public' },
        { firstWeekday: 2 },
        { maxHr: 119 },
        { maxHr: 231 },
        { maxHr: 180.5 },
        { routePrivacySeed: -1 },
        { routePrivacySeed: 4_294_967_296 },
        { updatedAt: Timestamp.fromMillis(0) },
        { isSubscriber: true },
    ])('denies a create with %j', async (fields) => {
        const settings = createSettingsDocument(fields);

        expect(await getOutcome(setDoc(getRefAs('owner'), settings))).toBe('denied');
    });

    test.each(Object.keys(createSettingsDocument()))('denies a create without %s', async (key) => {
        const settings = omitKey(createSettingsDocument(), key);

        expect(await getOutcome(setDoc(getRefAs('owner'), settings))).toBe('denied');
    });

    test.each(OWNER_ONLY)('update by %s is %s', async (userId, expected) => {
        await seedSettings();
        const patch = createPatch({
            units: 'km',
            defaultVisibility: 'followers',
            firstWeekday: 0,
            maxHr: 230,
        });

        expect(await getOutcome(updateDoc(getRefAs(userId), patch))).toBe(expected);
    });

    test.each([{ units: 'yd' }, { routePrivacySeed: 1 }, { isSubscriber: true }])(
        'denies the update %j',
        async (fields) => {
            await seedSettings();

            expect(await getOutcome(updateDoc(getRefAs('owner'), createPatch(fields)))).toBe(
                'denied',
            );
        },
    );

    test.each(SERVER_ONLY)('delete by %s is %s', async (userId, expected) => {
        await seedSettings();

        expect(await getOutcome(deleteDoc(getRefAs(userId)))).toBe(expected);
    });
});

describe('accounts/{userId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'accounts/owner');
    const seedAccount = () => seedDocument('accounts/owner', { isSubscriber: false });
    const entitlement = { isSubscriber: true };

    test.each(OWNER_ONLY)('get by %s is %s', async (userId, expected) => {
        await seedAccount();

        expect(await getOutcome(getDoc(getRefAs(userId)))).toBe(expected);
    });

    test.each(SERVER_ONLY)('list by %s is %s', async (userId, expected) => {
        expect(await getOutcome(getDocs(getRefAs(userId).parent))).toBe(expected);
    });

    test.each(SERVER_ONLY)('create by %s is %s', async (userId, expected) => {
        expect(await getOutcome(setDoc(getRefAs(userId), entitlement))).toBe(expected);
    });

    test.each(SERVER_ONLY)('update by %s is %s', async (userId, expected) => {
        await seedAccount();

        expect(await getOutcome(updateDoc(getRefAs(userId), entitlement))).toBe(expected);
    });

    test.each(SERVER_ONLY)('delete by %s is %s', async (userId, expected) => {
        await seedAccount();

        expect(await getOutcome(deleteDoc(getRefAs(userId)))).toBe(expected);
    });
});

describe.each(['unknown/owner', 'users/owner/unknown/owner'])('the unmatched path %s', (path) => {
    test('denies a get', async () => {
        expect(await getOutcome(getDoc(doc(getFirestoreAs('owner'), path)))).toBe('denied');
    });

    test('denies a create', async () => {
        expect(await getOutcome(setDoc(doc(getFirestoreAs('owner'), path), {}))).toBe('denied');
    });
});
