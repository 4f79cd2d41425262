import { setImmediate as flushPromises } from 'node:timers/promises';

import { FakeRecordingDevice } from '../../dev/fake-recording-device';
import {
    addGpsNoise,
    addReportedSpeeds,
    createTrack,
    displacePoints,
    replayPoints,
} from '../../tests/support/tracks';

const RUN = {
    label: 'work',
    effort: 'interval',
    durationSec: 60,
    targetLowSecPerKm: 300,
    targetHighSecPerKm: 330,
};
const WALK = {
    label: 'recover',
    effort: 'walk',
    durationSec: 90,
    targetLowSecPerKm: 590,
    targetHighSecPerKm: 790,
};

let device, spokenTexts;

beforeEach(() => {
    device = new FakeRecordingDevice();
    spokenTexts = device.services.audio.spokenTexts;
});

afterEach(() => jest.restoreAllMocks());

/** Discards the first segment's cue. */
async function startWorkout(segments) {
    await device.startGuidedRun(segments);
    device.emitSample();
    spokenTexts.length = 0;
}

function runAtPace(durationSec, paceSecPerKm = 315) {
    return device.simulateMovementWithCues({ durationSec, speedMps: 1000 / paceSecPerKm });
}

function finishTrack() {
    device.recorder.finishRecording();
    return device.savedRecordings[0].track;
}

describe('segments', () => {
    test('speaks each cue from samples alone, and records beyond the last segment', async () => {
        await device.startGuidedRun([RUN, WALK]);

        await runAtPace(170);

        expect(spokenTexts).toEqual([
            'Interval. 1 minute at 5 15 per kilometer',
            '10 seconds left',
            'Walk. 90 seconds',
            '10 seconds left',
            'Workout complete. Well done. Recording continues until you finish',
        ]);
        expect(device.getRecording()).toMatchObject({
            status: 'recording',
            guidance: { segmentIndex: 2 },
        });
    });

    test('speaks one walk cue after no samples from 40 s to 100 s', async () => {
        await startWorkout([RUN, WALK]);
        await runAtPace(40);

        device.collectSamples({ durationSec: 59, speedMps: 2 });
        await runAtPace(10, 700);

        expect(spokenTexts).toEqual(['Walk. 50 seconds left']);
    });

    test('does not advance during a pause', async () => {
        await startWorkout([RUN, WALK]);
        await runAtPace(20);

        device.recorder.pauseRecording();
        await runAtPace(300, 500);

        expect(device.getRecording().guidance).toMatchObject({ segmentIndex: 0, remainingSec: 40 });
        expect(spokenTexts).toEqual([]);
    });

    test('saves the times of the started segments, with pauses and skips', async () => {
        await startWorkout([RUN, WALK, RUN, WALK]);
        await runAtPace(20);
        device.recorder.pauseRecording();
        await runAtPace(100);
        await device.recorder.resumeRecording();
        await runAtPace(50);
        device.recorder.skipSegment();
        await runAtPace(15);

        expect(finishTrack().segmentTimes).toEqual([
            { startSec: 0, endSec: 160 },
            { startSec: 160, endSec: 170 },
            { startSec: 170, endSec: 185 },
        ]);
    });

    test('announces only splits if getPlanSegments returns null', async () => {
        await startWorkout(null);

        await runAtPace(520);

        expect(spokenTexts).toEqual(['Kilometer 1. 5 minutes 15 seconds']);
        expect(device.getRecording().guidance).toBeNull();
        expect(finishTrack().segmentTimes).toBeUndefined();
    });

    test.each(['pauseRecording', 'finishRecording', 'discardRecording', 'dispose'])(
        '%s stops the current cue',
        async (methodName) => {
            device.services.audio.holdsSpeech = true;
            await startWorkout([RUN]);

            device.recorder[methodName]();

            expect(device.services.audio.musicVolumeChanges).toEqual(['ducked', 'full']);
        },
    );
});

describe('pace alerts for a band of 300 to 330 s/km', () => {
    const steadyTrack = createTrack([{ durationSec: 900, speedMps: 1000 / 315 }]);

    beforeEach(async () => {
        device.cuePreferences.splitAnnouncements = false;
        await startWorkout([{ ...RUN, durationSec: 1200 }]);
    });

    test.each([20, 75])('alerts exactly once in %i s at 360 s/km', async (durationSec) => {
        await runAtPace(durationSec, 360);

        expect(spokenTexts).toEqual(['Speed up']);
    });

    test('says "Speed up" at 345 s/km, then "Slow down" at 290 s/km', async () => {
        await runAtPace(60, 345);
        await runAtPace(60, 290);

        expect(spokenTexts).toEqual(['Speed up', 'Slow down']);
    });

    test.each([10, 30])('ignores one fix %i m to the side', async (offsetM) => {
        await replayPoints(
            device,
            displacePoints(steadyTrack, { startSec: 50, endSec: 50 }, offsetM).points,
        );

        expect(spokenTexts).toEqual([]);
    });

    test('ignores the noise of a poor signal', async () => {
        await replayPoints(device, addGpsNoise(steadyTrack, { seed: 1 }).points);

        expect(spokenTexts).toEqual([]);
    });

    describe('with a reported speed on a poor signal', () => {
        const ON_TARGET_LEG = { durationSec: 600, speedMps: 1000 / 315 };

        function replayLegs(legs, bias = 0) {
            const { points } = addGpsNoise(createTrack(legs), { seed: 1 });
            const speedError = { seed: 1, standardDeviationMps: 0.1, bias };
            return replayPoints(device, addReportedSpeeds(points, legs, speedError));
        }

        test('alerts within 35 s of a change to 360 s/km', async () => {
            await replayLegs([ON_TARGET_LEG, { durationSec: 35, speedMps: 1000 / 360 }]);

            expect(spokenTexts).toEqual(['Speed up']);
        });

        test('does not alert on target if the receiver repeats a stale speed', async () => {
            const { points } = createTrack([ON_TARGET_LEG]);

            await replayPoints(
                device,
                points.map((point) => ({ ...point, speedMps: 2.5 })),
            );

            expect(spokenTexts).toEqual([]);
        });

        test('does not alert on target after one impossible speed', async () => {
            const speedError = { seed: 1, standardDeviationMps: 0.05 };
            const track = createTrack([ON_TARGET_LEG]);
            const points = addReportedSpeeds(track.points, [ON_TARGET_LEG], speedError);

            await replayPoints(device, points.with(60, { ...points[60], speedMps: 80 }));

            expect(spokenTexts).toEqual([]);
        });

        test.each([-0.03, 0, 0.03])('does not alert on target with a bias of %d', async (bias) => {
            await replayLegs([ON_TARGET_LEG], bias);

            expect(spokenTexts).toEqual([]);
        });
    });
});

describe('recovery', () => {
    beforeEach(async () => {
        await startWorkout([RUN, WALK, RUN]);
        await runAtPace(20);
        device.recorder.skipSegment();
        await runAtPace(60);
        spokenTexts.length = 0;
    });

    test('resumes in the segment after a skip, and repeats no cue', async () => {
        device.planSegments = null;

        device.relaunchApp(600);
        await device.recorder.resumeRecording();
        await runAtPace(5);

        expect(device.getRecording().guidance).toMatchObject({ segmentIndex: 1, remainingSec: 25 });
        expect(spokenTexts).toEqual([]);
    });

    test('announces the segment that started during a short relaunch', () => {
        device.relaunchApp(45);

        expect(spokenTexts).toEqual(['Interval 2 of 2. 45 seconds left at 5 15 per kilometer']);
    });

    test('returns to the interrupted segment if location updates cannot restart', async () => {
        device.services.location.startError = new Error('Not in the foreground');

        device.relaunchApp(45);
        await flushPromises();

        expect(device.getRecording().guidance).toMatchObject({ segmentIndex: 1, remainingSec: 30 });
    });

    test('recovers the recording unguided if its guidance is unreadable', () => {
        const header = JSON.parse(device.accountStore.getString('journal-header/primary'));
        header.value.guidance.segments = 'corrupt';
        device.accountStore.set('journal-header/primary', JSON.stringify(header));

        device.relaunchApp(600);

        expect(device.getRecording()).toMatchObject({ guidance: null, stats: { durationSec: 80 } });
    });
});

describe('failures', () => {
    function throwError() {
        throw new Error('Simulated failure');
    }

    test.each([
        [
            'getPlanSegments',
            () => Object.defineProperty(device, 'planSegments', { get: throwError }),
        ],
        [
            'getCuePreferences',
            () => Object.defineProperty(device, 'cuePreferences', { get: throwError }),
        ],
        ['speakText', () => (device.services.audio.speakText = throwError)],
        ['playPattern', () => (device.services.haptics.playPattern = throwError)],
    ])('saves every point if %s throws', async (_name, injectFailure) => {
        jest.spyOn(console, 'warn').mockImplementation();
        device.planSegments = [RUN, WALK];
        injectFailure();

        await device.recorder.startRecording({ type: 'run', planWorkoutId: 'plan-workout' });
        await runAtPace(100);

        expect(finishTrack().points).toHaveLength(100);
    });
});
