const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const SWIFT_EXCLUSION = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS_XML = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS_XML}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS_XML}
  </device-transfer>
</data-extraction-rules>
`;

/** iOS has no setting for this: the documents directory must be marked at launch. */
function withIosExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // Throws when the anchor is missing, so a changed template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
function withAndroidExclusion(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);
}

/** Keeps student records, recordings and packs out of the system's backups. */
module.exports = function withBackupExclusion(config) {
  return withAndroidExclusion(withIosExclusion(config));
};
