import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Reminders are local, yet expo-notifications and expo-widgets always add the push entitlement.
 * Plugins run in reverse order, so this one is listed first in app.json to have the last word.
 */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
