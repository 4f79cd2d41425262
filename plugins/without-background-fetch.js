const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the `fetch` background mode, which expo-task-manager always adds. The location task
 * needs only the `location` mode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutBackgroundFetch = (config) =>
    withInfoPlist(config, (plistConfig) => {
        const modes = plistConfig.modResults.UIBackgroundModes ?? [];
        plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
        return plistConfig;
    });

module.exports = withoutBackgroundFetch;
