import fs from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { copySourceFiles } from './copySourceFiles.js';
import { formatSwiftTheme } from './nativeTheme.js';

const { IOSConfig, withPlugins, withXcodeProject } = configPlugins;
const { getBuildConfigurationsForListId, unquote } = IOSConfig.XcodeUtils;

const TARGET_NAME = 'KilospotWidgets';
const APP_GROUPS_ENTITLEMENT = 'com.apple.security.application-groups';

/** Adds the WidgetKit extension in widgets/ios/ and the App Group that it shares with the app. */
export default function withIosWidgets(config) {
  return withPlugins(config, [withAppGroup, withEasAppExtension, withExtensionTarget]);
}

function getAppGroup(config) {
  return `group.${config.ios.bundleIdentifier}`;
}

function getExtensionBundleIdentifier(config) {
  return `${config.ios.bundleIdentifier}.widgets`;
}

function withAppGroup(config) {
  const appGroup = getAppGroup(config);
  config.ios.entitlements = { ...config.ios.entitlements, [APP_GROUPS_ENTITLEMENT]: [appGroup] };
  config.ios.infoPlist = { ...config.ios.infoPlist, WidgetAppGroup: appGroup };
  return config;
}

/** EAS Build creates signing credentials before the Xcode project exists, from this declaration. */
function withEasAppExtension(config) {
  let section = config;
  for (const key of ['extra', 'eas', 'build', 'experimental', 'ios']) {
    section[key] ??= {};
    section = section[key];
  }
  section.appExtensions = [
    {
      targetName: TARGET_NAME,
      bundleIdentifier: getExtensionBundleIdentifier(config),
      entitlements: { [APP_GROUPS_ENTITLEMENT]: [getAppGroup(config)] },
    },
  ];
  return config;
}

function withExtensionTarget(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const outputDirectory = path.join(platformProjectRoot, TARGET_NAME);
    copySourceFiles(path.join(projectRoot, 'widgets/ios'), outputDirectory, (source) =>
      source.replaceAll('{{appGroup}}', getAppGroup(modConfig)),
    );
    fs.writeFileSync(path.join(outputDirectory, 'Theme.swift'), formatSwiftTheme());

    const project = modConfig.modResults;
    const targets = IOSConfig.Target.getNativeTargets(project);
    if (!targets.some(([, target]) => unquote(target.name) === TARGET_NAME)) {
      addExtensionTarget(project, modConfig, fs.readdirSync(outputDirectory));
    }
    return modConfig;
  });
}

function addExtensionTarget(project, config, fileNames) {
  // addTarget makes the app depend on the extension only if these sections exist.
  const { objects } = project.hash.project;
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};

  const bundleIdentifier = getExtensionBundleIdentifier(config);
  const target = project.addTarget(TARGET_NAME, 'app_extension', TARGET_NAME, bundleIdentifier);

  const group = project.addPbxGroup(fileNames, TARGET_NAME, TARGET_NAME);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);

  const swiftFileNames = fileNames.filter((fileName) => fileName.endsWith('.swift'));
  project.addBuildPhase(swiftFileNames, 'PBXSourcesBuildPhase', 'Sources', target.uuid);
  project.addBuildPhase([], 'PBXFrameworksBuildPhase', 'Frameworks', target.uuid);

  const listId = target.pbxNativeTarget.buildConfigurationList;
  for (const [, buildConfiguration] of getBuildConfigurationsForListId(project, listId)) {
    Object.assign(buildConfiguration.buildSettings, getBuildSettings(config));
  }
}

function getBuildSettings(config) {
  return {
    APPLICATION_EXTENSION_API_ONLY: 'YES',
    CODE_SIGN_ENTITLEMENTS: `${TARGET_NAME}/${TARGET_NAME}.entitlements`,
    IPHONEOS_DEPLOYMENT_TARGET: '16.4',
    SWIFT_VERSION: '5.0',
    TARGETED_DEVICE_FAMILY: '1',
    // App Store Connect requires the extension's version and build number to equal the app's.
    MARKETING_VERSION: IOSConfig.Version.getVersion(config),
    CURRENT_PROJECT_VERSION: IOSConfig.Version.getBuildNumber(config),
    ...(config.ios.appleTeamId && { DEVELOPMENT_TEAM: config.ios.appleTeamId }),
  };
}
