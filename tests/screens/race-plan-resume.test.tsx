import { act, screen } from '@testing-library/react-native';

import { launchSubscriber } from '../support/actions';
import { writeServerDocument } from '../support/server';
import { startPlan } from '../support/subscription';

test('Home warns about the next long run when a race plan resumes after missed weeks', async () => {
    const { device, runtime } = await launchSubscriber();
    const { userId } = runtime.store.getState().session;
    const { plan } = await startPlan(runtime, {
        templateKey: 'first-10k',
        fitnessInput: { recent5kSec: 1800 },
        daysPerWeek: 3,
        longDay: 3,
        restDay: 4,
        startDate: '2055-01-06',
        hasRaceDate: true,
    });
    device.clock.setWallTime(Date.parse('2055-02-01T12:00Z'));
    act(() => device.system.emitForeground());

    await writeServerDocument(`users/${userId}/plans/${plan.id}`, { resumeDate: '2055-02-01' });

    expect(await screen.findByText(/on Wednesday, Feb 3 is a big step up/)).toBeOnTheScreen();
});
