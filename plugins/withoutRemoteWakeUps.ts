import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins.js';

/**
 * Libraries ask iOS for push notifications and background fetch, which this app never uses.
 * List this plugin first: plugins run in reverse order, and it has to undo the others.
 */
const withoutRemoteWakeUps: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withInfoPlist(withoutPush, (info) => {
    info.modResults.UIBackgroundModes = ['location'];
    return info;
  });
};

export default withoutRemoteWakeUps;
