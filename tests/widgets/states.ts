import { createPlanWorkout, createSegment } from '@/domain/plan-state/test-support';
import { TimelineBuilder } from '@/widgets/timeline';

import verses from '../../assets/verses/verses.json';
import { createWorkout } from '../support/workouts';

/** A Wednesday, and the date of FakeClock. */
export const TODAY = '2027-01-06';
export const SUBSCRIBED = { isSubscriber: true, subscriptionExpiresAt: Date.UTC(2028, 0, 1) };

const WORK = {
    ...createSegment('interval'),
    durationSec: 180,
    targetLowSecPerKm: 288,
    targetHighSecPerKm: 300,
};
const RECOVERY = { ...createSegment('recovery'), label: 'recover', durationSec: 120 };
export const INTERVAL_SEGMENTS = [
    { ...createSegment('easy'), label: 'warmup', durationSec: 600 },
    ...[WORK, RECOVERY, WORK, RECOVERY, WORK, RECOVERY, WORK, RECOVERY, WORK],
    { ...createSegment('easy'), label: 'cooldown', durationSec: 600 },
];

export function createActivePlan(todayOverrides = {}) {
    return {
        plan: {
            id: 'plan-1',
            userId: 'owner',
            templateKey: 'faster-5k',
            sport: 'run',
            fitnessInput: { recent5kSec: 1500 },
            daysPerWeek: 3,
            longDay: 6,
            startDate: '2027-01-04',
            status: 'active',
            utcOffsetMin: 0,
            createdAt: 0,
        },
        planWorkouts: [
            createPlanWorkout(),
            createPlanWorkout({
                id: 'wednesday',
                date: TODAY,
                kind: 'intervals',
                segments: INTERVAL_SEGMENTS,
                ...todayOverrides,
            }),
            createPlanWorkout({ id: 'thursday', date: '2027-01-07' }),
            createPlanWorkout({ id: 'goal', date: '2027-01-16', week: 2, kind: 'long' }),
        ],
    };
}

/** A subscriber with two workouts this week, a plan workout today and a step count. */
export function createAccountData(overrides = {}) {
    return {
        units: 'mi',
        firstWeekday: 1,
        entitlement: SUBSCRIBED,
        isEntitled: true,
        activePlan: createActivePlan(),
        recentWorkouts: [
            createWorkout(),
            createWorkout({ localDate: '2027-01-04', distanceM: 10_025 }),
        ],
        latestWorkout: createWorkout(),
        healthStoreName: 'appleHealth',
        stepReading: {
            status: 'counted',
            stepCount: 3208,
            readAtMs: Date.UTC(2027, 0, 6, 12),
            utcOffsetMin: 0,
        },
        ...overrides,
    };
}

export function createTimeline(account = createAccountData(), today = TODAY) {
    return new TimelineBuilder().buildTimeline({
        today,
        timeZone: { getUtcOffsetMin: () => 0 },
        account,
    });
}

export function createEntry(overrides = {}, today = TODAY) {
    return createTimeline(createAccountData(overrides), today)[0];
}

const [longestVerse] = [...verses].sort((a, b) => b.text.length - a.text.length);
export const LONGEST_VERSE_ENTRY = createEntry(
    {},
    new Date(Date.UTC(2028, 0, longestVerse.dayOfYear)).toISOString().slice(0, 10),
);

const typical = createEntry();
const [signedOut] = createTimeline(null);
const expired = createTimeline().at(-1);
const empty = createEntry({
    activePlan: null,
    recentWorkouts: [],
    latestWorkout: null,
    stepReading: null,
});
const createDayEntry = (overrides) => createEntry({ activePlan: createActivePlan(overrides) });

/** Rows of kind, state, entry, expected headline, expected caption and expected URL. */
export const CARD_STATES = [
    ['plan', 'scheduled', typical, '5 × 3 min intervals', '43 min', 'unweary://plan-day/wednesday'],
    [
        'plan',
        'done',
        createDayEntry({ status: 'done', workoutId: 'w1' }),
        'Done',
        '5 × 3 min intervals',
        'unweary://workout/w1',
    ],
    [
        'plan',
        'skipped',
        createDayEntry({ status: 'skipped' }),
        'Skipped',
        '5 × 3 min intervals',
        'unweary://plan-day/wednesday',
    ],
    [
        'plan',
        'rest day',
        createDayEntry({ kind: 'rest', segments: [] }),
        'Rest day',
        'Thu: Easy run',
        'unweary://plan',
    ],
    [
        'plan',
        'not started',
        createEntry({}, '2027-01-02'),
        'Starts Jan 4',
        'Faster 5K',
        'unweary://plan',
    ],
    [
        'plan',
        'ended',
        createEntry({}, '2027-01-17'),
        'Your plan has ended',
        'See how far you’ve come',
        'unweary://plan',
    ],
    ['plan', 'no plan', empty, 'Browse plans', 'Choose your next goal', 'unweary://plan'],
    [
        'plan',
        'free user',
        createEntry({ entitlement: null, isEntitled: false, activePlan: null }),
        'Training plans',
        'Included with a subscription',
        'unweary://plan',
    ],
    [
        'plan',
        'lapsed',
        createEntry({ entitlement: { ...SUBSCRIBED, isSubscriber: false }, isEntitled: false }),
        'Plan on hold',
        'Renew to pick it back up',
        'unweary://plan',
    ],
    ['plan', 'signed out', signedOut, 'Sign in', 'See today’s workout here', 'unweary://'],
    ['plan', 'expired', expired, 'Open Unweary', 'Tap to bring this up to date', 'unweary://'],
    ['week', 'with workouts', typical, '9.3', 'This week', 'unweary://you'],
    ['week', 'empty', empty, '0', 'This week', 'unweary://you'],
    ['week', 'signed out', signedOut, 'Sign in', 'See your weekly distance here', 'unweary://'],
    ['steps', 'counted', typical, '3,208', 'Steps today', 'unweary://'],
    ['steps', 'unread', empty, '—', 'Steps today', 'unweary://'],
    [
        'steps',
        'permission denied',
        createEntry({ stepReading: { status: 'unauthorized' } }),
        'Steps today',
        'Allow access in Apple Health',
        'unweary://',
    ],
    [
        'steps',
        'no health store',
        createEntry({ stepReading: { status: 'unavailable' }, healthStoreName: 'healthConnect' }),
        'Steps today',
        'Needs Health Connect',
        'unweary://',
    ],
    ['steps', 'signed out', signedOut, 'Sign in', 'See your daily steps here', 'unweary://'],
    ['latest', 'run', typical, '3.11', 'Morning run', 'unweary://workout/workout-1'],
    [
        'latest',
        'long ride',
        createEntry({
            latestWorkout: createWorkout({
                type: 'ride',
                title: 'Around the lake and over both passes',
                localDate: '2026-12-20',
                distanceM: 165_000,
                movingSec: 22_000,
            }),
        }),
        '102.53',
        'Around the lake and over both passes',
        'unweary://workout/workout-1',
    ],
    [
        'latest',
        'without GPS',
        createEntry({ latestWorkout: createWorkout({ distanceM: 0, movingSec: 0 }) }),
        '30:00',
        'Morning run',
        'unweary://workout/workout-1',
    ],
    ['latest', 'empty', empty, 'No workouts yet', 'A walk around the block counts.', 'unweary://'],
    ['latest', 'signed out', signedOut, 'Sign in', 'See your latest workout here', 'unweary://'],
];

/** A guided run in its third interval. */
export function createSnapshot(overrides = {}) {
    return {
        timeMs: 2_000_000,
        type: 'run',
        status: 'recording',
        stats: { distanceM: 3880, durationSec: 1296, movingSec: 1296 },
        currentSpeedMps: 3,
        hasGpsSignal: true,
        guidance: {
            segments: INTERVAL_SEGMENTS,
            segmentIndex: 5,
            remainingSec: 84,
            remainingM: null,
            paceSecPerKm: 296,
            paceStatus: 'onTarget',
        },
        ...overrides,
    };
}
