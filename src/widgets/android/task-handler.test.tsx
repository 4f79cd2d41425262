import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { CARD_STATES, createEntry, LONGEST_VERSE_ENTRY } from '../../../tests/widgets/states';
import { WIDGET_NAMES } from '../content';
import { handleWidgetTask } from './task-handler';

const SMALL = { width: 160, height: 180 };
const WIDE = { width: 340, height: 180 };

/** Returns the trees that the library sends to the native module, or `undefined` for none. */
async function runTask(kind, refreshTimeline, size = SMALL, widgetAction = 'WIDGET_UPDATE') {
    let trees;
    const renderWidget = ({ light, dark }) => {
        trees = { light: buildWidgetTree(light), dark: buildWidgetTree(dark) };
    };
    const widgetInfo = { widgetName: WIDGET_NAMES[kind], ...size };
    await handleWidgetTask({ widgetAction, widgetInfo, renderWidget }, refreshTimeline);
    return trees;
}

function listProps({ props, children }) {
    return [props, ...children.flatMap(listProps)];
}

function listTexts(tree) {
    return listProps(tree).flatMap(({ text }) => text ?? []);
}

afterEach(() => jest.restoreAllMocks());

describe.each([
    ['small', 'light', SMALL],
    ['small', 'dark', SMALL],
    ['wide', 'light', WIDE],
    ['wide', 'dark', WIDE],
])('%s in the %s theme', (_sizeName, themeName, size) => {
    test.each(CARD_STATES)(
        'renders %s: %s',
        async (kind, _state, entry, headline, caption, uri) => {
            const trees = await runTask(kind, async () => [entry], size);

            expect(listTexts(trees[themeName])).toEqual(
                expect.arrayContaining([headline, caption]),
            );
            expect(trees[themeName].props).toMatchObject({
                clickAction: 'OPEN_URI',
                clickActionData: { uri },
            });
        },
    );
});

test.each([
    ['verse', '#FFFFFF', '#0A0A0A'],
    ['week', '#FFFFFF', '#0A0A0A'],
    ['plan', '#FFC53D', '#FFC53D'],
])('fills %s with %s and %s', async (kind, lightColor, darkColor) => {
    const { light, dark } = await runTask(kind, async () => [createEntry()]);

    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
        lightColor,
        darkColor,
    ]);
});

test('links the verse to its screen', async () => {
    const { light } = await runTask('verse', async () => [createEntry()], WIDE);

    expect(light.props.clickActionData).toEqual({ uri: 'unweary://verse' });
});

test('scales the longest verse to its view without a line limit', async () => {
    const { light } = await runTask('verse', async () => [LONGEST_VERSE_ENTRY], WIDE);

    const props = listProps(light).find(({ text }) => text === LONGEST_VERSE_ENTRY.verse.text);
    expect(props).toMatchObject({ adjustsFontSizeToFit: true, height: 'match_parent' });
    expect(props.maxLines).toBeUndefined();
});

test('shows the details in the wide size', async () => {
    const { light } = await runTask('latest', async () => [createEntry()], WIDE);

    expect(listTexts(light)).toEqual(expect.arrayContaining(['Avg pace', '9:22']));
});

test('describes the card to a screen reader', async () => {
    const { light } = await runTask('steps', async () => [createEntry()]);

    expect(light.props.accessibilityLabel).toBe('3,208, Steps today, at 12:00 PM');
});

test('renders nothing for a deleted widget', async () => {
    expect(
        await runTask('week', async () => [createEntry()], SMALL, 'WIDGET_DELETED'),
    ).toBeUndefined();
});

test('keeps the previous drawing if the refresh fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    expect(await runTask('week', () => Promise.reject(new Error('Read failed')))).toBeUndefined();
});
