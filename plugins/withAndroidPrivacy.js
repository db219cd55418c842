const { mkdirSync, readFileSync, writeFileSync, existsSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const INTERNET =
  '<uses-permission android:name="android.permission.INTERNET" tools:node="replace" />';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('')}</cloud-backup>
  <device-transfer />
</data-extraction-rules>
`;

/** Rules out cloud backups but not a move to a new phone, and gives debug builds their way to Metro. */
module.exports = function withAndroidPrivacy(original) {
  const config = withAndroidManifest(original, (changed) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(changed.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return changed;
  });
  return withDangerousMod(config, [
    'android',
    (changed) => {
      const sources = join(changed.modRequest.platformProjectRoot, 'app/src');
      mkdirSync(join(sources, 'main/res/xml'), { recursive: true });
      writeFileSync(join(sources, 'main/res/xml/data_extraction_rules.xml'), RULES);
      const manifests = ['debug', 'debugOptimized'].map((type) =>
        join(sources, type, 'AndroidManifest.xml'),
      );
      for (const path of manifests.filter((manifest) => existsSync(manifest))) {
        const manifest = readFileSync(path, 'utf8');
        if (!manifest.includes(INTERNET))
          writeFileSync(path, manifest.replace('<application', `${INTERNET}\n    <application`));
      }
      return changed;
    },
  ]);
};
