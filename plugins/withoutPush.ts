import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

/**
 * Turns off the push support that expo-notifications adds. Mods run in reverse order, so app.json
 * must list this plugin before expo-notifications.
 */
const withoutPush: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutFirebaseAutoInit]);

export default withoutPush;
