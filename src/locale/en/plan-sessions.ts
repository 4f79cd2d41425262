const sharedPurposes = {
    rest: 'Rest is part of the plan: today is when your body grows stronger.',
    walk: 'A relaxed walk builds the habit while your legs recover from running.',
    easy: 'Build your endurance at a pace where you could hold a conversation.',
    recovery: 'Loosen your legs at the slow end of the range, and finish fresher than you began.',
    intervals: 'Hard, even repeats raise your top-end fitness, so make the last match the first.',
    tempo: 'A comfortably hard effort teaches you to hold a strong pace for longer.',
    runWalk: 'Gentle running with walk breaks lets your legs and lungs adapt together.',
    climbing:
        'Build climbing strength on a steady hill or in a bigger gear, going by effort, not speed.',
    light: 'A shorter outing this week lets your body absorb the work you’ve done.',
    taper: 'The hard work is behind you, so keep this one relaxed and let your legs freshen.',
    tuneUp: 'A few quick efforts keep your legs sharp for the big day without tiring them.',
    beforeGoal: 'Keep it short and gentle, and save your strength for the big day.',
    timeGoal: 'Warm up first, start under control, then work toward the fast end of your range.',
    afterGoal: 'Move gently to ease your legs, and give thanks for how far you’ve come.',
};

export const planSessions = {
    templates: {
        'first-5k': {
            name: 'First 5K',
            tagline: 'from walk breaks to 5K',
            badge: { mi: '5K', km: '5K' },
        },
        'faster-5k': {
            name: 'Faster 5K',
            tagline: 'intervals and tempo',
            badge: { mi: '5K', km: '5K' },
        },
        'first-10k': {
            name: 'First 10K',
            tagline: 'build steady distance',
            badge: { mi: '10K', km: '10K' },
        },
        'faster-10k': {
            name: 'Faster 10K',
            tagline: 'hold a stronger pace',
            badge: { mi: '10K', km: '10K' },
        },
        'first-half-marathon': {
            name: 'First Half Marathon',
            tagline: 'go long, gently',
            badge: { mi: '13.1', km: '21.1' },
        },
        'first-marathon': {
            name: 'First Marathon',
            tagline: 'run with endurance',
            badge: { mi: '26.2', km: '42.2' },
        },
        'first-50k': {
            name: 'First 50K',
            tagline: 'beyond the marathon',
            badge: { mi: '50K', km: '50K' },
        },
        'first-long-ride': {
            name: 'First Long Ride',
            tagline: 'settle into the saddle',
            badge: { mi: '31', km: '50' },
        },
        'build-endurance': {
            name: 'Build Endurance',
            tagline: 'ride longer, tire less',
            badge: { mi: '50', km: '80' },
        },
        'first-metric-century': {
            name: 'First Metric Century',
            tagline: 'your first 100K',
            badge: { mi: '62', km: '100' },
        },
        'gran-fondo-prep': {
            name: 'Gran Fondo Prep',
            tagline: 'climbs and long days',
            badge: { mi: '75', km: '120' },
        },
        'first-century': {
            name: 'First Century',
            tagline: '100 miles in a day',
            badge: { mi: '100', km: '161' },
        },
    },
    fitnessLevels: {
        run: {
            beginner: {
                label: 'Just starting',
                description: 'I mostly walk, or I’m back after a long break.',
            },
            occasional: { label: 'Now and then', description: 'I can jog for about 30 minutes.' },
            regular: {
                label: 'Most weeks',
                description: 'I run two or three times a week, up to an hour.',
            },
            experienced: {
                label: 'Well trained',
                description: 'I run four or more times a week, some of it fast.',
            },
        },
        ride: {
            beginner: {
                label: 'Just starting',
                description: 'I can ride gently for about 45 minutes.',
            },
            occasional: {
                label: 'Now and then',
                description: 'I can ride for about an hour and a half.',
            },
            regular: {
                label: 'Most weeks',
                description: 'Two hours on the bike feels comfortable.',
            },
            experienced: {
                label: 'Well trained',
                description: 'I often ride for three hours or more.',
            },
        },
    },
    title: {
        rest: 'Rest',
        walk: 'Recovery walk',
        easy: { run: 'Easy run', ride: 'Easy ride' },
        recovery: { run: 'Recovery run', ride: 'Recovery spin' },
        long: { run: 'Long run', ride: 'Long ride' },
        goal: { run: 'Race day: {{distance}}', ride: 'The big ride: {{distance}}' },
        intervals: '{{repeats}} intervals',
        tempo: '{{repeats}} tempo',
        climbing: '{{repeats}} climbs',
        runWalk: '{{repeats}} run and walk',
        continuousRun: '{{repeats}} run',
        repeats: '{{repeatCount}} × {{length}}',
    },
    race: { kilometers: '{{distanceKm}}K', halfMarathon: 'Half marathon', marathon: 'Marathon' },
    purpose: {
        run: {
            ...sharedPurposes,
            long: 'Unhurried time on your feet builds the endurance that will carry you to the finish.',
            speed: 'Short, quick repeats wake up your stride, so stay relaxed and don’t sprint.',
            fueling:
                'Go long and slow, walk when you need to, and practice eating and drinking as you go.',
            peak: 'Your longest run before the goal is a rehearsal, so start slowly in your race-day gear.',
            finishGoal:
                'This is the day you trained for: start gently, walk if you need to, and enjoy the finish.',
        },
        ride: {
            ...sharedPurposes,
            long: 'Unhurried time in the saddle builds the endurance that will carry you to the finish.',
            speed: 'Short, quick efforts sharpen your pedaling, so spin fast in a light gear.',
            fueling:
                'Go long and steady, and practice eating and drinking a little every half hour.',
            peak: 'Your longest ride before the goal is a rehearsal for your pacing, food and gear.',
            finishGoal:
                'This is the day you trained for: start gently, eat and drink early, and stop whenever you need to.',
        },
    },
    segment: {
        warmup: 'Warm-up',
        warmup_walk: 'Warm-up walk',
        cooldown: 'Cool-down',
        cooldown_walk: 'Cool-down walk',
        recover: 'Recover',
        recover_walk: 'Walk',
        interval: 'Interval',
        tempo: 'Tempo',
        run: 'Run',
        ride: 'Ride',
        numbered: '{{name}} {{number}} of {{total}}',
    },
    length: {
        seconds: '{{seconds}} s',
        minutes: '{{minutes}} min',
        minutesAndSeconds: '{{minutes}} min {{seconds}} s',
        meters: '{{meters}} m',
    },
    range: '{{from}}–{{to}} {{unit}}',
    effort: 'Effort {{min}}–{{max}} of 10',
};
