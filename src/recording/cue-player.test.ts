import { setImmediate as flushPromises } from 'node:timers/promises';

import { CuePlayer } from './cue-player';
import { FakeAudio } from '../../dev/fakeAudio';
import { FakeClock } from '../../dev/fakeClock';
import { FakeHaptics } from '../../dev/fakeHaptics';

const ALERT = { type: 'paceAlert', paceStatus: 'slow' };
const ENDING = { type: 'segmentEnding', remainingSec: 10 };
const SPLIT = { type: 'split', units: 'mi', index: 1, durationSec: 480 };

let audio, clock, haptics, preferences, player;

beforeEach(() => {
    audio = new FakeAudio();
    audio.holdsSpeech = true;
    clock = new FakeClock();
    haptics = new FakeHaptics();
    preferences = {
        units: 'mi',
        segmentCues: true,
        paceAlerts: true,
        splitAnnouncements: true,
        cueHaptics: true,
    };
    player = new CuePlayer({ audio, clock, haptics }, () => preferences);
});

afterEach(() => jest.restoreAllMocks());

function playCues(...cues) {
    player.playCues(cues, { type: 'run', segments: [] });
}

async function finishSpeech() {
    audio.finishSpeech();
    await flushPromises();
}

test('speaks overlapping cues in order and restores the music, also after a failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    playCues(ALERT);
    playCues(SPLIT, ENDING);
    await finishSpeech();
    audio.speechError = new Error('No voice');
    await finishSpeech();

    expect(audio.spokenTexts).toEqual(['Speed up', 'Mile 1. 8 minutes']);
    expect(audio.musicVolumeChanges).toEqual([
        'ducked',
        'full',
        'ducked',
        'full',
        'ducked',
        'full',
    ]);
});

test('speaks the cue that follows a failed one', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    audio.speechError = new Error('No voice');

    playCues(ALERT, SPLIT);
    audio.speechError = null;
    await flushPromises();

    expect(audio.spokenTexts).toEqual(['Mile 1. 8 minutes']);
});

test('aborts a cue that reports no end within 15 s, and continues', () => {
    playCues(ALERT, SPLIT);

    clock.advanceTime(15_000);
    playCues();

    expect(audio.musicVolumeChanges).toEqual(['ducked', 'full', 'ducked']);
    expect(audio.spokenTexts).toEqual(['Speed up', 'Mile 1. 8 minutes']);
});

test('drops an ending cue that waited for 4 s', async () => {
    playCues(SPLIT, ENDING);

    clock.advanceTime(4000);
    await finishSpeech();

    expect(audio.spokenTexts).toEqual(['Mile 1. 8 minutes']);
});

test('drops a queued alert when its segment ends', async () => {
    playCues(SPLIT, ALERT);

    playCues({ type: 'completion' });
    await finishSpeech();
    await finishSpeech();

    expect(audio.spokenTexts).toEqual([
        'Mile 1. 8 minutes',
        expect.stringMatching(/^Workout complete/),
    ]);
});

test('stops the speech and empties the queue on cancelCues', async () => {
    playCues(ALERT, SPLIT);

    player.cancelCues();
    await flushPromises();

    expect(audio.musicVolumeChanges).toEqual(['ducked', 'full']);
});

test.each([
    ['segmentCues', ENDING],
    ['paceAlerts', ALERT],
    ['splitAnnouncements', SPLIT],
])('gives neither speech nor haptics if %s is off', (key, cue) => {
    preferences[key] = false;

    playCues(cue);

    expect(audio.spokenTexts).toEqual([]);
    expect(haptics.playedPatterns).toEqual([]);
});

test('ignores a split in the other units', () => {
    playCues({ ...SPLIT, units: 'km' });

    expect(audio.spokenTexts).toEqual([]);
});

test.each([
    [true, ['warning']],
    [false, []],
])('with cueHaptics %s, an alert plays the patterns %j', (cueHaptics, expected) => {
    preferences.cueHaptics = cueHaptics;

    playCues(ALERT);

    expect(haptics.playedPatterns).toEqual(expected);
});
