const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const plist = require('@expo/plist').default;

const withFinalXcodeProject = require('./with-final-xcode-project');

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

const APP_API_REASONS = {
    // expo-file-system checks for space before a write.
    DiskSpace: ['E174.1'],
    // Files in the app's container: MMKV and the image cache.
    FileTimestamp: ['C617.1'],
    // Elapsed time: performance.now().
    SystemBootTime: ['35F9.1'],
    // The app's own defaults, and the app group's, for which expo-widgets has no manifest.
    UserDefaults: ['CA92.1', '1C8F.1'],
};

/** Apple requires a manifest in each bundle whose executable uses a required-reason API. */
const API_REASONS_BY_TARGET_NAME = {
    // expo-widgets reads the app group's defaults. The other reasons are those of React Native,
    // which the extension links.
    ExpoWidgetsTarget: {
        FileTimestamp: ['C617.1'],
        SystemBootTime: ['35F9.1'],
        UserDefaults: ['CA92.1', '1C8F.1'],
    },
    // It uses no such API, but `pod install` adds another target's manifest to an app without one.
    UnwearyWatch: {},
};

function createManifest(dataTypes, reasonsByApiCategory) {
    return {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: dataTypes.map((dataType) => ({
            NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
            NSPrivacyCollectedDataTypeLinked: true,
            NSPrivacyCollectedDataTypeTracking: false,
            NSPrivacyCollectedDataTypePurposes: [
                'NSPrivacyCollectedDataTypePurposeAppFunctionality',
            ],
        })),
        NSPrivacyAccessedAPITypes: Object.entries(reasonsByApiCategory).map(
            ([category, reasons]) => ({
                NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
                NSPrivacyAccessedAPITypeReasons: reasons,
            }),
        ),
    };
}

function addTargetManifest(project, iosDirectory, targetName, manifest) {
    const { targets, mainGroup } = project.rootObject.props;
    const target = targets.find(({ props }) => props.name === targetName);
    if (!target) throw new Error(`The Xcode project has no target named ${targetName}`);

    const manifestPath = `${targetName}/PrivacyInfo.xcprivacy`;
    mkdirSync(path.join(iosDirectory, targetName), { recursive: true });
    writeFileSync(path.join(iosDirectory, manifestPath), plist.build(manifest));
    const fileRef = mainGroup.createFile({
        path: manifestPath,
        sourceTree: 'SOURCE_ROOT',
        lastKnownFileType: 'text.xml',
    });
    target.getResourcesBuildPhase().createFile({ fileRef });
}

/**
 * Adds a PrivacyInfo.xcprivacy to the app, the widget extension and the watch app. Only the app
 * sends data to the server, so only its manifest lists data types.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withPrivacyManifest = (config) => {
    const privacyManifests = createManifest(COLLECTED_DATA_TYPES, APP_API_REASONS);
    const appConfig = { ...config, ios: { ...config.ios, privacyManifests } };

    return withFinalXcodeProject(appConfig, (project, iosDirectory) => {
        for (const [targetName, reasons] of Object.entries(API_REASONS_BY_TARGET_NAME)) {
            addTargetManifest(project, iosDirectory, targetName, createManifest([], reasons));
        }
    });
};

module.exports = withPrivacyManifest;
