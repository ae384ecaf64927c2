const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes `aps-environment`, which expo-widgets adds even when `enablePushNotifications` is false.
 * Mods run in reverse order of `plugins`, so app.json must list this plugin before expo-widgets.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
