/** What the server stores. The App Store's privacy answers and src/locale/en/legal.ts must agree. */
const COLLECTED_DATA_TYPES = [
    // Apple counts a social graph, here the follows, as contacts.
    'Contacts',
    'EmailAddress',
    'Fitness',
    'Health',
    'Name',
    'OtherUserContent',
    'PhotosorVideos',
    'PreciseLocation',
    'PurchaseHistory',
    'UserID',
];

const REASONS_BY_API_CATEGORY = {
    // expo-file-system checks for space before a write.
    DiskSpace: ['E174.1'],
    // Files in the app's container: MMKV and the image cache.
    FileTimestamp: ['C617.1'],
    // Elapsed time: performance.now().
    SystemBootTime: ['35F9.1'],
    // The app's own defaults, and the app group's, for which expo-widgets has no manifest.
    UserDefaults: ['CA92.1', '1C8F.1'],
};

const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: reasons,
        }),
    ),
};

/**
 * Sets the contents of the app's PrivacyInfo.xcprivacy.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withPrivacyManifest = (config) => ({ ...config, ios: { ...config.ios, privacyManifests } });

module.exports = withPrivacyManifest;
