import fs from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { copySourceFiles } from './copySourceFiles.js';
import { formatAndroidTheme } from './nativeTheme.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = configPlugins;

const KOTLIN_PACKAGE = 'app.kilospot.widgets';

const WIDGET_PROVIDERS = [
  { className: 'SmallWidgetProvider', resourcePrefix: 'widget_small' },
  { className: 'MediumWidgetProvider', resourcePrefix: 'widget_medium' },
  { className: 'LargeWidgetProvider', resourcePrefix: 'widget_large' },
  { className: 'SolarDayWidgetProvider', resourcePrefix: 'widget_solar_day' },
  { className: 'SolarWeekWidgetProvider', resourcePrefix: 'widget_solar_week' },
];

const REFRESH_ACTIONS = [
  // Sent by modules/widget-store after each write.
  'app.kilospot.widgets.REFRESH',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

/** Adds the sources in widgets/android/ to the app module and declares their receivers. */
export default function withAndroidWidgets(config) {
  return withPlugins(config, [withWidgetSources, withWidgetReceivers]);
}

function withWidgetSources(config) {
  return withDangerousMod(config, ['android', copyWidgetSources]);
}

function copyWidgetSources(modConfig) {
  const { projectRoot, platformProjectRoot } = modConfig.modRequest;
  const sourceDirectory = path.join(projectRoot, 'widgets/android');
  const mainDirectory = path.join(platformProjectRoot, 'app/src/main');
  const kotlinDirectory = path.join(mainDirectory, 'java', ...KOTLIN_PACKAGE.split('.'));
  const resourceDirectory = path.join(mainDirectory, 'res');

  // The build generates the R class in the package that android.package names.
  copySourceFiles(path.join(sourceDirectory, 'kotlin'), kotlinDirectory, (source) =>
    source.replace('import app.kilospot.R', `import ${modConfig.android.package}.R`),
  );
  fs.cpSync(path.join(sourceDirectory, 'res'), resourceDirectory, { recursive: true });
  fs.writeFileSync(path.join(resourceDirectory, 'values/widget_theme.xml'), formatAndroidTheme());
  return modConfig;
}

function withWidgetReceivers(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => !receiver.$['android:name'].startsWith(KOTLIN_PACKAGE),
    );
    application.receiver = [
      ...otherReceivers,
      ...WIDGET_PROVIDERS.map(buildProviderReceiver),
      buildReceiver('WidgetRefreshReceiver', REFRESH_ACTIONS),
    ];
    return modConfig;
  });
}

function buildReceiver(className, actions) {
  return {
    $: { 'android:name': `${KOTLIN_PACKAGE}.${className}`, 'android:exported': 'false' },
    'intent-filter': [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }],
  };
}

function buildProviderReceiver({ className, resourcePrefix }) {
  const receiver = buildReceiver(className, ['android.appwidget.action.APPWIDGET_UPDATE']);
  const providerInfo = {
    'android:name': 'android.appwidget.provider',
    'android:resource': `@xml/${resourcePrefix}_info`,
  };
  receiver.$['android:label'] = `@string/${resourcePrefix}_label`;
  receiver['meta-data'] = [{ $: providerInfo }];
  return receiver;
}
