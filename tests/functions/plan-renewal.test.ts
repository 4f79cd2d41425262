import { createPeriod, createRefund } from './app-store';
import { createUser, PLAN_INPUT } from './handler-environment';

const FIRST_PERIOD = createPeriod('1', '2026-12-17T12:00Z', '2027-01-17T12:00Z');
const RESUBSCRIPTION = createPeriod('2', '2027-01-27T12:00Z', '2027-02-27T12:00Z');

let user;

/** The dates of the long runs of weeks 1, 2 and 8. */
async function readLongRunDates() {
    const days = await Promise.all(['plan_006', 'plan_013', 'plan_055'].map(user.readPlanWorkout));
    return days.map(({ date }) => date);
}

beforeEach(async () => {
    user = createUser();
    await user.verifyPurchase(FIRST_PERIOD);
    await user.createPlan();
    user.setTime('2027-01-27T12:00Z');
});

test('moves the remaining days by 2 weeks after a lapse of 10 days', async () => {
    await user.verifyPurchase(RESUBSCRIPTION);

    expect(await readLongRunDates()).toEqual(['2027-01-10', '2027-01-31', '2027-03-14']);
});

test('moves the days once if the device and the store report the renewal concurrently', async () => {
    await Promise.all([
        user.verifyPurchase(RESUBSCRIPTION),
        user.sendNotification('SUBSCRIBED', RESUBSCRIPTION),
    ]);

    expect(await readLongRunDates()).toEqual(['2027-01-10', '2027-01-31', '2027-03-14']);
});

test('moves nothing for an on-time renewal that is reported 10 days late', async () => {
    await user.verifyPurchase(createPeriod('2', '2027-01-17T12:00Z', '2027-02-17T12:00Z'));

    expect(await readLongRunDates()).toEqual(['2027-01-10', '2027-01-17', '2027-02-28']);
});

test('moves nothing for a payment within the grace period', async () => {
    const renewalInfo = { gracePeriodExpiresDate: Date.parse('2027-02-02') };
    await user.sendNotification('DID_FAIL_TO_RENEW', FIRST_PERIOD, renewalInfo);

    await user.sendNotification('DID_RENEW', RESUBSCRIPTION);

    expect(await readLongRunDates()).toEqual(['2027-01-10', '2027-01-17', '2027-02-28']);
});

test('moves nothing when the expired purchase is restored', async () => {
    await user.verifyPurchase({ ...FIRST_PERIOD, signedDate: Date.parse('2027-01-27') });

    expect(await readLongRunDates()).toEqual(['2027-01-10', '2027-01-17', '2027-02-28']);
});

test('moves the days that a reversed refund froze', async () => {
    user.setTime('2027-01-12');
    await user.sendNotification('REFUND', createRefund(FIRST_PERIOD, '2027-01-10'));

    await user.sendNotification('REFUND_REVERSED', {
        ...FIRST_PERIOD,
        signedDate: Date.parse('2027-01-12'),
    });

    expect(await readLongRunDates()).toEqual(['2027-01-17', '2027-01-24', '2027-03-07']);
});

describe('a plan with a race date', () => {
    beforeEach(async () => {
        user.setTime('2027-01-04T12:00Z');
        await user.createPlan({ planId: 'race', input: { ...PLAN_INPUT, hasRaceDate: true } });
        user.setTime('2027-01-27T12:00Z');
    });

    test('keeps its dates and skips the sessions of the lapse', async () => {
        await user.verifyPurchase(RESUBSCRIPTION);

        const ids = ['race_006', 'race_013', 'race_020', 'race_055'];
        expect(await Promise.all(ids.map(user.readPlanWorkout))).toMatchObject([
            { date: '2027-01-10', status: 'scheduled' },
            { date: '2027-01-17', status: 'skipped' },
            { date: '2027-01-24', status: 'skipped' },
            { date: '2027-02-28', status: 'scheduled' },
        ]);
    });

    test('skips the race if it passed during the lapse', async () => {
        user.setTime('2027-03-05T12:00Z');

        await user.verifyPurchase(createPeriod('9', '2027-03-05', '2027-04-05'));

        expect(await user.readPlanWorkout('race_055')).toMatchObject({
            date: '2027-02-28',
            status: 'skipped',
        });
    });

    test('stores the date of the renewal', async () => {
        await user.verifyPurchase(RESUBSCRIPTION);

        expect(await user.readPlan('race')).toMatchObject({
            startDate: '2027-01-04',
            resumeDate: '2027-01-27',
        });
    });
});
