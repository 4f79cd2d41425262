import { getLocalDate } from '../dates';
import { getEntitlementStatus, getFreezeDate, getPlanWorkoutStatus } from './status';
import { createPlanWorkout } from './test-support';

const NEW_YORK_OFFSET_MIN = -300;

describe('getEntitlementStatus at nowMs 1000', () => {
    test.each([
        [null, 'free'],
        [{ isSubscriber: false, subscriptionExpiresAt: null }, 'free'],
        [{ isSubscriber: true, subscriptionExpiresAt: 1001 }, 'active'],
        [{ isSubscriber: true, subscriptionExpiresAt: 1000 }, 'lapsed'],
        [{ isSubscriber: false, subscriptionExpiresAt: 1001 }, 'lapsed'],
    ])('%j is %s', (entitlement, expected) => {
        expect(getEntitlementStatus(entitlement, 1000)).toBe(expected);
    });
});

describe('getFreezeDate', () => {
    const plan = { utcOffsetMin: NEW_YORK_OFFSET_MIN };
    const entitlement = {
        isSubscriber: true,
        subscriptionExpiresAt: Date.parse('2027-01-11T02:30Z'),
    };

    test("is the date of the expiry at the plan's UTC offset", () => {
        expect(getFreezeDate(entitlement, Date.parse('2027-02-01'), plan)).toBe('2027-01-10');
    });

    test('is null before the expiry', () => {
        expect(getFreezeDate(entitlement, Date.parse('2027-01-11T02:29Z'), plan)).toBeNull();
    });

    test('is null without an entitlement', () => {
        expect(getFreezeDate(null, Date.parse('2027-02-01'), plan)).toBeNull();
    });
});

describe('getPlanWorkoutStatus of a day on 2027-01-04', () => {
    test.each([
        ['2027-01-04T23:59:59-05:00', 'scheduled'],
        ['2027-01-05T00:00:00-05:00', 'missed'],
    ])('at %s is %s', (time, expected) => {
        const today = getLocalDate(Date.parse(time), NEW_YORK_OFFSET_MIN);

        expect(getPlanWorkoutStatus(createPlanWorkout(), today, null)).toBe(expected);
    });

    test.each([
        [{ kind: 'rest' }, 'scheduled'],
        [{ status: 'done' }, 'done'],
        [{ status: 'skipped' }, 'skipped'],
    ])('with %j stays %s after its date', (overrides, expected) => {
        expect(getPlanWorkoutStatus(createPlanWorkout(overrides), '2027-02-01', null)).toBe(
            expected,
        );
    });

    test.each([
        ['2027-01-03', 'scheduled'],
        ['2027-01-04', 'scheduled'],
        ['2027-01-05', 'missed'],
    ])('in a plan frozen from %s is %s', (freezeDate, expected) => {
        expect(getPlanWorkoutStatus(createPlanWorkout(), '2027-02-01', freezeDate)).toBe(expected);
    });
});
