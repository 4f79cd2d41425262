export const onboarding = {
    step: 'Step {{number}} of {{count}}',
    loadingAccount: 'Opening your account',
    offline: {
        title: 'Waiting for a connection',
        message: 'Unweary needs to go online once to open your account on this phone.',
    },
    profile: {
        title: 'What should we call you?',
        description: 'Friends find you by this name. You can change it later.',
        displayName: 'Display name',
        nameMissing: 'Enter a name.',
        units: 'Show distances in',
    },
    location: {
        title: 'Measure every step',
        message:
            'Unweary uses your location to measure distance and pace, and only while you record. Where you go is visible to you alone.',
        allow: 'Allow location',
    },
    health: {
        title: 'See your daily steps',
        message:
            'Connect {{storeName}} to see today’s steps on Home and to save your workouts there. Your steps never leave this phone.',
        allow: 'Connect {{storeName}}',
    },
};
