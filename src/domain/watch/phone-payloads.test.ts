import { encodeWatchContext } from '.';
import phonePayloads from '../../../tests/watch/fixtures/phone-payloads.json';
import { createPhonePayloads, TEST_ACCOUNT } from './test-support';

// After an intended change, run scripts/generate-watch-fixtures.ts.
test('encodes the payloads that the Swift tests decode', () => {
    expect(createPhonePayloads()).toEqual(phonePayloads);
});

test('encodes the context in ASCII', () => {
    expect(encodeWatchContext(TEST_ACCOUNT).context).toMatch(/^[ -~]+$/);
});

test('omits the latest plan workouts from a context over the size limit', () => {
    const [planWorkout] = TEST_ACCOUNT.planWorkouts;
    const segments = Array(100).fill(planWorkout.segments[0]);
    const planWorkouts = ['2027-01-12', '2027-01-10', '2027-01-11'].map((date) => ({
        ...planWorkout,
        date,
        segments,
    }));

    const { context } = encodeWatchContext({ ...TEST_ACCOUNT, planWorkouts });

    expect(JSON.parse(context).account.planWorkouts).toMatchObject([
        { date: '2027-01-10' },
        { date: '2027-01-11' },
    ]);
});
