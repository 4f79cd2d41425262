import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createAudioService } from './audio-service';

jest.mock('expo-audio', () => ({
    createAudioPlayer: jest.fn(),
    setAudioModeAsync: jest.fn(),
    setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const CHIME_ASSET_ID = 1;
const VERSE_ASSET_ID = 2;

let audio;
let controller;
let player;
let sessionStates;

beforeEach(() => {
    jest.resetAllMocks();
    jest.useFakeTimers();
    sessionStates = [];
    jest.mocked(setIsAudioActiveAsync).mockImplementation(async (isActive) => {
        sessionStates.push(isActive ? 'active' : 'inactive');
    });
    jest.mocked(setAudioModeAsync).mockResolvedValue();
    jest.mocked(createAudioPlayer).mockImplementation(() => {
        player = Object.assign(new EventEmitter(), {
            isLoaded: true,
            play: jest.fn(),
            remove: jest.fn(),
            release: jest.fn(),
        });
        return player;
    });
    audio = createAudioService(CHIME_ASSET_ID);
    controller = new AbortController();
});

afterEach(() => jest.useRealTimers());

async function emitStatus(status) {
    await flushPromises();
    player.emit('playbackStatusUpdate', { playing: true, currentTime: 0, ...status });
    await flushPromises();
}

/** Resolves to the outcome of the cue. */
function speakCue() {
    return audio.speakText('Speed up', { signal: controller.signal }).then(
        () => 'resolved',
        () => 'rejected',
    );
}

function getSpeechOptions() {
    return jest.mocked(Speech.speak).mock.lastCall[1];
}

test('keeps the session active while it speaks after the tone', async () => {
    void speakCue();

    await emitStatus({ currentTime: 0.4 });

    expect(Speech.speak).toHaveBeenCalledWith('Speed up', expect.anything());
    expect(sessionStates).toEqual(['active']);
});

test.each([
    ['ends', () => getSpeechOptions().onDone(), 'resolved'],
    ['is aborted', () => controller.abort(), 'resolved'],
    ['fails', () => getSpeechOptions().onError(new Error('No voice')), 'rejected'],
    ['never starts', () => emitStatus({ currentTime: 6 }), 'rejected'],
    ['never ends', () => emitStatus({ didJustFinish: true }), 'rejected'],
])('releases the session without a timer if speech %s', async (_name, endSpeech, expected) => {
    const outcome = speakCue();
    await emitStatus({ currentTime: 0.4 });

    await endSpeech();

    expect(await outcome).toBe(expected);
    expect(sessionStates).toEqual(['active', 'inactive']);
    expect(player.release).toHaveBeenCalled();
});

test('leaves a mode that does not duck music if the session is reactivated', async () => {
    const outcome = speakCue();
    await emitStatus({ currentTime: 0.4 });

    getSpeechOptions().onDone();
    await outcome;

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
});

test('speaks even if the chime fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    void speakCue();

    await emitStatus({ playing: false, error: 'Decoder error' });

    expect(Speech.speak).toHaveBeenCalled();
});

test('stops a verse and releases its session before a cue starts', async () => {
    const verse = audio.playAsset(VERSE_ASSET_ID, { signal: new AbortController().signal });
    await emitStatus({ currentTime: 1 });

    void speakCue();
    await verse;
    await flushPromises();

    expect(sessionStates).toEqual(['active', 'inactive', 'active']);
});

test('resolves if a muted phone ignores a playback with respectsSilentMode', async () => {
    const verse = audio.playAsset(VERSE_ASSET_ID, {
        signal: controller.signal,
        respectsSilentMode: true,
    });
    await emitStatus({ playing: false });

    jest.advanceTimersByTime(3000);

    await expect(verse).resolves.toBeUndefined();
});

test('does not play in silent mode with respectsSilentMode', async () => {
    void audio.playAsset(VERSE_ASSET_ID, { signal: controller.signal, respectsSilentMode: true });
    await flushPromises();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
        playsInSilentMode: false,
        interruptionMode: 'doNotMix',
    });
});
