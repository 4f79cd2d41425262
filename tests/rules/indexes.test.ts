import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { searchProfiles, watchBlockedUsers, watchFollows, watchNotifications } from '@/api/people';
import { watchPlans, watchPlanWorkouts } from '@/api/plans';
import {
    watchComments,
    watchFeed,
    watchFeedEntries,
    watchReactions,
    watchSharedWorkoutIds,
} from '@/api/shared-workouts';
import { watchDeletedWorkouts, watchWorkouts } from '@/api/workouts';

import { indexes } from '../../firestore.indexes.json';
import { deleteUserData } from '../../functions/src/account-deletion/delete-user-data';
import { fanOutWorkout, syncFollowerFeed } from '../../functions/src/community/feed';
import { deleteInteractions } from '../../functions/src/community/interactions';
import {
    deleteWorkoutNotifications,
    markNotificationsRead,
} from '../../functions/src/community/notifications';
import { PlanRepository } from '../../functions/src/plans/plan-repository';
import { findLinkedUserIds } from '../../functions/src/strava/connection';
import { findPayerId } from '../../functions/src/subscriptions/app-account-token';
import { expireEntitlements } from '../../functions/src/subscriptions/expire-entitlements';
import { recordPurchase } from '../../functions/src/subscriptions/record-purchase';
import { hasIndex, matchesCompositeIndex } from './index-coverage';
import { adminFirestore, recordedQueries, recordedStacks } from './query-recorder';

jest.mock('firebase/firestore', () => jest.requireActual('./query-recorder').clientSdk);

const SOURCE_DIRECTORIES = ['src/api', 'functions/src'];
/** The callers of `watchChanges` choose its collection and its field. */
const CONSTRAINT_CALL_PATTERN = /\b(where|orderBy|watchChanges)\(/;

async function runAppQueries() {
    const api = { userId: 'user', sendRequest: (request) => request() };
    const observer = {};

    await searchProfiles(api, ['first', 'second']);
    watchFollows(api, { direction: 'incoming', status: 'accepted' }, 1, observer);
    watchFollows(api, { direction: 'outgoing', status: 'accepted' }, 1, observer);
    watchBlockedUsers(api, observer);
    watchNotifications(api, 1, observer);
    watchFeed(api, 1, observer);
    watchFeedEntries(api, ['workout'], observer);
    watchSharedWorkoutIds(api, 'author', 1, observer);
    watchReactions(api, 'workout', 1, observer);
    watchComments(api, 'workout', 1, observer);
    watchWorkouts(api, null, observer);
    watchDeletedWorkouts(api, null, observer);
    watchPlans(api, null, observer);
    watchPlanWorkouts(api, null, observer);
    await flushPromises();
}

async function runFunctionQueries(firestore) {
    const dependencies = { firestore, getNowMs: () => 0 };

    await deleteUserData(firestore, 'user');
    await fanOutWorkout(firestore, 'author', 'workout');
    await syncFollowerFeed(firestore, 'user', 'author');
    await deleteInteractions(dependencies, 'author', 'user');
    await deleteWorkoutNotifications(dependencies, 'user', 'workout');
    await markNotificationsRead(dependencies, 'user', { maxCreatedAt: 0 });
    await findLinkedUserIds(firestore, 1);
    await expireEntitlements(dependencies);
    await recordPurchase(dependencies, { originalTransactionId: '1', transactionId: '1' }, 'user');
    await firestore.runTransaction(async (transaction) => {
        const repository = new PlanRepository(firestore, transaction, 'user');
        await findPayerId(firestore, transaction, 'token');
        await repository.readActivePlan();
        await repository.queryPlanWorkouts('planId', 'plan');
        await repository.queryPlanWorkouts('workoutId', 'workout');
        await repository.queryRecordedWorkouts('plan_000');
    });
}

/** Each location is `filePath:lineNumber:`, as in a stack trace. */
function listConstraintLocations(directory) {
    const directoryPath = path.resolve(__dirname, '../..', directory);
    return readdirSync(directoryPath, { recursive: true })
        .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
        .map((fileName) => path.join(directoryPath, fileName))
        .flatMap((filePath) =>
            readFileSync(filePath, 'utf8')
                .split('\n')
                .flatMap((line, index) =>
                    CONSTRAINT_CALL_PATTERN.test(line) ? `${filePath}:${index + 1}:` : [],
                ),
        );
}

beforeAll(async () => {
    await runAppQueries();
    await runFunctionQueries(adminFirestore);
});

test('runAppQueries and runFunctionQueries reach every filter and order in the source', () => {
    const locations = SOURCE_DIRECTORIES.flatMap(listConstraintLocations);

    const unreachedLocations = locations.filter(
        (location) => !recordedStacks.some((stack) => stack.includes(location)),
    );

    expect(unreachedLocations).toEqual([]);
});

test('every query has an index', () => {
    expect(recordedQueries.filter((query) => !hasIndex(query))).toEqual([]);
});

test('every composite index serves a query', () => {
    const unusedIndexes = indexes.filter(
        (index) => !recordedQueries.some((query) => matchesCompositeIndex(query, index)),
    );

    expect(unusedIndexes).toEqual([]);
});

test.each([
    ['an exempted field', { filters: [{ fieldPath: 'notes', operator: '==' }] }],
    ['a collection group without an override', { queryScope: 'COLLECTION_GROUP' }],
    ['the opposite order', { orders: [{ fieldPath: 'updatedAt', order: 'DESCENDING' }] }],
])('hasIndex is false for %s', (_, overrides) => {
    const query = {
        collectionId: 'workouts',
        queryScope: 'COLLECTION',
        filters: [{ fieldPath: 'userId', operator: '==' }],
        orders: [],
        ...overrides,
    };

    expect(hasIndex(query)).toBe(false);
});
