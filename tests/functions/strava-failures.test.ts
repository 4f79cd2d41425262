import { revokeAccess } from '../../dev/strava/tokens';
import { refreshAccessToken } from '../../functions/src/strava/access-token';
import { createUser, firestore } from './handler-environment';
import {
    linkStrava,
    readTokens,
    readWorkout,
    requestUpload,
    runUpload,
    saveWorkout,
} from './strava-environment';

// The handlers log each Strava failure.
jest.mock('firebase-functions/logger');

let user;
let athlete;
let workoutId;

const readStravaStatus = async () => (await readWorkout(workoutId)).stravaStatus;
const updateTokens = (fields) => firestore.doc(`stravaTokens/${user.userId}`).update(fields);

function expireAccessToken() {
    athlete.accessExpiresAtMs = 0;
    return updateTokens({ expiresAt: 0 });
}

beforeEach(async () => {
    user = createUser();
    // The fake server computes expires_at from the real clock.
    user.setTime(new Date().toISOString());
    athlete = await linkStrava(user);
    workoutId = await saveWorkout(user);
});

describe('an expired token', () => {
    beforeEach(expireAccessToken);

    test('is refreshed before the upload', async () => {
        await runUpload(user, workoutId);

        expect(athlete.requestLog).toEqual(['exchange', 'refresh', 'upload', 'poll']);
        expect(await readTokens(user)).toMatchObject({ refreshToken: athlete.refreshToken });
    });

    test('is refreshed once for two concurrent refreshes', async () => {
        const { accessToken } = athlete;

        const accessTokens = await Promise.all([
            refreshAccessToken(user.dependencies, user.userId, accessToken),
            refreshAccessToken(user.dependencies, user.userId, accessToken),
        ]);

        expect(accessTokens).toEqual([athlete.accessToken, athlete.accessToken]);
        expect(athlete.requestLog).toEqual(['exchange', 'refresh']);
    });

    test('is refreshed after the lease of a terminated instance expires', async () => {
        await updateTokens({ lease: { id: 'lease-1', expiresAt: user.dependencies.getNowMs() } });

        await runUpload(user, workoutId);

        expect(await readStravaStatus()).toBe('done');
    });

    test('is refreshed again after a 500', async () => {
        athlete.faults.refresh = ['serverError'];

        await runUpload(user, workoutId);

        expect(await readStravaStatus()).toBe('done');
    });

    test.each(['clientId', 'clientSecret'])('keeps the link if %s is wrong', async (key) => {
        user.stravaOverrides[key] = 'wrong';

        await runUpload(user, workoutId);

        expect(await readStravaStatus()).toBe('failed');
        expect(await user.readAccount()).toMatchObject({ stravaLinked: true });
    });
});

describe('401', () => {
    test('repeats the request with a refreshed token', async () => {
        athlete.accessToken = null;

        await runUpload(user, workoutId);

        expect(await readStravaStatus()).toBe('done');
    });

    test('fails the upload and unlinks if the refresh token is also refused', async () => {
        revokeAccess(athlete);

        await runUpload(user, workoutId);

        expect(await readStravaStatus()).toBe('failed');
        expect(await user.readAccount()).toMatchObject({
            stravaLinked: false,
            stravaRevoked: true,
        });
    });
});

describe('429', () => {
    test.each([
        ['rateLimit', 305],
        ['dailyRateLimit', 3005],
    ])('at 23:10 UTC for the fault %s delays the upload by %i s', async (fault, delaySec) => {
        user.setTime('2027-01-04T23:10Z');
        athlete.faults.upload = [fault];

        expect(await runUpload(user, workoutId)).toEqual([0, delaySec, 2]);
    });

    test('does not count as a failure', async () => {
        athlete.faults.upload = Array(4).fill('rateLimit');

        await runUpload(user, workoutId);

        expect(await readStravaStatus()).toBe('done');
    });

    test('during polling causes no second upload', async () => {
        athlete.faults.poll = ['rateLimit'];

        await runUpload(user, workoutId);

        expect(athlete.uploads).toHaveLength(1);
        expect(await readStravaStatus()).toBe('done');
    });
});

describe('500', () => {
    test.each([
        [2, 'done'],
        [3, 'failed'],
    ])('%i times in succession leaves the workout %s', async (faultCount, expected) => {
        athlete.faults.upload = Array(faultCount).fill('serverError');

        await runUpload(user, workoutId);

        expect(await readStravaStatus()).toBe(expected);
    });
});

describe('a timeout after Strava has received the file', () => {
    beforeEach(async () => {
        athlete.faults.upload = ['timeout'];
        await requestUpload(user, workoutId);
        user.stravaOverrides.requestTimeoutMs = 500;
        await user.taskQueue.runNextTask();
        user.stravaOverrides.requestTimeoutMs = undefined;
    });

    test('schedules a retry after 15 s', () => {
        expect(user.taskQueue.entries).toMatchObject([{ delaySec: 15 }]);
    });

    test('results in one activity', async () => {
        await user.taskQueue.runAllTasks();

        expect(athlete.activities).toHaveLength(1);
        expect(await readWorkout(workoutId)).toMatchObject({
            stravaStatus: 'done',
            stravaActivityId: athlete.activities[0].id,
        });
    });
});
