import { createFakeReceipt } from '../../dev/functions/fake-receipt';
import { expireEntitlements } from '../../functions/src/subscriptions/expire-entitlements';
import { createAppStore, createPeriod, createRefund } from './app-store';
import { appStore, createUser, firestore } from './handler-environment';

// The endpoint logs each rejected notification.
jest.mock('firebase-functions/logger');

const DECEMBER = createPeriod('1', '2026-12-01', '2027-01-01');
const JANUARY = createPeriod('2', '2027-01-01', '2027-02-01');
const FEBRUARY = createPeriod('3', '2027-02-01', '2027-03-01');
const JANUARY_REFUND = createRefund(JANUARY, '2027-01-03');

const createEntitlement = (isSubscriber, expiry) => ({
    isSubscriber,
    subscriptionExpiresAt: Date.parse(expiry),
});

let user;

beforeEach(() => {
    user = createUser();
});

describe('verifyPurchase', () => {
    test('returns the entitlement', async () => {
        expect(await user.verifyPurchase(JANUARY)).toEqual(createEntitlement(true, '2027-02-01'));
    });

    test('merges the entitlement into the account', async () => {
        await firestore.doc(`accounts/${user.userId}`).set({ stravaLinked: true });

        await user.verifyPurchase(JANUARY);

        expect(await user.readAccount()).toEqual({
            ...createEntitlement(true, '2027-02-01'),
            stravaLinked: true,
            schemaVersion: 1,
            userId: user.userId,
            updatedAt: expect.objectContaining({ seconds: expect.any(Number) }),
        });
    });

    test.each([
        ['an expired', DECEMBER, '2027-01-01'],
        ['a revoked', JANUARY_REFUND, '2027-01-03'],
    ])('returns a lapsed entitlement for %s transaction', async (_, transaction, expiry) => {
        expect(await user.verifyPurchase(transaction)).toEqual(createEntitlement(false, expiry));
    });

    test.each([
        ['an earlier period', DECEMBER],
        ['another, expired purchase', { ...DECEMBER, originalTransactionId: 'expired' }],
        ['another, revoked purchase', { ...JANUARY_REFUND, originalTransactionId: 'revoked' }],
    ])('does not shorten the entitlement for %s', async (_, transaction) => {
        await user.verifyPurchase(JANUARY);

        expect(await user.verifyPurchase(transaction)).toEqual(
            createEntitlement(true, '2027-02-01'),
        );
    });

    test("refuses another account's purchase", async () => {
        const stranger = createUser();
        await user.verifyPurchase(JANUARY);

        const request = stranger.verifyPurchase({
            ...FEBRUARY,
            originalTransactionId: user.originalTransactionId,
        });

        await expect(request).rejects.toMatchObject({ code: 'already-exists' });
        expect(await stranger.readAccount()).toBeNull();
    });

    test('refuses a fake receipt with the App Store verifier', async () => {
        const signedTransaction = createFakeReceipt({
            ...JANUARY,
            originalTransactionId: user.originalTransactionId,
            productId: 'app.unweary.subscription.monthly',
        });

        const request = user.callFunction('verifyPurchase', { signedTransaction });

        await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
    });

    test('does not activate a purchase that was refunded before its first verification', async () => {
        await user.sendNotification('REFUND', JANUARY_REFUND);

        expect(await user.verifyPurchase(JANUARY)).toEqual(createEntitlement(false, '2027-01-03'));
    });
});

describe('a notification', () => {
    const renewalInfo = { gracePeriodExpiresDate: Date.parse('2027-02-17') };
    const signJanuaryAt = (time) => ({ ...JANUARY, signedDate: Date.parse(time) });

    beforeEach(() => user.verifyPurchase(JANUARY));

    test('extends the entitlement for DID_RENEW', async () => {
        const status = await user.sendNotification('DID_RENEW', FEBRUARY);

        expect(status).toBe(200);
        expect(await user.readAccount()).toMatchObject(createEntitlement(true, '2027-03-01'));
    });

    test('clears isSubscriber for EXPIRED', async () => {
        user.setTime('2027-02-01');

        await user.sendNotification('EXPIRED', signJanuaryAt('2027-02-01'));

        expect(await user.readAccount()).toMatchObject(createEntitlement(false, '2027-02-01'));
    });

    test('keeps a renewal if EXPIRED for the previous period arrives after it', async () => {
        user.setTime('2027-02-03');
        await user.sendNotification('SUBSCRIBED', FEBRUARY);

        await user.sendNotification('EXPIRED', signJanuaryAt('2027-02-02'));

        expect(await user.readAccount()).toMatchObject(createEntitlement(true, '2027-03-01'));
    });

    test('extends the entitlement to the end of a grace period', async () => {
        user.setTime('2027-02-02');

        await user.sendNotification('DID_FAIL_TO_RENEW', signJanuaryAt('2027-02-01'), renewalInfo);

        expect(await user.readAccount()).toMatchObject(createEntitlement(true, '2027-02-17'));
    });

    test('starts a grace period that a restore does not end', async () => {
        user.setTime('2027-02-02');
        await user.sendNotification('DID_FAIL_TO_RENEW', signJanuaryAt('2027-02-01'), renewalInfo);

        const entitlement = await user.verifyPurchase(signJanuaryAt('2027-02-02'));

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-17'));
    });

    test('ends the entitlement at revocationDate for REFUND', async () => {
        await user.sendNotification('REFUND', JANUARY_REFUND);

        expect(await user.readAccount()).toMatchObject(createEntitlement(false, '2027-01-03'));
    });

    test('keeps the entitlement for the REFUND of an earlier period', async () => {
        await user.sendNotification('REFUND', createRefund(DECEMBER, '2027-01-03'));

        expect(await user.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });

    test.each([
        ['transaction', () => user.verifyPurchase(JANUARY)],
        ['notification', () => user.sendNotification('SUBSCRIBED', JANUARY)],
    ])('keeps a refund when the original %s is replayed', async (_, replayPurchase) => {
        await user.sendNotification('REFUND', JANUARY_REFUND);

        await replayPurchase();

        expect(await user.readAccount()).toMatchObject(createEntitlement(false, '2027-01-03'));
    });

    test('restores the entitlement for REFUND_REVERSED', async () => {
        await user.sendNotification('REFUND', JANUARY_REFUND);

        await user.sendNotification('REFUND_REVERSED', signJanuaryAt('2027-01-04'));

        expect(await user.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });

    test('ignores a REFUND that arrives after its reversal', async () => {
        await user.sendNotification('REFUND_REVERSED', signJanuaryAt('2027-01-04'));

        await user.sendNotification('REFUND', JANUARY_REFUND);

        expect(await user.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });
});

describe('the notification endpoint', () => {
    const untrustedStore = createAppStore();
    const signRenewal = (data) =>
        appStore.signNotification('DID_RENEW', { transaction: JANUARY, data });

    test('acknowledges TEST', async () => {
        const signedPayload = appStore.signNotification('TEST');

        expect(await user.postNotification({ signedPayload })).toBe(200);
    });

    test.each([
        ['no signedPayload', undefined],
        ['an untrusted chain', untrustedStore.signNotification('TEST')],
        ['another bundleId', signRenewal({ bundleId: 'com.example.other' })],
        [
            'an untrusted transaction',
            signRenewal({ signedTransactionInfo: untrustedStore.signTransaction() }),
        ],
        [
            'untrusted renewal info',
            signRenewal({
                signedRenewalInfo: untrustedStore.signPayload({ signedDate: JANUARY.signedDate }),
            }),
        ],
    ])('responds with 400 to %s', async (_, signedPayload) => {
        expect(await user.postNotification({ signedPayload })).toBe(400);
    });
});

describe('expireEntitlements', () => {
    test.each([
        ['2027-01-31T23:59Z', true],
        ['2027-02-01T00:00Z', false],
    ])('at %s leaves isSubscriber %s', async (time, expected) => {
        await user.verifyPurchase(JANUARY);
        user.setTime(time);

        await expireEntitlements(user.dependencies);

        expect(await user.readAccount()).toMatchObject(createEntitlement(expected, '2027-02-01'));
    });

    test('clears more accounts than one page of 200', async () => {
        const accountsRef = firestore.collection('accounts');
        const refs = Array.from({ length: 201 }, () => accountsRef.doc());
        const entitlement = createEntitlement(true, '2027-01-01');
        await refs.reduce((batch, ref) => batch.set(ref, entitlement), firestore.batch()).commit();

        await expireEntitlements(user.dependencies);

        const accounts = await firestore.getAll(...refs);
        expect(accounts.filter((account) => account.get('isSubscriber'))).toHaveLength(0);
    });
});
