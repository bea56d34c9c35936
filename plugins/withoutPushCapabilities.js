const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement and the Live Activities flags. expo-notifications and expo-widgets
 * add them unconditionally, and the app uses neither.
 */
module.exports = function withoutPushCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeLiveActivities);
};

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function removeLiveActivities(config) {
  delete config.modResults.NSSupportsLiveActivities;
  delete config.modResults.NSSupportsLiveActivitiesFrequentUpdates;
  return config;
}
