export const widgets = {
    signedOut: {
        title: 'Sign in',
        plan: 'See today’s workout here',
        week: 'See your weekly distance here',
        steps: 'See your daily steps here',
        latest: 'See your latest workout here',
    },
    expired: {
        title: 'Open Unweary',
        caption: 'Tap to bring this up to date',
        verse: 'Open Unweary for today’s verse',
    },
    plan: {
        free: { title: 'Training plans', caption: 'Included with a subscription' },
        empty: 'Choose your next goal',
        frozen: { title: 'Plan on hold', caption: 'Renew to pick it back up' },
        startsOn: 'Starts {{date}}',
        next: '{{date}}: {{title}}',
        rest: 'Rest is part of the plan',
        target: 'Target',
        shortLabel: { plan: 'Plan', rest: 'Rest' },
    },
    week: { workouts: 'Workouts', inline: '{{distance}} this week' },
    steps: {
        readAt: 'at {{time}}',
        unread: 'Tap to update',
        unauthorized: 'Allow access in {{storeName}}',
        unavailable: 'Needs {{storeName}}',
    },
    activity: {
        starting: 'Get ready',
        noGpsSignal: 'No GPS signal',
        stale: 'Tap to resume',
    },
};
