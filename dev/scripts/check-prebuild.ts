// Checks the native projects after `expo prebuild`. The argument is the project directory.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { z } from 'zod';

import widgetNames from '../../src/widgets/names.json';
import { checkAndroidPermissions, checkIosPermissions } from './support/native-permissions';
import { runScript } from './support/script';

const usageDescriptionSchema = z.string().includes('Unweary');

const infoPlistSchema = z.object({
    NSHealthShareUsageDescription: usageDescriptionSchema,
    NSHealthUpdateUsageDescription: usageDescriptionSchema,
    NSLocationWhenInUseUsageDescription: usageDescriptionSchema,
    UIBackgroundModes: z.tuple([z.literal('audio'), z.literal('location')]),
    WKBackgroundModes: z.tuple([z.literal('workout-processing')]),
    WKRunsIndependentlyOfCompanionApp: z.literal(true),
});

const entitlementsSchema = z.strictObject({ 'com.apple.developer.healthkit': z.literal(true) });

const buildSettingsSchema = z.object({
    SDKROOT: z.literal('watchos'),
    PRODUCT_BUNDLE_IDENTIFIER: z.string(),
    INFOPLIST_KEY_CFBundleDisplayName: z.literal('Unweary'),
    INFOPLIST_KEY_WKCompanionAppBundleIdentifier: z.string(),
    INFOPLIST_FILE: z.string(),
    CODE_SIGN_ENTITLEMENTS: z.string(),
});

const privacyManifestSchema = z.object({
    NSPrivacyTracking: z.literal(false),
    NSPrivacyAccessedAPITypes: z.array(
        z.object({ NSPrivacyAccessedAPITypeReasons: z.array(z.string()) }),
    ),
});

/** Apple's reason for reading the `UserDefaults` of an app group. */
const APP_GROUP_DEFAULTS_REASON = '1C8F.1';

/** The Swift names of Apple's required-reason APIs. */
const REQUIRED_REASON_API_PATTERN =
    /UserDefaults|AppStorage|systemUptime|mach_absolute_time|(creation|modification)Date|volume\w*Capacity|system(Free)?Size|\b[fl]?stat(v?fs)?\(|getattrlist/i;

function readPlist(iosDirectory: string, filePath: string): unknown {
    return plist.parse(readFileSync(path.join(iosDirectory, filePath), 'utf8'));
}

function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
    const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
    assert(PBXNativeTarget.is(target), `The project has no native target named ${name}`);
    return target;
}

function checkEmbedding(phoneTarget: PBXNativeTarget, watchTarget: PBXNativeTarget): void {
    const { buildPhases, dependencies } = phoneTarget.props;
    const embedIndex = buildPhases.findIndex(
        (phase) =>
            PBXCopyFilesBuildPhase.is(phase) &&
            phase.props.dstPath === '$(CONTENTS_FOLDER_PATH)/Watch' &&
            phase.props.files.some(
                ({ props }) => props.fileRef === watchTarget.props.productReference,
            ),
    );
    const launcherIndex = buildPhases.findIndex((phase) =>
        phase.getDisplayName().includes('Expo Dev Launcher'),
    );

    assert(embedIndex !== -1, 'No build phase embeds the watch app');
    assert(embedIndex < launcherIndex, 'The embed phase must precede the Expo Dev Launcher phase');
    assert(
        dependencies.some(({ props }) => props.target === watchTarget),
        'The phone target does not depend on the watch target',
    );
}

function checkConfigurations(watchTarget: PBXNativeTarget, iosDirectory: string): void {
    for (const { props } of watchTarget.props.buildConfigurationList.props.buildConfigurations) {
        const settings = buildSettingsSchema.parse(props.buildSettings);
        infoPlistSchema.parse(readPlist(iosDirectory, settings.INFOPLIST_FILE));
        entitlementsSchema.parse(readPlist(iosDirectory, settings.CODE_SIGN_ENTITLEMENTS));

        const prefix = `${settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier}.`;
        assert(
            settings.PRODUCT_BUNDLE_IDENTIFIER.startsWith(prefix),
            `The watch app's bundle identifier must start with ${prefix}`,
        );
    }
}

/** The reasons in the one privacy manifest that `target` copies into its bundle. */
function readPrivacyReasons(target: PBXNativeTarget, iosDirectory: string): string[] {
    const manifestPaths = target
        .getResourcesBuildPhase()
        .props.files.map(({ props }) => props.fileRef?.props.path ?? '')
        .filter((filePath) => filePath.endsWith('PrivacyInfo.xcprivacy'));
    assert.equal(manifestPaths.length, 1, `${target.props.name} must have one privacy manifest`);

    return privacyManifestSchema
        .parse(readPlist(iosDirectory, manifestPaths[0]))
        .NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons);
}

function checkPrivacyManifests(project: XcodeProject, projectDirectory: string): void {
    const readReasons = (targetName: string): string[] =>
        readPrivacyReasons(findTarget(project, targetName), path.join(projectDirectory, 'ios'));

    for (const targetName of ['Unweary', 'ExpoWidgetsTarget']) {
        assert(
            readReasons(targetName).includes(APP_GROUP_DEFAULTS_REASON),
            `The privacy manifest of ${targetName} lacks reason ${APP_GROUP_DEFAULTS_REASON}`,
        );
    }

    const watchDirectory = path.join(projectDirectory, 'targets/watch');
    const watchApiName = readdirSync(watchDirectory, { recursive: true, encoding: 'utf8' })
        .filter((fileName) => fileName.endsWith('.swift'))
        .map((fileName) => readFileSync(path.join(watchDirectory, fileName), 'utf8'))
        .join('\n')
        .match(REQUIRED_REASON_API_PATTERN)?.[0];
    const hasWatchReasons = readReasons('UnwearyWatch').length > 0;
    assert(
        !watchApiName || hasWatchReasons,
        `The watch app uses ${watchApiName}, but its privacy manifest has no reason`,
    );
}

function checkWidgets(projectDirectory: string): void {
    const readText = (filePath: string): string =>
        readFileSync(path.join(projectDirectory, filePath), 'utf8');
    const iosBundle = readText('ios/ExpoWidgetsTarget/index.swift');
    const androidManifest = readText('android/app/src/main/AndroidManifest.xml');

    for (const name of Object.values(widgetNames)) {
        assert(iosBundle.includes(`${name}()`), `The iOS widget bundle lacks ${name}`);
        assert(androidManifest.includes(`.widget.${name}`), `AndroidManifest.xml lacks ${name}`);
    }
    assert(
        readText('ios/Unweary/Info.plist').includes('NSSupportsLiveActivities'),
        'Info.plist lacks NSSupportsLiveActivities',
    );
}

function checkHealthPrivacyLink(projectDirectory: string): void {
    const activityPath = 'android/app/src/main/java/app/unweary/MainActivity.kt';
    const activity = readFileSync(path.join(projectDirectory, activityPath), 'utf8');

    assert(activity.includes('unweary://privacy'), 'MainActivity.kt lacks the link to /privacy');
    assert.equal(
        activity.match(/fun onNewIntent/g)?.length,
        1,
        'MainActivity.kt must override onNewIntent exactly once',
    );
}

runScript(async () => {
    const projectDirectory = path.resolve(process.argv[2] ?? '.');
    const iosDirectory = path.join(projectDirectory, 'ios');
    const project = XcodeProject.open(path.join(iosDirectory, 'Unweary.xcodeproj/project.pbxproj'));
    const watchTarget = findTarget(project, 'UnwearyWatch');

    checkEmbedding(findTarget(project, 'Unweary'), watchTarget);
    checkConfigurations(watchTarget, iosDirectory);
    assert(
        existsSync(path.join(projectDirectory, 'targets/watch/Assets.xcassets/AppIcon.appiconset')),
        'The watch target has no icon',
    );
    checkWidgets(projectDirectory);
    checkPrivacyManifests(project, projectDirectory);
    checkHealthPrivacyLink(projectDirectory);
    checkIosPermissions(projectDirectory);
    await checkAndroidPermissions(projectDirectory);
    console.log('The native projects have the expected targets and permissions');
    return 0;
});
