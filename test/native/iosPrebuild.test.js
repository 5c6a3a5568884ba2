import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins.js';
import { colors } from '../../src/theme/theme.js';
import { listCaptures, listFiles, PROJECT_ROOT, readSources } from './nativeSources.js';
import { prebuildProject, runExpo } from './prebuildProject.js';

const { unquote } = IOSConfig.XcodeUtils;

const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': ['group.app.kilospot'] };
const APP_INFO_PLIST = 'Kilospot/Info.plist';

const outputDirectory = path.join(os.tmpdir(), `kilospot-ios-${process.pid}`);

let xcodeProject;

function readIosFile(filePath) {
  return fs.readFileSync(path.join(outputDirectory, 'ios', filePath), 'utf8');
}

function readPlist(filePath) {
  return plist.parse(readIosFile(filePath));
}

function getTarget(targetName) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, targetName);
  return target;
}

function getBuildSetting(targetName, settingName) {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, {
    targetName,
  });
  return unquote(buildSettings[settingName]);
}

function listBuildPhaseFiles(targetName, phaseType) {
  const { objects } = xcodeProject.hash.project;
  const phases = getTarget(targetName).buildPhases.map(({ value }) => objects[phaseType][value]);
  const buildFiles = phases.find(Boolean).files.map(({ value }) => objects.PBXBuildFile[value]);
  return buildFiles.map(({ fileRef }) => unquote(objects.PBXFileReference[fileRef].path));
}

beforeAll(() => {
  prebuildProject(outputDirectory, 'ios');
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('iOS widget extension', () => {
  test('is an app extension target', () => {
    const { productType } = getTarget('KilospotWidgets');

    expect(unquote(productType)).toBe('com.apple.product-type.app-extension');
  });

  test('declares the WidgetKit extension point', () => {
    const { NSExtension } = readPlist(getBuildSetting('KilospotWidgets', 'INFOPLIST_FILE'));

    expect(NSExtension).toEqual({ NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' });
  });

  test("has a bundle identifier under the app's", () => {
    const bundleIdentifier = getBuildSetting('KilospotWidgets', 'PRODUCT_BUNDLE_IDENTIFIER');

    expect(bundleIdentifier).toBe('app.kilospot.widgets');
  });

  test('is a dependency of the app', () => {
    const [{ value: dependencyId }] = getTarget('Kilospot').dependencies;

    const { PBXNativeTarget, PBXTargetDependency } = xcodeProject.hash.project.objects;
    const dependency = PBXNativeTarget[PBXTargetDependency[dependencyId].target];

    expect(unquote(dependency.name)).toBe('KilospotWidgets');
  });

  test('is embedded in the app', () => {
    const embeddedFiles = listBuildPhaseFiles('Kilospot', 'PBXCopyFilesBuildPhase');

    expect(embeddedFiles).toEqual(['KilospotWidgets.appex']);
  });

  test('compiles every widget source and the generated theme', () => {
    const sourceFiles = listFiles(path.join(PROJECT_ROOT, 'widgets/ios'), '.swift');

    const compiledFiles = listBuildPhaseFiles('KilospotWidgets', 'PBXSourcesBuildPhase');

    expect(compiledFiles.sort()).toEqual([...sourceFiles, 'Theme.swift'].sort());
  });

  test.each([
    ['MARKETING_VERSION', 'CFBundleShortVersionString'],
    ['CURRENT_PROJECT_VERSION', 'CFBundleVersion'],
  ])("sets %s to the app's %s", (settingName, infoKey) => {
    expect(getBuildSetting('KilospotWidgets', settingName)).toBe(
      readPlist(APP_INFO_PLIST)[infoKey],
    );
  });

  test("has the app's deployment target", () => {
    const expected = getBuildSetting('Kilospot', 'IPHONEOS_DEPLOYMENT_TARGET');

    expect(getBuildSetting('KilospotWidgets', 'IPHONEOS_DEPLOYMENT_TARGET')).toBe(expected);
  });

  test('is declared to EAS Build', () => {
    const { extra } = JSON.parse(runExpo(outputDirectory, ['config', '--json']));

    expect(extra.eas.build.experimental.ios.appExtensions).toEqual([
      {
        targetName: 'KilospotWidgets',
        bundleIdentifier: 'app.kilospot.widgets',
        entitlements: APP_GROUP_ENTITLEMENTS,
      },
    ]);
  });

  test('declares every theme value that its sources use', () => {
    const source = readSources('widgets/ios', '.swift');
    const usedNames = listCaptures(source, /Theme(?:Color|Opacity)\.(\w+)/g);

    const declaredNames = listCaptures(readIosFile('KilospotWidgets/Theme.swift'), /let (\w+)/g);

    expect(new Set(declaredNames)).toEqual(new Set(usedNames));
  });
});

describe.each(['Kilospot', 'KilospotWidgets'])('iOS target %s', (targetName) => {
  test('has the App Group as its only entitlement, without remote push', () => {
    const entitlements = readPlist(getBuildSetting(targetName, 'CODE_SIGN_ENTITLEMENTS'));

    expect(entitlements).toEqual(APP_GROUP_ENTITLEMENTS);
  });

  test('names the App Group in its Info.plist', () => {
    const infoPlist = readPlist(getBuildSetting(targetName, 'INFOPLIST_FILE'));

    expect(infoPlist.WidgetAppGroup).toBe('group.app.kilospot');
  });

  test('builds for iPhone only', () => {
    expect(getBuildSetting(targetName, 'TARGETED_DEVICE_FAMILY')).toBe('1');
  });
});

describe('iOS app', () => {
  test('may run the background task', () => {
    expect(readPlist(APP_INFO_PLIST)).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('has a purpose text for while-in-use location only', () => {
    const infoKeys = Object.keys(readPlist(APP_INFO_PLIST));

    const purposeKeys = infoKeys.filter((key) => key.endsWith('UsageDescription'));

    expect(purposeKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('gives the solar forecast as the purpose of location access', () => {
    expect(readPlist(APP_INFO_PLIST).NSLocationWhenInUseUsageDescription).toContain('solar panels');
  });

  test('asks for approximate location', () => {
    expect(readPlist(APP_INFO_PLIST).NSLocationDefaultAccuracyReduced).toBe(true);
  });
});

test.each(['surface', 'text', 'accent', 'cheap', 'medium', 'expensive', 'solar'])(
  'the widgets use the theme color %s',
  (name) => {
    const source = readIosFile('KilospotWidgets/Theme.swift');
    const [declaration] = source.match(new RegExp(`let ${name} = .+`));

    const channels = listCaptures(declaration, /: ([\d.]+)/g);
    const bytes = Buffer.from(channels.map((channel) => Math.round(channel * 255)));

    expect(`#${bytes.toString('hex').toUpperCase()}`).toBe(colors[name]);
  },
);
