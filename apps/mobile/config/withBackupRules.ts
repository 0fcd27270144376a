import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

// Naming any file leaves out all others: packs, offence drafts, keys. The latest writes are in the -wal file.
const include = (flags = '') =>
  ['personal.db', 'personal.db-wal'].map((name) => `<include domain="file" path="SQLite/${name}"${flags} />`);

/** The first is read by Android 11 and older. A patrol rota goes to the cloud only under the user's screen lock. */
const RULES = {
  backup_rules: [
    '<full-backup-content>',
    ...include(' requireFlags="clientSideEncryption"'),
    '</full-backup-content>',
  ],
  data_extraction_rules: [
    '<data-extraction-rules>',
    ...['<cloud-backup disableIfNoEncryptionCapabilities="true">', ...include(), '</cloud-backup>'],
    ...['<device-transfer>', ...include(), '</device-transfer>'],
    '</data-extraction-rules>',
  ],
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [name, lines] of Object.entries(RULES)) {
        writeFileSync(
          join(folder, `${name}.xml`),
          ['<?xml version="1.0" encoding="utf-8"?>', ...lines].join('\n'),
        );
      }
      return mod;
    },
  ]);

/** Makes Android back up the personal store and nothing else. */
export const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
