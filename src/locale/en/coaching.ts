export const coaching = {
    note: {
        title: 'Coach note',
        pending: 'Your coach is reading your splits…',
        offline: 'Your note is waiting for a connection. It arrives when you’re back online.',
        failed: 'Your note couldn’t be written this time.',
        exhausted:
            'We tried three times and couldn’t write a note for this one. The workout still counts.',
        unrequested: 'Find out what went well and what to work on next.',
        request: 'Get my note',
        locked: 'New coach notes come with a subscription.',
        refused:
            'We couldn’t start your note. Notes need an active subscription and a workout from your plan.',
        upgrade: 'After every plan workout, with a subscription',
    },
    scripture: { title: 'Workout complete', play: 'Play scripture', close: 'See my workout' },
    live: {
        next: 'Next: {{name}}, {{length}}',
        last: 'Last segment',
        remaining: 'Remaining: {{value}}',
        complete: 'Workout complete',
        completeHint: 'Keep going, or pause to finish.',
        skip: 'Skip segment',
        paceStatus: { slow: 'Slow', onTarget: 'On target', fast: 'Fast' },
        gaugeLabel: 'Pace against target: {{status}}',
    },
    settings: {
        title: 'Audio cues',
        hint: 'Cues play over your music, even with the screen locked.',
        splitAnnouncements: { label: 'Splits', description: 'Your time at each mile or kilometer' },
        segmentCues: { label: 'Segments', description: 'What’s next in a plan workout' },
        paceAlerts: { label: 'Pace alerts', description: 'When you drift off a plan’s target' },
        cueHaptics: { label: 'Vibration', description: 'Feel each cue as well' },
    },
};
