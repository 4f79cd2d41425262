import { FakeRecordingDevice } from '../../dev/fake-recording-device';

let device;

beforeEach(async () => {
    device = new FakeRecordingDevice();
    await device.recorder.startRecording({ type: 'run' });
});

function shiftWallClock(offsetSec) {
    const { clock } = device.services;
    clock.setWallTime(clock.getWallTimeMs() + offsetSec * 1000);
}

function emitSampleWithOffset(offsetSec, overrides = {}) {
    const timestampMs = device.services.clock.getWallTimeMs() + offsetSec * 1000;
    device.emitSample({ timestampMs, ...overrides });
}

/** Runs at 3 m/s with fixes that are dated `offsetSec` from the wall clock. */
function runWithTimestampOffset({ durationSec, offsetSec }) {
    for (let second = 0; second < durationSec; second++) {
        device.collectSamples({ durationSec: 1, speedMps: 3 });
        emitSampleWithOffset(offsetSec);
    }
}

/** Finishes 60 s later, so that the recording is long enough, and returns each point's `t`. */
function getSavedPointTimes() {
    device.services.clock.advanceTime(60_000);
    device.recorder.finishRecording();
    return device.savedRecordings[0].track.points.map((point) => point.t);
}

function expectStats({ distanceM, durationSec }) {
    expect(device.getRecording().stats).toMatchObject({
        distanceM: expect.closeTo(distanceM, 0),
        durationSec,
    });
}

describe('invalid fixes', () => {
    test('ignores a first fix 2 km away that is dated 10 minutes before Start', () => {
        emitSampleWithOffset(-600, { lat: 40.018 });

        device.emitSample();
        device.simulateMovement({ durationSec: 25, speedMps: 4 });

        expectStats({ distanceM: 100, durationSec: 25 });
    });

    test('ignores a stale fix that is delivered repeatedly', () => {
        emitSampleWithOffset(-600);
        device.services.clock.advanceTime(6000);
        emitSampleWithOffset(-606);
        device.services.clock.advanceTime(1000);
        emitSampleWithOffset(-607);

        expect(getSavedPointTimes()).toEqual([]);
    });

    test('ignores a fix from the future and keeps the later fixes', () => {
        emitSampleWithOffset(3600);

        device.simulateMovement({ durationSec: 3, speedMps: 3 });

        expect(getSavedPointTimes()).toEqual([1, 2, 3]);
    });

    test('ignores a fix with a non-finite coordinate', () => {
        device.emitSample({ lat: NaN });

        device.simulateMovement({ durationSec: 2, speedMps: 3 });

        expect(getSavedPointTimes()).toEqual([1, 2]);
    });
});

describe('batches', () => {
    test('dates each sample by its timestamp', () => {
        const samples = device.collectSamples({ durationSec: 3, speedMps: 3 });
        device.services.clock.advanceTime(30_000);

        device.services.location.emitSamples(samples);

        expect(getSavedPointTimes()).toEqual([1, 2, 3]);
    });

    test('sorts a batch and drops duplicates', () => {
        const [first, second, third] = device.collectSamples({ durationSec: 3, speedMps: 3 });

        device.services.location.emitSamples([third, first, second, first]);
        device.services.location.emitSamples([third]);

        expect(getSavedPointTimes()).toEqual([1, 2, 3]);
    });

    test('drops a sample that is older than an earlier batch', () => {
        const [first, second, third] = device.collectSamples({ durationSec: 3, speedMps: 3 });

        device.services.location.emitSamples([first, third]);
        device.services.location.emitSamples([second]);

        expect(getSavedPointTimes()).toEqual([1, 3]);
    });

    test('keeps the part of a late batch that precedes Pause', () => {
        device.emitSample();
        const beforePause = device.collectSamples({ durationSec: 30, speedMps: 3 });
        device.recorder.pauseRecording();
        const duringPause = device.collectSamples({ durationSec: 30, speedMps: 3 });

        device.services.location.emitSamples([...beforePause, ...duringPause]);

        expectStats({ distanceM: 90, durationSec: 30 });
    });

    test('keeps both ends of a late batch that spans Pause and Resume', async () => {
        device.emitSample();
        const beforePause = device.collectSamples({ durationSec: 30, speedMps: 3 });
        device.recorder.pauseRecording();
        const duringPause = device.collectSamples({ durationSec: 30, speedMps: 3 });
        await device.recorder.resumeRecording();
        const afterResume = device.collectSamples({ durationSec: 30, speedMps: 3 });

        device.services.location.emitSamples([...beforePause, ...duringPause, ...afterResume]);

        expectStats({ distanceM: 180, durationSec: 60 });
    });
});

describe.each([-120, 120, -86_400, 86_400])('a wall clock change of %i s', (offsetSec) => {
    beforeEach(() => {
        device.emitSample();
        device.simulateMovement({ durationSec: 300, speedMps: 3 });
    });

    test('changes neither the duration nor the distance', () => {
        shiftWallClock(offsetSec);

        device.simulateMovement({ durationSec: 300, speedMps: 3 });

        expectStats({ distanceM: 1800, durationSec: 600 });
    });

    test('loses no sample of a batch that spans the change', () => {
        const beforeChange = device.collectSamples({ durationSec: 10, speedMps: 3 });
        shiftWallClock(offsetSec);
        const afterChange = device.collectSamples({ durationSec: 10, speedMps: 3 });

        device.services.location.emitSamples([...beforeChange, ...afterChange]);

        expect(getSavedPointTimes()).toHaveLength(321);
    });

    test('loses no sample if the timestamps do not follow the change', () => {
        shiftWallClock(offsetSec);

        runWithTimestampOffset({ durationSec: 300, offsetSec: -offsetSec });

        expect(getSavedPointTimes()).toHaveLength(601);
    });
});

test.each([-300, 300])('accepts fixes that are always dated %i s off, after 5 s', (offsetSec) => {
    runWithTimestampOffset({ durationSec: 10, offsetSec });

    expect(getSavedPointTimes()).toEqual([7, 8, 9, 10]);
});
