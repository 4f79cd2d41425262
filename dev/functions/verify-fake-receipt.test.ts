import { SUBSCRIPTION_PRODUCT_IDS } from '@/domain/schema';

import { FakeBilling } from '../fakeBilling';
import { verifyFakeReceipt } from './verify-fake-receipt';

const APP_ACCOUNT_TOKEN = 'ba7816bf-8f01-8fea-8141-40de5dae2223';

let billing;

beforeEach(() => {
    billing = new FakeBilling({ getWallTimeMs: Date.now });
});

test("a fake purchase has its payer's appAccountToken", async () => {
    const { transaction } = await billing.purchase(
        SUBSCRIPTION_PRODUCT_IDS.year,
        APP_ACCOUNT_TOKEN,
    );

    const { appAccountToken } = await verifyFakeReceipt(transaction.signedTransaction);

    expect(appAccountToken).toBe(APP_ACCOUNT_TOKEN);
});

test("an approved pending purchase has its payer's appAccountToken", async () => {
    billing.purchaseOutcome = 'pending';
    await billing.purchase(SUBSCRIPTION_PRODUCT_IDS.year, APP_ACCOUNT_TOKEN);
    billing.approvePendingPurchase();
    const [transaction] = await billing.listUnfinishedTransactions();

    const { appAccountToken } = await verifyFakeReceipt(transaction.signedTransaction);

    expect(appAccountToken).toBe(APP_ACCOUNT_TOKEN);
});
