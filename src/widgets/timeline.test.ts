import verses from '../../assets/verses/verses.json';
import {
    CARD_STATES,
    createAccountData,
    createEntry,
    createTimeline,
} from '../../tests/widgets/states';
import { TimelineBuilder } from './timeline';

const MONDAY = '2027-01-04';

test('has Thursday’s verse and workout when built on Monday', () => {
    const timeline = createTimeline(createAccountData(), MONDAY);

    expect(timeline[3]).toMatchObject({
        startMs: Date.UTC(2027, 0, 7),
        verse: { text: verses[6].text },
        plan: { headline: { value: 'Easy run' }, url: 'unweary://plan-day/thursday' },
    });
});

test('has the verse of day 366 on 2028-12-31', () => {
    const timeline = createTimeline(null, '2028-12-25');

    expect(timeline[6]).toMatchObject({ date: '2028-12-31', verse: { text: verses[365].text } });
});

test('asks for a launch after 30 days', () => {
    const timeline = createTimeline();

    expect(timeline.slice(29).map(({ week }) => week.caption)).toEqual([
        'This week',
        'Tap to bring this up to date',
    ]);
});

test('starts each entry at local midnight across a DST change', () => {
    const timeZone = {
        getUtcOffsetMin: (timeMs) => (timeMs < Date.UTC(2027, 2, 14, 7) ? -300 : -240),
    };

    const timeline = new TimelineBuilder().buildTimeline({
        today: '2027-03-14',
        timeZone,
        account: null,
    });

    expect(timeline.slice(0, 2).map(({ startMs }) => startMs)).toEqual([
        Date.UTC(2027, 2, 14, 5),
        Date.UTC(2027, 2, 15, 4),
    ]);
});

test.each([
    [1, '2027-01-11'],
    [0, '2027-01-10'],
])('resets the week with firstWeekday %i on %s', (firstWeekday, expectedDate) => {
    const timeline = createTimeline(createAccountData({ firstWeekday }));

    expect(timeline.find(({ week }) => week.headline.value !== '9.3').date).toBe(expectedDate);
});

test('scales the daily bars to the longest day', () => {
    const { bars } = createEntry().week;

    expect(bars.map(({ heightFraction }) => heightFraction)).toEqual([1, 0, 0.5, 0, 0, 0, 0]);
});

test('omits today’s steps from tomorrow’s entry', () => {
    expect(createTimeline()[1].steps.headline.value).toBe('—');
});

test('omits yesterday’s steps from today’s entry', () => {
    expect(createEntry({}, '2027-01-07').steps.headline.value).toBe('—');
});

test('dates the latest workout relative to each entry', () => {
    const overlines = createTimeline().map(({ latest }) => latest.overline);

    expect(overlines.slice(0, 3)).toEqual(['Today', 'Yesterday', 'Wednesday']);
});

test('shows no plan workout on a day after subscriptionExpiresAt', () => {
    const entitlement = { isSubscriber: true, subscriptionExpiresAt: Date.UTC(2027, 0, 6, 18) };

    const timeline = createTimeline(createAccountData({ entitlement }));

    expect(timeline.slice(0, 2).map(({ plan }) => plan.headline.value)).toEqual([
        '5 × 3 min intervals',
        'Open Unweary',
    ]);
});

test('reuses the plan cards when only the step reading changes', () => {
    const builder = new TimelineBuilder();
    const input = { today: MONDAY, timeZone: { getUtcOffsetMin: () => 0 } };
    const [previousEntry] = builder.buildTimeline({ ...input, account: createAccountData() });

    const account = createAccountData({ stepReading: null });
    const [entry] = builder.buildTimeline({ ...input, account });

    expect(entry.plan).toBe(previousEntry.plan);
});

test('contains no null or undefined value, which UserDefaults rejects', () => {
    const entries = CARD_STATES.map(([, , entry]) => entry);

    expect(JSON.stringify(entries, (_key, value) => value ?? null)).not.toMatch(/[:,[]null/);
});
