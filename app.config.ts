import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.unweary';
const ICON_BACKGROUND_COLOR = '#0A0A0A';

const LOCATION_USAGE =
    'Unweary uses your location to measure distance and pace and to draw your route while you record a workout.';
const PHOTOS_USAGE = 'Unweary adds the photos you choose to your workouts and profile.';

const config: ExpoConfig = {
    name: 'Unweary',
    slug: 'unweary',
    scheme: 'unweary',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        // Signs the watch target.
        appleTeamId: process.env.APPLE_TEAM_ID,
        supportsTablet: false,
        usesAppleSignIn: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: { UIBackgroundModes: ['audio', 'bluetooth-central'] },
    },
    android: {
        package: APPLICATION_ID,
        // A backup would copy raw tracks and the session's refresh token to other devices.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/monochrome-icon.png',
            backgroundColor: ICON_BACKGROUND_COLOR,
        },
        permissions: [
            // expo-task-manager delivers locations through a persisted job, which requires it.
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.health.READ_STEPS',
            'android.permission.health.WRITE_DISTANCE',
            'android.permission.health.WRITE_EXERCISE',
            'android.permission.health.WRITE_EXERCISE_ROUTE',
            'android.permission.health.WRITE_HEART_RATE',
        ],
    },
    plugins: [
        ['expo-router', { root: './src/routes' }],
        // Health Connect requires API level 26.
        ['expo-build-properties', { android: { minSdkVersion: 26 } }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-icon.png',
                imageWidth: 120,
                backgroundColor: ICON_BACKGROUND_COLOR,
            },
        ],
        'expo-apple-authentication',
        [
            'expo-location',
            {
                locationWhenInUsePermission: LOCATION_USAGE,
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                // The library links Core Motion, so the App Store rejects a build without this text.
                motionUsagePermission: 'Unweary does not read your motion activity.',
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: false,
                isAndroidForegroundServiceEnabled: true,
                androidForegroundServiceIcon: './assets/images/notification-icon.png',
            },
        ],
        [
            'react-native-ble-manager',
            {
                neverForLocation: true,
                bluetoothAlwaysPermission:
                    'Unweary uses Bluetooth to read your heart-rate sensor while you train.',
            },
        ],
        [
            '@kingstinct/react-native-healthkit',
            {
                background: false,
                NSHealthShareUsageDescription: 'Unweary reads your steps to show today’s total.',
                NSHealthUpdateUsageDescription:
                    'Unweary adds your workouts to Health if health sync is on.',
            },
        ],
        'react-native-health-connect',
        './plugins/with-health-privacy-link',
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                // It would add a media service on Android, where the location service suffices.
                enableBackgroundPlayback: false,
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission: PHOTOS_USAGE,
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        [
            'expo-media-library',
            {
                photosPermission: PHOTOS_USAGE,
                savePhotosPermission: 'Unweary saves your workout videos to the camera roll.',
                granularPermissions: [],
            },
        ],
        '@react-native-community/datetimepicker',
        // Mods run in reverse order, so this one runs after that of expo-notifications.
        './plugins/without-push-entitlement',
        ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#FFC53D' }],
        './plugins/without-background-fetch',
        './plugins/without-unused-permissions',
        './plugins/with-privacy-manifest',
        './plugins/with-widgets',
        '@bacons/apple-targets',
        './plugins/with-early-watch-embedding',
    ],
};

export default config;
