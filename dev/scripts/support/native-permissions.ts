import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

const IOS_USAGE_KEYS = [
    'NSBluetoothAlwaysUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    // expo-dev-launcher removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
];
const IOS_BACKGROUND_MODES = ['audio', 'bluetooth-central', 'location', 'processing'];
const IOS_ENTITLEMENTS = [
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
    'com.apple.security.application-groups',
];

const ANDROID_PERMISSIONS = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_HEALTH_DATA_IN_BACKGROUND',
    'health.READ_STEPS',
    'health.WRITE_DISTANCE',
    'health.WRITE_EXERCISE',
    'health.WRITE_EXERCISE_ROUTE',
    'health.WRITE_HEART_RATE',
].map((name) => `android.permission.${name}`);

const infoPlistSchema = z.looseObject({
    UIBackgroundModes: z.array(z.string()),
    NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.literal(false) }),
});

const privacyManifestSchema = z.object({
    NSPrivacyTracking: z.literal(false),
    NSPrivacyCollectedDataTypes: z.array(z.unknown()).nonempty(),
    NSPrivacyAccessedAPITypes: z.array(z.unknown()).nonempty(),
});

const lockfileSchema = z.object({ packages: z.record(z.string(), z.unknown()) });

function assertSameMembers(subject: string, actual: string[], expected: string[]): void {
    const unexpected = actual.filter((name) => !expected.includes(name));
    const missing = expected.filter((name) => !actual.includes(name));
    assert(unexpected.length === 0, `Unexpected ${subject}: ${unexpected.join(', ')}`);
    assert(missing.length === 0, `Missing ${subject}: ${missing.join(', ')}`);
}

export function checkIosPermissions(projectDirectory: string): void {
    const readPlist = (fileName: string): object =>
        plist.parse(readFileSync(path.join(projectDirectory, 'ios/Unweary', fileName), 'utf8'));
    const infoPlist = infoPlistSchema.parse(readPlist('Info.plist'));
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    const entitlements = Object.keys(readPlist('Unweary.entitlements'));

    assertSameMembers('usage descriptions', usageKeys, IOS_USAGE_KEYS);
    assertSameMembers('UIBackgroundModes', infoPlist.UIBackgroundModes, IOS_BACKGROUND_MODES);
    assertSameMembers('entitlements', entitlements, IOS_ENTITLEMENTS);
    privacyManifestSchema.parse(readPlist('PrivacyInfo.xcprivacy'));
}

/** The manifests of the app and its npm packages. Those of Maven dependencies require Gradle. */
function listManifestPaths(projectDirectory: string): string[] {
    const lockfile = readFileSync(path.join(projectDirectory, 'package-lock.json'), 'utf8');
    const packagePaths = Object.keys(lockfileSchema.parse(JSON.parse(lockfile)).packages);
    return ['android/app', ...packagePaths.map((packagePath) => path.join(packagePath, 'android'))]
        .map((modulePath) =>
            path.join(projectDirectory, modulePath, 'src/main/AndroidManifest.xml'),
        )
        .filter((manifestPath) => existsSync(manifestPath));
}

export async function checkAndroidPermissions(projectDirectory: string): Promise<void> {
    const manifests = await Promise.all(
        listManifestPaths(projectDirectory).map(AndroidConfig.Manifest.readAndroidManifestAsync),
    );
    const declarations = manifests
        .flatMap(({ manifest }) => [
            ...(manifest['uses-permission'] ?? []),
            ...(manifest['uses-permission-sdk-23'] ?? []),
        ])
        .map(({ $: attributes }) => attributes);
    const removedNames = declarations
        .filter((attributes) => attributes['tools:node'] === 'remove')
        .map((attributes) => attributes['android:name']);
    const requestedNames = declarations
        .map((attributes) => attributes['android:name'])
        .filter((name) => !removedNames.includes(name));

    assertSameMembers('Android permissions', requestedNames, ANDROID_PERMISSIONS);
}
