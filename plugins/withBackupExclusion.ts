import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_RESOURCE = 'xml/data_extraction_rules';

/** sharedpref holds the text of scheduled reminders. */
const EXCLUDED_DOMAINS = ['root', 'file', 'database', 'sharedpref'];

const IOS_EXCLUSION_SOURCE = `    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

/** From Android 12, allowBackup="false" leaves device transfer on. */
const withAndroidRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const exclusions = {
        exclude: EXCLUDED_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
      };
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/main/res/${RULES_RESOURCE}.xml`,
        ),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return modConfig;
    },
  ]);

const withAndroidRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;
    return modConfig;
  });

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'hiyori-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: IOS_EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** Keeps the app's data out of cloud backups and device transfers. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidRulesFile, withAndroidRulesReference, withIosExclusion]);

export default withBackupExclusion;
