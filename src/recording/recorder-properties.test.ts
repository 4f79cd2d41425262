import * as fc from 'fast-check';

import { computeWorkoutStats, decodeTrack, encodeTrack } from '@/domain/track';

import { FakeRecordingDevice } from '../../dev/fake-recording-device';

const PROPERTY_OPTIONS = { seed: 20270106, numRuns: 100 };

const ACTIONS = {
    deliverSamples: (device, pendingSamples) =>
        device.services.location.emitSamples(pendingSamples.splice(0)),
    pauseRecording: (device) => device.recorder.pauseRecording(),
    resumeRecording: (device) => device.recorder.resumeRecording(),
    relaunchAfter10Sec: (device) => device.relaunchApp(10),
    relaunchAfter600Sec: (device) => device.relaunchApp(600),
    setClockBack: ({ services: { clock } }) => clock.setWallTime(clock.getWallTimeMs() - 7500),
    setClockForward: ({ services: { clock } }) => clock.setWallTime(clock.getWallTimeMs() + 90_000),
};

const stepsArbitrary = fc.array(
    fc.record({
        durationSec: fc.nat(30),
        speedMps: fc.nat(5),
        delayMs: fc.nat(999),
        actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    }),
    { maxLength: 30, size: 'max' },
);

async function recordSteps(steps) {
    const device = new FakeRecordingDevice();
    const pendingSamples = [];
    await device.startRun();
    device.simulateMovement({ durationSec: 60, speedMps: 3 });
    for (const { actionName, delayMs, ...movement } of steps) {
        pendingSamples.push(...device.collectSamples(movement));
        device.services.clock.advanceTime(delayMs);
        await ACTIONS[actionName](device, pendingSamples);
    }
    device.emitSample();
    return device;
}

test('the saved statistics equal the live statistics after any sequence of events', () =>
    fc.assert(
        fc.asyncProperty(stepsArbitrary, async (steps) => {
            const device = await recordSteps(steps);
            const liveStats = device.getRecording().stats;

            device.recorder.finishRecording();

            const savedTrack = decodeTrack(encodeTrack(device.savedRecordings[0].track));
            expect(computeWorkoutStats(savedTrack, 'run')).toEqual(liveStats);
        }),
        PROPERTY_OPTIONS,
    ));

test('the recovered statistics equal the live statistics after any sequence of events', () =>
    fc.assert(
        fc.asyncProperty(stepsArbitrary, async (steps) => {
            const device = await recordSteps(steps);
            const liveStats = device.getRecording().stats;

            device.relaunchApp(600);

            expect(device.getRecording().stats).toEqual(liveStats);
        }),
        PROPERTY_OPTIONS,
    ));
