const { AndroidConfig, withPlugins } = require('expo/config-plugins');

const names = require('../src/widgets/names.json');

/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const CARD_FAMILIES = ['systemSmall', 'systemMedium'];
const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

const ANDROID_FONTS = [
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
    '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
    '@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf',
];

const WIDGETS = [
    {
        kind: 'verse',
        label: 'Verse of the Day',
        description: 'A new verse from Unweary every morning.',
        families: ['systemMedium', 'systemLarge', 'accessoryRectangular', 'accessoryInline'],
        columnCount: 4,
    },
    {
        kind: 'plan',
        label: 'Today’s Workout',
        description: 'What your Unweary plan has for you today.',
        families: [...CARD_FAMILIES, ...LOCK_SCREEN_FAMILIES],
        columnCount: 2,
    },
    {
        kind: 'week',
        label: 'Weekly Distance',
        description: 'How far you’ve gone this week, day by day.',
        families: [...CARD_FAMILIES, ...LOCK_SCREEN_FAMILIES],
        columnCount: 2,
    },
    {
        kind: 'steps',
        label: 'Daily Steps',
        description: 'Your steps so far today.',
        families: ['systemSmall'],
        columnCount: 2,
    },
    {
        kind: 'latest',
        label: 'Latest Workout',
        description: 'Your last run, ride, hike or walk.',
        families: CARD_FAMILIES,
        columnCount: 2,
    },
];

const createIosWidget = ({ kind, label, description, families }) => ({
    name: names[kind],
    displayName: label,
    description,
    ios: { supportedFamilies: families },
});

const createAndroidWidget = ({ kind, label, description, columnCount }) => ({
    name: names[kind],
    label,
    description,
    // Before Android 12, a widget of n cells declares 70n - 30 dp.
    minWidth: `${70 * columnCount - 30}dp`,
    minHeight: '110dp',
    targetCellWidth: columnCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    previewImage: `./assets/widgets/${kind}-preview.png`,
    updatePeriodMillis: UPDATE_PERIOD_MS,
});

/**
 * Adds the widgets, the Live Activity and their background refresh. expo-widgets always adds the
 * push entitlement, so this plugin must be listed after without-push-entitlement.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withWidgets = (config) =>
    withPlugins(config, [
        [
            'expo-widgets',
            {
                bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
                groupIdentifier: `group.${config.ios.bundleIdentifier}`,
                widgets: WIDGETS.map(createIosWidget),
            },
        ],
        [
            'react-native-android-widget',
            {
                fonts: ANDROID_FONTS.map((fontPath) => require.resolve(fontPath)),
                widgets: WIDGETS.map(createAndroidWidget),
            },
        ],
        'expo-background-task',
        [
            AndroidConfig.Permissions.withPermissions,
            ['android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND'],
        ],
    ]);

module.exports = withWidgets;
