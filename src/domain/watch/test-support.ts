import {
    encodeWatchAcknowledgement,
    encodeWatchContext,
    encodeWatchVerseAudioMetadata,
    type WatchAccount,
} from '.';

export const TEST_ACCOUNT: WatchAccount = {
    userId: 'user-1',
    settings: {
        units: 'km',
        healthSync: true,
        segmentCues: true,
        paceAlerts: true,
        splitAnnouncements: false,
        cueHaptics: true,
    },
    planWorkouts: [
        {
            id: 'plan-1_0',
            date: '2027-01-10',
            sport: 'run',
            title: '1 × 4 min intervals',
            segments: [
                {
                    label: 'work',
                    durationSec: 240,
                    targetLowSecPerKm: 300,
                    targetHighSecPerKm: 330,
                    effort: 'interval',
                    name: 'Interval',
                    targetText: '5:00–5:30 /km',
                    startCueText: 'Interval. 4 minutes at 5 15 per kilometer',
                },
                {
                    label: 'cooldown',
                    distanceM: 400,
                    targetLowSecPerKm: 390,
                    targetHighSecPerKm: 450,
                    effort: 'easy',
                    name: 'Cool-down',
                    targetText: '6:30–7:30 /km',
                    startCueText: 'Cool-down. 400 meters at 7 minutes per kilometer',
                },
            ],
        },
    ],
    verses: [
        {
            date: '2027-01-10',
            reference: '2 Timothy 4:7',
            text: 'I have fought the good fight. I have finished the course. I have kept the faith.',
            audioFile: '2-timothy-4-7.m4a',
        },
    ],
};

export function createPhonePayloads(): Record<string, Record<string, string>> {
    return {
        signedInContext: encodeWatchContext(TEST_ACCOUNT),
        signedOutContext: encodeWatchContext(null),
        acknowledgement: encodeWatchAcknowledgement('workout1'),
        verseAudioMetadata: encodeWatchVerseAudioMetadata('2-timothy-4-7.m4a'),
    };
}
