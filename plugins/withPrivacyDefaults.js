import fs from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withEntitlementsPlist, withPlugins } =
  configPlugins;

/**
 * Applies the privacy settings that app.json has no field for. List it before expo-notifications:
 * mods run in reverse order, and this one removes an entitlement that expo-notifications adds.
 */
export default function withPrivacyDefaults(config) {
  return withPlugins(config, [withoutPushEntitlement, withRulesFile, withRulesAttribute]);
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withRulesFile(config) {
  return withDangerousMod(config, ['android', copyRulesFile]);
}

function copyRulesFile(modConfig) {
  const { projectRoot, platformProjectRoot } = modConfig.modRequest;
  fs.cpSync(
    path.join(projectRoot, 'plugins/data_extraction_rules.xml'),
    path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
  );
  return modConfig;
}

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}
