import {
    createEnvironment,
    createWidgetRuntime,
    findModifier,
    listNodes,
    listTexts,
    loadLayout,
    NATIVE_VIEW_TYPES,
} from '../../../tests/widgets/ios-runtime';
import {
    CARD_STATES,
    createEntry,
    createSnapshot,
    LONGEST_VERSE_ENTRY,
} from '../../../tests/widgets/states';
import { createActivityContent } from '../activity-content';
import { createSymbolProps, createVerseProps } from './props';

const entry = createEntry();
let runtime;
let renderCard;
let renderVerse;
let renderActivity;

beforeAll(async () => {
    runtime = await createWidgetRuntime();
    renderCard = loadLayout(runtime, 'card-layout.tsx');
    renderVerse = loadLayout(runtime, 'verse-layout.tsx');
    renderActivity = loadLayout(runtime, 'activity-layout.tsx');
});

function listUnsupportedTypes(tree) {
    return listNodes(tree)
        .map(({ type }) => type)
        .filter((type) => !NATIVE_VIEW_TYPES.includes(type));
}

function createActivityProps(overrides) {
    return createSymbolProps(createActivityContent(createSnapshot(overrides), 'mi'));
}

function listTimers(tree) {
    return listNodes(tree)
        .map(({ props }) => props)
        .filter(({ timerInterval }) => timerInterval);
}

describe.each([
    ['systemSmall', 'light'],
    ['systemSmall', 'dark'],
    ['systemMedium', 'light'],
    ['systemMedium', 'dark'],
    ['accessoryRectangular', 'dark'],
])('%s in the %s theme', (family, colorScheme) => {
    test.each(CARD_STATES)('renders %s: %s', (kind, _state, stateEntry, headline, caption, url) => {
        const tree = renderCard(
            createSymbolProps(stateEntry[kind]),
            createEnvironment(family, colorScheme),
        );

        expect(listTexts(tree)).toEqual(expect.arrayContaining([headline, caption]));
        expect(findModifier(tree, 'widgetURL').url).toBe(url);
        expect(listUnsupportedTypes(tree)).toEqual([]);
    });
});

describe.each(['accessoryCircular', 'accessoryInline'])('%s', (family) => {
    const states = CARD_STATES.filter(([kind]) => kind === 'plan' || kind === 'week');

    test.each(states)(
        'renders %s: %s as one label',
        (kind, _state, stateEntry, _headline, _caption, url) => {
            const tree = renderCard(createSymbolProps(stateEntry[kind]), createEnvironment(family));

            expect(listTexts(tree)).toEqual([expect.stringMatching(/^.{3,26}$/)]);
            expect(findModifier(tree, 'widgetURL').url).toBe(url);
            expect(listUnsupportedTypes(tree)).toEqual([]);
        },
    );
});

describe('cards', () => {
    test.each([
        ['week', 'light', '#FFFFFF'],
        ['week', 'dark', '#0A0A0A'],
        ['plan', 'light', '#FFC53D'],
        ['plan', 'dark', '#FFC53D'],
    ])('fills %s in the %s theme with %s', (kind, colorScheme, expectedColor) => {
        const tree = renderCard(
            createSymbolProps(entry[kind]),
            createEnvironment('systemSmall', colorScheme),
        );

        expect(findModifier(tree, 'containerBackground').style.color).toBe(expectedColor);
    });

    test('uses white text if the system removes the accent background', () => {
        const environment = {
            ...createEnvironment('systemSmall'),
            showsContainerBackground: false,
        };

        const tree = renderCard(createSymbolProps(entry.plan), environment);

        const title = listNodes(tree).find(({ props }) => props.text === '5 × 3 min intervals');
        expect(findModifier(title, 'foregroundStyle').style.color).toBe('#FFFFFF');
    });

    test('adds its own margins on iOS 16', () => {
        const tree = renderCard(createSymbolProps(entry.week), { widgetFamily: 'systemSmall' });

        expect(findModifier(tree, 'padding').all).toBe(16);
    });

    test('shows the target and the plan week in the medium size', () => {
        const tree = renderCard(createSymbolProps(entry.plan), createEnvironment('systemMedium'));

        expect(listTexts(tree)).toEqual(expect.arrayContaining(['7:43–8:03 /mi', 'Week 1 of 2']));
    });
});

describe('verse', () => {
    test.each([
        ['systemMedium', 'light'],
        ['systemMedium', 'dark'],
        ['systemLarge', 'light'],
        ['systemLarge', 'dark'],
        ['accessoryRectangular', 'dark'],
        ['accessoryInline', 'dark'],
    ])('renders %s in the %s theme', (family, colorScheme) => {
        const tree = renderVerse(
            createVerseProps(entry.verse),
            createEnvironment(family, colorScheme),
        );

        expect(listTexts(tree)).toContain(entry.verse.reference);
        expect(findModifier(tree, 'widgetURL').url).toBe('unweary://verse');
        expect(listUnsupportedTypes(tree)).toEqual([]);
    });

    test('omits the heading for the longest verse in the medium size', () => {
        const { verse } = LONGEST_VERSE_ENTRY;

        const tree = renderVerse(createVerseProps(verse), createEnvironment('systemMedium'));

        expect(listTexts(tree)).toEqual([verse.text, verse.reference]);
    });

    test('has no text over the 270 characters that fit the medium size', () => {
        expect(LONGEST_VERSE_ENTRY.verse.text.length).toBeLessThanOrEqual(270);
    });
});

test('renders the placeholders from empty props', () => {
    const environment = createEnvironment('systemMedium');

    expect([renderCard({}, environment).type, renderVerse({}, environment).type]).toEqual([
        'ImageView',
        'ImageView',
    ]);
});

test.each([
    ['card-layout.tsx', createSymbolProps(entry.plan), '43 min'],
    ['verse-layout.tsx', createVerseProps(entry.verse), entry.verse.reference],
    ['activity-layout.tsx', createActivityProps(), 'Interval 3 of 5'],
])('renders %s from a development build', (fileName, props, expectedText) => {
    const renderLayout = loadLayout(runtime, fileName, { isDev: true });

    expect(JSON.stringify(renderLayout(props, createEnvironment('systemMedium')))).toContain(
        expectedText,
    );
});

describe('Live Activity', () => {
    test.each(['banner', 'expandedBottom'])('shows distance, pace and segment in %s', (region) => {
        const tree = renderActivity(createActivityProps(), {})[region];

        expect(listTexts(tree)).toEqual(
            expect.arrayContaining(['2.41', '7:56', 'Interval 3 of 5', '7:43–8:03 /mi']),
        );
    });

    test('counts the time up and the segment down with system timers', () => {
        const { banner } = renderActivity(createActivityProps(), {});

        expect(listTimers(banner)).toMatchObject([
            { timerInterval: { lower: 704_000 }, countsDown: false },
            { timerInterval: { upper: 2_084_000 }, countsDown: true },
        ]);
    });

    test.each([
        ['starting', { status: 'starting', guidance: null }, ['Get ready']],
        ['paused', { status: 'paused' }, ['Paused', '21:36', '1:24', 'Avg pace']],
        ['without GPS', { hasGpsSignal: false }, ['No GPS signal']],
        ['an unguided ride', { type: 'ride', guidance: null }, ['Ride', '6.7', 'mph']],
        [
            'a distance segment',
            { guidance: { ...createSnapshot().guidance, remainingSec: null, remainingM: 805 } },
            ['0.50 mi'],
        ],
        [
            'after the last segment',
            { guidance: { ...createSnapshot().guidance, segmentIndex: 11 } },
            ['Workout complete'],
        ],
    ])('renders %s', (_state, overrides, expectedTexts) => {
        const regions = renderActivity(createActivityProps(overrides), {});

        expect(listTexts(regions.banner)).toEqual(expect.arrayContaining(expectedTexts));
        expect(Object.values(regions).flatMap(listUnsupportedTypes)).toEqual([]);
    });

    test('stops every timer once the content is stale', () => {
        const regions = renderActivity(createActivityProps(), { isStale: true });

        expect(Object.values(regions).flatMap(listTimers)).toEqual([]);
        expect(listTexts(regions.banner)).toContain('Tap to resume');
    });

    test('keeps its props within half of the 4 KB that ActivityKit allows', () => {
        expect(Buffer.byteLength(JSON.stringify(createActivityProps()))).toBeLessThan(2048);
    });
});
