import { screen } from '@testing-library/react-native';

import { getActivePlan } from '@/crud/plan';

import { enterText, launchSignedIn, pressButton, pressTab, selectOption } from '../support/actions';
import { subscribeAthlete } from '../support/subscription';

test('a free user who opens Plans sees the paywall', async () => {
    await launchSignedIn();

    await pressTab('Plan');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

describe('a subscriber who sets up First 5K with a 30:00 5K and 3 days', () => {
    let runtime;

    beforeEach(async () => {
        ({ runtime } = await launchSignedIn({ units: 'km' }));
        await subscribeAthlete(runtime);
        await pressTab('Plan');
        await pressButton(/First 5K/);
        await enterText('Your recent 5K time', '30:00');
        await selectOption('3');
    });

    test('gets an easy pace of 7:30/km', () => {
        expect(screen.getByLabelText('Easy: 7:30 /km')).toBeOnTheScreen();
    });

    test('gets 8 weeks with 3 sessions each', async () => {
        await pressButton('Build my plan');
        await screen.findByRole('heading', { name: 'Week 1 of 8' });

        const { planWorkouts } = getActivePlan(runtime.store.getState().session);

        const sessionWeeks = planWorkouts
            .filter(({ kind }) => kind !== 'rest')
            .map(({ week }) => week);
        expect(sessionWeeks.join('')).toBe('111222333444555666777888');
    });
});
