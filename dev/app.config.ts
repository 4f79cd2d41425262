import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

/** Native projects are built from the root configuration; this one only serves JavaScript. */
const config: ExpoConfig = {
    name: appConfig.name,
    slug: appConfig.slug,
    scheme: appConfig.scheme,
    version: appConfig.version,
    orientation: appConfig.orientation,
    userInterfaceStyle: appConfig.userInterfaceStyle,
    ios: { bundleIdentifier: appConfig.ios?.bundleIdentifier },
    android: { package: appConfig.android?.package },
};

export default config;
