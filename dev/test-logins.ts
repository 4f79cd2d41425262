export const TEST_PASSWORD = 'unweary-dev';

/** The accounts that dev/seed creates in the Auth emulator. */
export const TEST_LOGINS = {
    runner: {
        email: 'runner@example.com',
        displayName: 'Sample Runner',
        description: 'four months of mostly running, in miles',
    },
    cyclist: {
        email: 'cyclist@example.com',
        displayName: 'Sample Cyclist',
        description: 'three months of mostly riding, in kilometres',
    },
    beginner: {
        email: 'beginner@example.com',
        displayName: 'Sample Beginner',
        description: 'a new account without workouts',
    },
    subscriber: {
        email: 'subscriber@example.com',
        displayName: 'Sample Subscriber',
        description: 'a subscriber in week 4 of Faster 10K',
    },
    lapsed: {
        email: 'lapsed@example.com',
        displayName: 'Sample Lapsed',
        description: 'a lapsed subscription with a frozen plan',
    },
    hiker: {
        email: 'hiker@example.com',
        displayName: 'Sample Hiker',
        description: 'a friend of the runner who shares photos',
    },
    pacer: {
        email: 'pacer@example.com',
        displayName: 'Sample Pacer',
        description: 'a friend of the runner, in kilometres',
    },
    walker: {
        email: 'walker@example.com',
        displayName: 'Sample Walker',
        description: 'a pending request to follow the runner',
    },
} as const;

export type TestLoginKey = keyof typeof TEST_LOGINS;

export const TEST_LOGIN_KEYS = Object.keys(TEST_LOGINS) as TestLoginKey[];
