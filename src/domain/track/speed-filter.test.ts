import { createTrack, displacePoints } from '../../../tests/support/tracks';
import { TrackAccumulator } from '.';

const MINUTE_LEG = { durationSec: 60, speedMps: 3 };

function replayPoints(points) {
    const accumulator = new TrackAccumulator('run');
    points.forEach((point) => accumulator.addPoint(point, point.speedMps));
    return accumulator;
}

function reportConstantSpeed({ points }, speedMps) {
    return points.map((point) => ({ ...point, speedMps }));
}

/** The value alternates by 1 mm/s, so that it is not stale. */
function reportSteadySpeed({ points }, speedMps) {
    return points.map((point) => ({ ...point, speedMps: speedMps + (point.t % 2) / 1000 }));
}

test('the current speed ignores a position error along the direction of travel', () => {
    const track = createTrack([{ ...MINUTE_LEG, headingDeg: 90 }]);
    const displacedTrack = displacePoints(track, { startSec: 59, endSec: 60 }, 5);

    const accumulator = replayPoints(reportSteadySpeed(displacedTrack, 3));

    expect(accumulator.getCurrentSpeedMps(60)).toBeCloseTo(3, 1);
});

test.each([-0.05, 0.05])('reduces a bias of %d to under 0.5%% in 15 minutes', (bias) => {
    const track = createTrack([{ durationSec: 900, speedMps: 3 }]);

    const accumulator = replayPoints(reportSteadySpeed(track, 3 * (1 + bias)));

    expect(Math.abs(accumulator.getLastPointSpeedMps() / 3 - 1)).toBeLessThan(0.005);
});

test('the current speed comes from positions 6 s after the last reported speed', () => {
    const { points } = createTrack([MINUTE_LEG]);

    const accumulator = replayPoints(points.with(54, { ...points[54], speedMps: 5 }));

    expect(accumulator.getCurrentSpeedMps(60)).toBeCloseTo(3, 1);
});

test('a reported speed of 0 changes neither movingSec nor the current speed', () => {
    const track = createTrack([{ durationSec: 600, speedMps: 1.2 }]);

    const accumulator = replayPoints(reportConstantSpeed(track, 0));

    expect(accumulator.getStats().movingSec).toBe(600);
    expect(accumulator.getCurrentSpeedMps(600)).toBeCloseTo(1.2, 1);
});

test('the current speed comes from positions while the receiver repeats one value', () => {
    const accumulator = replayPoints(reportConstantSpeed(createTrack([MINUTE_LEG]), 2));

    expect(accumulator.getCurrentSpeedMps(60)).toBeCloseTo(3, 1);
});

test('ignores a speed above 3 times that of the positions', () => {
    const track = createTrack([MINUTE_LEG]);

    expect(replayPoints(reportSteadySpeed(track, 10)).getLastPointSpeedMps()).toBeNull();
});

test('ignores the speed of a rejected fix', () => {
    const track = displacePoints(createTrack([MINUTE_LEG]), { startSec: 60, endSec: 60 }, 200);

    expect(replayPoints(reportSteadySpeed(track, 3)).getLastPointSpeedMps()).toBeNull();
});

test('ignores the speed while the positions show a stop', () => {
    const track = createTrack([MINUTE_LEG, { durationSec: 10, speedMps: 0 }]);

    expect(replayPoints(reportSteadySpeed(track, 3)).getLastPointSpeedMps()).toBeNull();
});
