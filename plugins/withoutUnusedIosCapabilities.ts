import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, and expo-task-manager the `fetch` mode. */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

  return withInfoPlist(configWithoutPush, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};

export default withoutUnusedIosCapabilities;
