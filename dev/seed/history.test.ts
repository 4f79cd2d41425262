import { FakeClock } from '../fakeClock';
import { createHistory } from './history';

test.each(['runner', 'cyclist'] as const)('gives the %s workouts of all four types', (loginKey) => {
    const history = createHistory(loginKey, new FakeClock());

    expect(new Set(history.map(({ recording }) => recording.type))).toEqual(
        new Set(['run', 'ride', 'hike', 'walk']),
    );
});

test('has a workout in the current week early on a Monday', () => {
    const clock = new FakeClock();
    clock.setWallTime(Date.parse('2027-01-04T05:00Z'));

    const [latestWorkout] = createHistory('runner', clock);

    expect(latestWorkout.recording.startedAt).toBe(Date.parse('2027-01-04T02:00Z'));
});
