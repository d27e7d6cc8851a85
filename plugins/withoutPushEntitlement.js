const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds this entitlement, which local reminders do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = withoutPushEntitlement;
