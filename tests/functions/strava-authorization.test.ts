import { entitlementSchema } from '@/domain/schema';

import { handleWebhookRequest } from '../../functions/src/strava/webhook';
import { submitStravaConsent } from '../support/strava';
import { createUser, getStravaAthlete } from './handler-environment';
import { approveAuthorization, linkStrava, readTokens } from './strava-environment';

const LINKED = { stravaLinked: true, stravaRevoked: false };
const REVOKED = { stravaLinked: false, stravaRevoked: true };
const DISCONNECTED = { stravaLinked: false, stravaRevoked: false };

let user;

const completeAuthorization = (redirectUrl) =>
    user.callFunction('completeStravaAuthorization', { redirectUrl });

beforeEach(() => {
    user = createUser();
});

describe('authorization', () => {
    test('requests only the upload scope, without the client secret', async () => {
        const { authorizationUrl } = await user.callFunction('startStravaAuthorization');

        expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toEqual({
            client_id: '1000',
            redirect_uri: 'unweary://localhost/strava',
            response_type: 'code',
            approval_prompt: 'force',
            scope: 'activity:write',
            state: expect.stringMatching(/^[\w-]{43}$/),
        });
    });

    test('links the account after approval', async () => {
        const { redirectUrl } = await approveAuthorization(user);

        expect(await completeAuthorization(redirectUrl)).toEqual({ outcome: 'linked' });
        expect(await user.readAccount()).toMatchObject(LINKED);
    });

    test('gives an account that has never subscribed the free entitlement', async () => {
        await linkStrava(user);

        expect(entitlementSchema.parse(await user.readAccount())).toEqual({
            isSubscriber: false,
            subscriptionExpiresAt: null,
        });
    });

    test('keeps an existing entitlement', async () => {
        await user.verifyPurchase();

        await linkStrava(user);

        expect(await user.readAccount()).toMatchObject({ isSubscriber: true });
    });

    test.each([
        ['decision=deny', 'denied'],
        ['decision=approve', 'scopeMissing'],
    ])('stores no token for the consent form %s', async (formBody, outcome) => {
        const { authorizationUrl } = await user.callFunction('startStravaAuthorization');
        const { redirectUrl } = await submitStravaConsent(authorizationUrl, formBody);

        expect(await completeAuthorization(redirectUrl)).toEqual({ outcome });
        expect(await readTokens(user)).toBeNull();
    });

    test("refuses another user's state", async () => {
        await user.callFunction('startStravaAuthorization');
        const { redirectUrl } = await approveAuthorization(createUser());

        await expect(completeAuthorization(redirectUrl)).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test('refuses a used state', async () => {
        const { redirectUrl } = await approveAuthorization(user);
        await completeAuthorization(redirectUrl);

        await expect(completeAuthorization(redirectUrl)).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test('refuses a state after 15 minutes', async () => {
        const { redirectUrl } = await approveAuthorization(user);
        user.setTime('2027-01-04T12:15Z');

        await expect(completeAuthorization(redirectUrl)).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test.each([
        ['unweary://localhost/strava?code=1&scope=activity:write', 'permission-denied'],
        ['strava', 'invalid-argument'],
    ])('refuses the redirectUrl %s with %s', async (redirectUrl, code) => {
        await expect(completeAuthorization(redirectUrl)).rejects.toMatchObject({ code });
    });

    test('fails with unavailable if the code exchange returns 500', async () => {
        const { redirectUrl, athleteId } = await approveAuthorization(user);
        getStravaAthlete(athleteId).faults.exchange = ['serverError'];

        await expect(completeAuthorization(redirectUrl)).rejects.toMatchObject({
            code: 'unavailable',
        });
    });

    test('unlinks another account that has the same athlete', async () => {
        const otherUser = createUser();
        const athlete = await linkStrava(otherUser);
        const { redirectUrl, athleteId } = await approveAuthorization(user);
        getStravaAthlete(athleteId).id = athlete.id;

        await completeAuthorization(redirectUrl);

        expect(await otherUser.readAccount()).toMatchObject(REVOKED);
    });
});

describe('disconnectStrava', () => {
    test('revokes access and deletes the tokens', async () => {
        const athlete = await linkStrava(user);

        await user.callFunction('disconnectStrava');

        expect(athlete.refreshToken).toBeNull();
        expect(await readTokens(user)).toBeNull();
        expect(await user.readAccount()).toMatchObject(DISCONNECTED);
    });

    test('succeeds without a link', async () => {
        await user.callFunction('disconnectStrava');

        expect(await user.readAccount()).toMatchObject(DISCONNECTED);
    });

    test('keeps the link if the revocation returns 500', async () => {
        const athlete = await linkStrava(user);
        athlete.faults.revoke = ['serverError'];

        const request = user.callFunction('disconnectStrava');

        await expect(request).rejects.toMatchObject({ code: 'unavailable' });
        expect(await user.readAccount()).toMatchObject(LINKED);
    });
});

describe('webhook', () => {
    const validateSubscription = (verifyToken) =>
        handleWebhookRequest(user.dependencies, {
            method: 'GET',
            query: {
                'hub.mode': 'subscribe',
                'hub.challenge': 'abc',
                'hub.verify_token': verifyToken,
            },
        });
    const postEvent = (athlete, overrides) =>
        handleWebhookRequest(user.dependencies, {
            method: 'POST',
            body: {
                object_type: 'athlete',
                owner_id: athlete.id,
                updates: { authorized: 'false' },
                ...overrides,
            },
        });

    async function linkAndRevoke() {
        const athlete = await linkStrava(user);
        athlete.refreshToken = null;
        await postEvent(athlete);
        await user.taskQueue.runAllTasks();
    }

    test('echoes hub.challenge', async () => {
        expect(await validateSubscription('dev-verify-token')).toEqual({
            status: 200,
            body: { 'hub.challenge': 'abc' },
        });
    });

    test('refuses a wrong hub.verify_token', async () => {
        expect(await validateSubscription('wrong')).toEqual({ status: 403, body: {} });
    });

    test('unlinks the account if a refresh confirms the revocation', async () => {
        await linkAndRevoke();

        expect(await user.readAccount()).toMatchObject(REVOKED);
        expect(await readTokens(user)).toBeNull();
    });

    test('clears stravaRevoked on reconnection', async () => {
        await linkAndRevoke();

        await linkStrava(user);

        expect(await user.readAccount()).toMatchObject(LINKED);
    });

    test('keeps the link if the refresh token is still valid', async () => {
        const athlete = await linkStrava(user);

        await postEvent(athlete);
        await user.taskQueue.runAllTasks();

        expect(await user.readAccount()).toMatchObject(LINKED);
        expect(await readTokens(user)).toMatchObject({ refreshToken: athlete.refreshToken });
    });

    test.each([{ object_type: 'activity' }, { owner_id: 0 }, { updates: {} }])(
        'acknowledges and ignores an event with %j',
        async (overrides) => {
            const response = await postEvent(await linkStrava(user), overrides);

            expect(response.status).toBe(200);
            expect(user.taskQueue.entries).toEqual([]);
        },
    );
});
