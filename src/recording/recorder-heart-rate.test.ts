import { analyzeTrack, computeWorkoutStats, createChartSeries } from '@/domain/track';

import { FakeRecordingDevice } from '../../dev/fake-recording-device';

let device;

beforeEach(async () => {
    // No test advances the timers, as on Android with the screen locked.
    jest.useFakeTimers();
    device = new FakeRecordingDevice();
    await device.heartRateMonitor.pairSensor(device.services.heartRate.sensors[0]);
    await device.startRun();
});

afterEach(() => jest.useRealTimers());

function finishTrack() {
    device.recorder.finishRecording();
    return device.savedRecordings[0].track;
}

describe('when the sensor disconnects at 60 s', () => {
    beforeEach(async () => {
        device.simulateMovement({ durationSec: 60, speedMps: 3, bpm: 150 });
        device.services.heartRate.setInRange(false);
        device.simulateMovement({ durationSec: 60, speedMps: 3, bpm: 150 });
        await jest.advanceTimersByTimeAsync(0);
    });

    test('the last point with a heart rate is at 70 s', () => {
        const { points } = finishTrack();

        expect(points.findLast((point) => point.hr !== null).t).toBe(70);
    });

    test('location samples reconnect it within 16 s, without a timer', () => {
        device.services.heartRate.setInRange(true);

        device.simulateMovement({ durationSec: 17, speedMps: 3, bpm: 160 });

        expect(finishTrack().points.at(-1).hr).toBe(160);
    });

    test('the chart has a gap until it reconnects', () => {
        device.services.heartRate.setInRange(true);
        device.simulateMovement({ durationSec: 60, speedMps: 3, bpm: 160 });

        const series = createChartSeries(analyzeTrack(finishTrack(), 'run'), 200);

        const heartRatesAfterStart = series.slice(1).map((sample) => sample.hr);
        expect([...new Set(heartRatesAfterStart)]).toEqual([150, null, 160]);
    });
});

describe('without fixes', () => {
    function runOnTreadmill(durationSec, bpm) {
        device.collectSamples({ durationSec, speedMps: 0, bpm });
    }

    function finishStats() {
        return computeWorkoutStats(finishTrack(), 'run');
    }

    beforeEach(async () => {
        device.recorder.discardRecording();
        await device.recorder.startRecording({ type: 'run' });
        // The first 15 s belong to the first fix, which can still arrive.
        runOnTreadmill(14, 90);
    });

    test('saves the average and the maximum', () => {
        runOnTreadmill(300, 140);
        runOnTreadmill(100, 160);

        expect(finishStats()).toMatchObject({ avgHr: 145, maxHr: 160 });
    });

    test('weights the time with and without fixes equally', () => {
        runOnTreadmill(600, 120);
        device.simulateMovement({ durationSec: 600, speedMps: 3, bpm: 160 });

        expect(finishStats().avgHr).toBe(140);
    });

    test('weights a measurement by the time since the previous one', () => {
        runOnTreadmill(100, 120);
        device.services.clock.advanceTime(9000);
        runOnTreadmill(1, 175);

        expect(finishStats().avgHr).toBe(125);
    });

    test('excludes a pause', () => {
        runOnTreadmill(100, 140);
        device.recorder.pauseRecording();
        runOnTreadmill(100, 190);

        expect(finishStats()).toMatchObject({ avgHr: 140, maxHr: 140 });
    });

    test('recovers the heart rate and the duration after the process ends', () => {
        runOnTreadmill(100, 140);

        device.relaunchApp(600);

        expect(finishStats()).toMatchObject({ avgHr: 140, durationSec: 114 });
    });
});

test('each sample of a late batch has the heart rate of its own time', () => {
    const easySamples = device.collectSamples({ durationSec: 30, speedMps: 3, bpm: 120 });
    const hardSamples = device.collectSamples({ durationSec: 30, speedMps: 3, bpm: 170 });

    device.services.location.emitSamples([...easySamples, ...hardSamples]);

    expect(finishTrack().points.slice(30, 32)).toMatchObject([
        { t: 30, hr: 120 },
        { t: 31, hr: 170 },
    ]);
});

test('a sample has the measurement that follows its fix by 100 ms', () => {
    const samples = device.collectSamples({ durationSec: 60, speedMps: 3, bpm: 120 });
    device.services.clock.advanceTime(900);
    samples.push(...device.collectSamples({ durationSec: 1, speedMps: 3 }));
    device.services.clock.advanceTime(100);
    device.services.heartRate.emitMeasurement(125);

    device.services.location.emitSamples(samples);

    expect(finishTrack().points.at(-1).hr).toBe(125);
});

test('the sensor stays connected during a pause', () => {
    device.recorder.pauseRecording();

    expect(device.services.heartRate.connectedSensorIds).toHaveLength(1);
});

test.each(['finishRecording', 'discardRecording', 'dispose'])(
    '%s disconnects the sensor',
    (methodName) => {
        device.simulateMovement({ durationSec: 60, speedMps: 3, bpm: 150 });

        device.recorder[methodName]();

        expect(device.services.heartRate.connectedSensorIds).toEqual([]);
    },
);
