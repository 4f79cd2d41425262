// Checks the native projects after `expo prebuild`. The argument is the project directory.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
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
    const readPlist = (filePath: string): unknown =>
        plist.parse(readFileSync(path.join(iosDirectory, filePath), 'utf8'));

    for (const { props } of watchTarget.props.buildConfigurationList.props.buildConfigurations) {
        const settings = buildSettingsSchema.parse(props.buildSettings);
        infoPlistSchema.parse(readPlist(settings.INFOPLIST_FILE));
        entitlementsSchema.parse(readPlist(settings.CODE_SIGN_ENTITLEMENTS));

        const prefix = `${settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier}.`;
        assert(
            settings.PRODUCT_BUNDLE_IDENTIFIER.startsWith(prefix),
            `The watch app's bundle identifier must start with ${prefix}`,
        );
    }
}

function checkWidgets(project: XcodeProject, projectDirectory: string): void {
    const readText = (filePath: string): string =>
        readFileSync(path.join(projectDirectory, filePath), 'utf8');
    const iosBundle = readText('ios/ExpoWidgetsTarget/index.swift');
    const androidManifest = readText('android/app/src/main/AndroidManifest.xml');

    findTarget(project, 'ExpoWidgetsTarget');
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
    checkWidgets(project, projectDirectory);
    checkHealthPrivacyLink(projectDirectory);
    checkIosPermissions(projectDirectory);
    await checkAndroidPermissions(projectDirectory);
    console.log('The native projects have the expected targets and permissions');
    return 0;
});
