import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const INCLUDE_DATABASES = '<include domain="database" path="." />';

/** Android 12 and later read `dataExtractionRules`, and earlier versions `fullBackupContent`. */
const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_DATABASES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASES}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASES}</device-transfer>
</data-extraction-rules>`,
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await mkdir(outputDirectory, { recursive: true });

      for (const { resourceName, xml } of RULE_FILES) {
        await writeFile(path.join(outputDirectory, `${resourceName}.xml`), xml);
      }

      return modConfig;
    },
  ]);

/**
 * Puts AsyncStorage's database into the phone's backup, and leaves out the shared preferences that
 * hold the session token. The rules of expo-secure-store would leave out the database.
 */
const withAndroidRecordBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);

    for (const { attribute, resourceName } of RULE_FILES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }

    return manifestConfig;
  });

export default withAndroidRecordBackup;
