import { act, screen } from '@testing-library/react-native';

import {
    enterText,
    launchSubscriber,
    pressButton,
    pressTab,
    recordWorkout,
    selectOption,
} from '../support/actions';

let device;

beforeEach(async () => {
    const app = await launchSubscriber();
    device = app.device;
    await pressTab('Plan');
});

test('reads "24" as a 5K time of 24:00', async () => {
    await pressButton(/Faster 5K/);

    await enterText('Your recent 5K time', '24');

    expect(screen.getByLabelText('Easy: 6:00 /km')).toBeOnTheScreen();
});

test.each([
    ['3:00', 'Enter a 5K time from 13:00 to 1:00:00.'],
    ['fast', 'Enter minutes and seconds, like 30:00.'],
])('explains why "%s" is not a valid 5K time', async (text, expected) => {
    await pressButton(/Faster 5K/);

    await enterText('Your recent 5K time', text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('prefills the recorded 5K best', async () => {
    await recordWorkout(device, { distanceM: 5200, speedMps: 4 });
    await pressButton('Back');

    await pressButton(/Faster 5K/);

    expect(await screen.findByDisplayValue('20:50')).toBeOnTheScreen();
});

test('suggests an earlier plan for a century after a longest ride of "12,5"', async () => {
    await selectOption('Cycling');
    await pressButton(/First Century/);

    await enterText('Longest ride in the last month (km)', '12,5');

    expect(screen.getByText(/big step from where you are/)).toBeOnTheScreen();
});

test('puts the goal on the selected race date', async () => {
    await pressButton(/First 10K/);
    await pressButton(/^Plan around/);
    await selectOption('Race date');
    await pressButton(/Sat, Mar 20/);

    act(() => device.dateTimePicker.selectValue(new Date(2055, 3, 18)));

    expect(screen.getByText(/goal on Apr 18$/)).toBeOnTheScreen();
});

test('offers Retry when a plan is built offline', async () => {
    await pressButton(/First 10K/);
    await screen.findByText('Days per week');
    act(() => device.network.setOnline(false));

    await pressButton('Build my plan');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
