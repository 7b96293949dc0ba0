import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const resources = join(platformProjectRoot, 'app/src/main/res/xml');
      await cp(join(projectRoot, 'plugins/backup-rules'), resources, { recursive: true });
      return mod;
    },
  ]);

/** Takes the records to a new Android phone. expo-secure-store's own rules would leave them behind. */
export const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return manifest;
  });
