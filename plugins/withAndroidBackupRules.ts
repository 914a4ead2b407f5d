import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));

const DATA_EXTRACTION_RULES = {
  'data-extraction-rules': {
    'cloud-backup': { exclude: STORAGE_DOMAINS },
    'device-transfer': { include: STORAGE_DOMAINS },
  },
};

/** On Android 12 and later, excludes all data from cloud backup and allows device transfer. */
const withAndroidBackupRules: ConfigPlugin = (config) => {
  const configWithResource = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: DATA_EXTRACTION_RULES,
      });
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withAndroidBackupRules;
