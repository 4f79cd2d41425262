const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement, which expo-notifications always adds. Reminders are local.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
    withEntitlementsPlist(config, (plistConfig) => {
        delete plistConfig.modResults['aps-environment'];
        return plistConfig;
    });

module.exports = withoutPushEntitlement;
