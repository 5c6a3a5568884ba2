import appConfig from '../../app.json';
import { listCaptures, listSnapshotFieldsReadByNativeCode, readSources } from './nativeSources.js';

describe.each([
  { platform: 'ios', extension: '.swift', pathPattern: /snapshotPath = "(.+)"/g },
  { platform: 'android', extension: '.kt', pathPattern: /SNAPSHOT_FILE_NAME = "(.+)"/g },
])('$platform', ({ platform, extension, pathPattern }) => {
  const widgetSource = readSources(`widgets/${platform}`, extension);
  const moduleSource = readSources(`modules/widget-store/${platform}`, extension);

  test('the widgets read the file that the module writes', () => {
    const [writtenPath] = listCaptures(moduleSource, pathPattern);

    expect(listCaptures(widgetSource, pathPattern)).toEqual([writtenPath]);
  });

  test("every widget link uses the app's URL scheme", () => {
    const schemes = new Set(listCaptures(widgetSource, /"(\w+):\/\//g));

    expect([...schemes]).toEqual([appConfig.expo.scheme]);
  });
});

test('Android reads the same snapshot fields as iOS, except those of the lock screen', () => {
  const lockScreenFields = [
    'gaugeFraction',
    'hourText',
    'inlineText',
    'lockScreenDetail',
    'lockScreenTitle',
  ];

  const androidFields = listSnapshotFieldsReadByNativeCode('android');
  const iosFields = listSnapshotFieldsReadByNativeCode('ios');

  expect([...androidFields, ...lockScreenFields].sort()).toEqual(iosFields);
});

test('the Android layouts use only elements that RemoteViews can inflate', () => {
  const supportedElements = ['FrameLayout', 'ImageView', 'LinearLayout', 'TextView', 'include'];

  const elements = listCaptures(readSources('widgets/android/res/layout', '.xml'), /<([\w.]+)/g);

  expect([...new Set(elements)].sort()).toEqual(supportedElements);
});
