import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-notifications claims the push entitlement, and every notification of ours is local. List this plugin before it:
 * the first listed has the last word.
 */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush;
