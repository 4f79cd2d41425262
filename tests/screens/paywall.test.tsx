import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/api';

import { launchSignedIn, openSettings, pressButton, pressTab } from '../support/actions';

let device, runtime;

beforeEach(async () => {
    ({ device, runtime } = await launchSignedIn());
});

test.each(['/plans', '/plans/first-5k', '/plan-day/any'])(
    '%s leads a free user to the paywall',
    async (path) => {
        act(() => router.navigate(path));

        expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    },
);

test('a purchase unlocks the catalogue', async () => {
    await pressTab('Plan');

    await pressButton('Subscribe');

    expect(await screen.findByText('First Marathon')).toBeOnTheScreen();
});

test('a purchase from Settings returns there with an active status', async () => {
    await openSettings();
    await pressButton(/^Subscription/);

    await pressButton('Subscribe');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test.each([
    ['cancelled', /You weren’t charged/],
    ['failed', /store couldn’t complete that/],
])('explains a %s purchase', async (outcome, expected) => {
    device.billing.purchaseOutcome = outcome;
    await pressTab('Plan');

    await pressButton('Subscribe');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('does not blame the store for a server timeout before the payment', async () => {
    await pressTab('Plan');
    const { api } = runtime.store.getState().session;
    jest.spyOn(api, 'callFunction').mockRejectedValueOnce(new ApiError('timeout'));

    await pressButton('Subscribe');

    expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
});

test('a pending purchase unlocks the catalogue when it is approved', async () => {
    device.billing.purchaseOutcome = 'pending';
    await pressTab('Plan');
    await pressButton('Subscribe');
    await screen.findByText(/waiting for approval/);

    device.billing.approvePendingPurchase();

    expect(await screen.findByText('First Marathon')).toBeOnTheScreen();
});

test('reports that there is nothing to restore', async () => {
    await pressTab('Plan');

    await pressButton('Restore');

    expect(await screen.findByText(/didn’t find an active subscription/)).toBeOnTheScreen();
});

test('explains a store without offers', async () => {
    device.billing.offers = [];

    await pressTab('Plan');

    expect(await screen.findByText(/aren’t sold on this phone/)).toBeOnTheScreen();
});

test('Retry loads the offers after a failure', async () => {
    device.billing.offersError = new Error('Store unavailable');
    await pressTab('Plan');
    await screen.findByText(/prices couldn’t be loaded/);
    device.billing.offersError = null;

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: /per year/ })).toBeOnTheScreen();
});
