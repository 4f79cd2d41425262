import {
    collection,
    doc,
    getDoc,
    getDocs,
    limit,
    query,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from 'firebase/firestore';

import { createSearchKeys, getSearchTerms } from '@/domain/community';

import { createPatch, createProfileDocument, createSettingsDocument, omitKey } from './documents';
import { getOutcome, setUpRulesEnvironment } from './environment';

const { getFirestoreAs, seedDocument } = setUpRulesEnvironment();

describe('users/{userId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'users/owner');
    const seedProfile = () => seedDocument('users/owner', createProfileDocument());

    test.each([
        ['a limit of 51', [limit(51)]],
        ['no limit', []],
    ])('denies a list with %s', async (_, constraints) => {
        const usersQuery = query(collection(getFirestoreAs('owner'), 'users'), ...constraints);

        expect(await getOutcome(getDocs(usersQuery))).toBe('denied');
    });

    test('allows a displayName of 40 emoji', async () => {
        const profile = createProfileDocument({ displayName: '🏃'.repeat(40) });

        expect(await getOutcome(setDoc(getRefAs('owner'), profile))).toBe('allowed');
    });

    test.each([
        ['displayName', ''],
        ['displayName', '🏃'.repeat(41)],
        ['displayName', 7],
        ['searchKeys', ['test']],
        ['searchKeys', { test: 'text' }],
        [
            'searchKeys',
            Object.fromEntries(Array.from({ length: 201 }, (_, index) => [index, true])),
        ],
        ['avatarUrl', 'users/stranger/media/avatar/image-1'],
        ['avatarUrl', 'https://example.com/avatar.jpg'],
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

    test.each([
        { displayName: 'Ré', searchKeys: { r: true, re: true } },
        { avatarUrl: 'users/owner/media/avatar/image-1' },
        { avatarUrl: null },
    ])('allows the update %j', async (fields) => {
        await seedProfile();

        expect(await getOutcome(updateDoc(getRefAs('owner'), createPatch(fields)))).toBe('allowed');
    });

    test('returns only the profiles that match every term of a search', async () => {
        await seedProfile();
        await seedDocument('users/match', { searchKeys: createSearchKeys('Test Équipe 5K') });
        const filters = getSearchTerms('5 equ TE').map((term) =>
            where(`searchKeys.${term}`, '==', true),
        );

        const { docs } = await getDocs(query(getRefAs('stranger').parent, ...filters, limit(50)));

        expect(docs.map(({ id }) => id)).toEqual(['match']);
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
});

describe('settings/{userId}', () => {
    const getRefAs = (userId) => doc(getFirestoreAs(userId), 'settings/owner');
    const seedSettings = () => seedDocument('settings/owner', createSettingsDocument());

    test.each([
        { units: 'yd' },
        { defaultVisibility: 'public' },
        { firstWeekday: 2 },
        { maxHr: 119 },
        { maxHr: 231 },
        { maxHr: 180.5 },
        { stravaAutoSync: 'yes' },
        { healthSync: null },
        { stravaLinked: true },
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

    test('allows an update of every editable field', async () => {
        await seedSettings();
        const patch = createPatch({
            units: 'km',
            defaultVisibility: 'followers',
            firstWeekday: 0,
            maxHr: 230,
            stravaAutoSync: true,
            healthSync: false,
        });

        expect(await getOutcome(updateDoc(getRefAs('owner'), patch))).toBe('allowed');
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
});

describe.each(['unknown/owner', 'users/owner/unknown/owner'])('the unmatched path %s', (path) => {
    test('denies a get', async () => {
        expect(await getOutcome(getDoc(doc(getFirestoreAs('owner'), path)))).toBe('denied');
    });

    test('denies a create', async () => {
        expect(await getOutcome(setDoc(doc(getFirestoreAs('owner'), path), {}))).toBe('denied');
    });
});
