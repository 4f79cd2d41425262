import { releasePurchases } from '../../functions/src/subscriptions/release-purchases';
import { createPeriod, createRefund } from './app-store';
import { createUser, firestore, readDocument } from './handler-environment';

const DECEMBER = createPeriod('1', '2026-11-20', '2026-12-20');
const JANUARY = createPeriod('2', '2027-01-01', '2027-02-01');
const FEBRUARY = createPeriod('3', '2027-02-01', '2027-03-01');
const OTHER_ACCOUNT_ERROR = { code: 'already-exists' };

let firstUser, secondUser, originalTransactionId;

/** `period` of the purchase that both users' Apple ID made, with the token of `payer`. */
function createTransaction(period, payer) {
    return { ...period, originalTransactionId, appAccountToken: payer?.appAccountToken };
}

function createEntitlement(isSubscriber, expiry) {
    return { isSubscriber, subscriptionExpiresAt: Date.parse(expiry) };
}

async function createPayer() {
    const user = createUser();
    return { ...user, ...(await user.callFunction('issueAppAccountToken')) };
}

async function deleteAccount(user) {
    await user.callFunction('deleteAccount');
    await user.taskQueue.runNextTask();
}

beforeEach(async () => {
    [firstUser, secondUser] = await Promise.all([createPayer(), createPayer()]);
    originalTransactionId = firstUser.originalTransactionId;
});

test('issues the same appAccountToken to an account again', async () => {
    const response = await firstUser.callFunction('issueAppAccountToken');

    expect(response).toEqual({ appAccountToken: firstUser.appAccountToken });
});

describe('a first purchase', () => {
    test('is refused to an account that presents it before its payer', async () => {
        const request = secondUser.verifyPurchase(createTransaction(JANUARY, firstUser));

        await expect(request).rejects.toMatchObject(OTHER_ACCOUNT_ERROR);
    });

    test('is credited to its payer after a notification that was signed later', async () => {
        const transaction = createTransaction(JANUARY, firstUser);
        await firstUser.sendNotification('SUBSCRIBED', {
            ...transaction,
            signedDate: Date.parse('2027-01-02'),
        });

        const entitlement = await firstUser.verifyPurchase(transaction);

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-01'));
    });

    test('is credited to its payer for a token in upper case', async () => {
        const appAccountToken = firstUser.appAccountToken.toUpperCase();

        await firstUser.sendNotification('SUBSCRIBED', { ...JANUARY, appAccountToken });

        expect(await firstUser.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });

    test.each([undefined, ''])('goes to the first caller for the token %j', async (token) => {
        const entitlement = await firstUser.verifyPurchase({ ...JANUARY, appAccountToken: token });

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-01'));
    });
});

describe('a resubscription by a second account', () => {
    let resubscription;

    beforeEach(async () => {
        await firstUser.verifyPurchase(createTransaction(DECEMBER, firstUser));
        resubscription = createTransaction(JANUARY, secondUser);
    });

    test('is credited to the second account', async () => {
        const entitlement = await secondUser.verifyPurchase(resubscription);

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-01'));
    });

    test('leaves the first account lapsed if the notification arrives first', async () => {
        await firstUser.sendNotification('SUBSCRIBED', resubscription);

        expect(await firstUser.readAccount()).toMatchObject(createEntitlement(false, '2026-12-20'));
    });

    test('is credited by the notification alone', async () => {
        await firstUser.sendNotification('SUBSCRIBED', resubscription);

        expect(await secondUser.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });

    test('is refused to the first account', async () => {
        const request = firstUser.verifyPurchase(resubscription);

        await expect(request).rejects.toMatchObject(OTHER_ACCOUNT_ERROR);
    });

    test.each([
        ['a notification', () => firstUser.sendNotification('SUBSCRIBED', resubscription)],
        ['its verification', () => secondUser.verifyPurchase(resubscription)],
    ])("is not taken by the first account's old receipt after %s", async (_, reportPurchase) => {
        await reportPurchase();

        const request = firstUser.verifyPurchase(createTransaction(DECEMBER, firstUser));

        await expect(request).rejects.toMatchObject(OTHER_ACCOUNT_ERROR);
    });

    test.each([
        ['its token', () => createTransaction(FEBRUARY, secondUser)],
        ['no token', () => createTransaction(FEBRUARY)],
    ])('is renewed for the second account by a notification with %s', async (_, createRenewal) => {
        await secondUser.verifyPurchase(resubscription);

        await firstUser.sendNotification('DID_RENEW', createRenewal());

        expect(await secondUser.readAccount()).toMatchObject(createEntitlement(true, '2027-03-01'));
    });
});

describe('an upgrade by a second account during a period', () => {
    const UPGRADE = createPeriod('4', '2027-01-03', '2028-01-03');

    beforeEach(() => firstUser.verifyPurchase(createTransaction(JANUARY, firstUser)));

    test("ends the first account's entitlement at its start", async () => {
        await secondUser.verifyPurchase(createTransaction(UPGRADE, secondUser));

        expect(await firstUser.readAccount()).toMatchObject(createEntitlement(false, '2027-01-03'));
    });

    test("keeps the entitlement from the first account's other purchase", async () => {
        await firstUser.verifyPurchase({ ...JANUARY, originalTransactionId: firstUser.userId });

        await secondUser.verifyPurchase(createTransaction(UPGRADE, secondUser));

        expect(await firstUser.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });
});

describe('a purchase that was made without a token', () => {
    beforeEach(() =>
        firestore.doc(`purchases/${originalTransactionId}`).set({
            schemaVersion: 1,
            userId: firstUser.userId,
            periodsByTransactionId: {
                1: {
                    startedAt: DECEMBER.purchaseDate,
                    expiresAt: DECEMBER.expiresDate,
                    graceExpiresAt: null,
                    revokedAt: null,
                    signedAt: DECEMBER.signedDate,
                },
            },
        }),
    );

    test.each([
        ["its owner's token", () => createTransaction(JANUARY, firstUser)],
        ['no token', () => createTransaction(JANUARY)],
    ])('is renewed by a notification with %s', async (_, createRenewal) => {
        await firstUser.sendNotification('DID_RENEW', createRenewal());

        expect(await firstUser.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });
});

describe('a purchase that its deleted payer never verified', () => {
    test('can be restored by a new account', async () => {
        await deleteAccount(firstUser);

        const entitlement = await secondUser.verifyPurchase(createTransaction(JANUARY, firstUser));

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-01'));
    });

    test('can be restored after a notification that preceded the deletion', async () => {
        const receipt = createTransaction(JANUARY, firstUser);
        await firstUser.sendNotification('SUBSCRIBED', receipt);
        await deleteAccount(firstUser);

        const entitlement = await secondUser.verifyPurchase(receipt);

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-01'));
    });
});

describe("after the payer's deletion", () => {
    let receipt;

    beforeEach(async () => {
        receipt = createTransaction(JANUARY, firstUser);
        await firstUser.verifyPurchase(receipt);
    });

    test('a new account can restore the purchase', async () => {
        await deleteAccount(firstUser);

        const entitlement = await secondUser.verifyPurchase(receipt);

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-01'));
    });

    test('a new account can restore the purchase before the other data is deleted', async () => {
        await releasePurchases(firestore, firstUser.userId);

        const entitlement = await secondUser.verifyPurchase(receipt);

        expect(entitlement).toEqual(createEntitlement(true, '2027-02-01'));
    });

    test("a third account's period is not credited to the account that restored it", async () => {
        await deleteAccount(firstUser);
        await secondUser.verifyPurchase(receipt);
        const thirdUser = await createPayer();

        await thirdUser.sendNotification('SUBSCRIBED', createTransaction(FEBRUARY, thirdUser));

        expect(await secondUser.readAccount()).toMatchObject(createEntitlement(true, '2027-02-01'));
    });

    test("a renewal with the payer's token is credited to the account that restored it", async () => {
        await deleteAccount(firstUser);
        await secondUser.verifyPurchase(receipt);

        await secondUser.sendNotification('DID_RENEW', createTransaction(FEBRUARY, firstUser));

        expect(await secondUser.readAccount()).toMatchObject(createEntitlement(true, '2027-03-01'));
    });

    test('a receipt from before a refund grants nothing', async () => {
        await firstUser.sendNotification('REFUND', createRefund(receipt, '2027-01-03'));
        await deleteAccount(firstUser);

        const entitlement = await secondUser.verifyPurchase(receipt);

        expect(entitlement).toEqual(createEntitlement(false, '2027-01-03'));
    });

    test('the purchase holds only its refunded periods', async () => {
        const refund = createRefund(createTransaction(DECEMBER, firstUser), '2026-12-01');
        await firstUser.sendNotification('REFUND', refund);

        await deleteAccount(firstUser);

        expect(await readDocument(`purchases/${originalTransactionId}`)).toEqual({
            schemaVersion: 1,
            updatedAt: expect.anything(),
            userId: null,
            periodsByTransactionId: {
                1: expect.objectContaining({ revokedAt: Date.parse('2026-12-01') }),
            },
        });
    });
});
