import { readProjectFile } from './nativeSources.js';

// iOS sets the exclusion at run time, so these tests read the sources and not the prebuild output.

test("the launch subscriber excludes expo-sqlite's default directory", () => {
  const sqliteSource = readProjectFile('node_modules/expo-sqlite/ios/SQLiteModule.swift');
  const [, directoryName] = sqliteSource.match(/documentDirectory\?\.\w+\("(\w+)"\)/);

  const source = readProjectFile('modules/widget-store/ios/DatabaseBackupSubscriber.swift');

  expect(source).toContain(`databaseDirectoryName = "${directoryName}"`);
  expect(source).toContain('try createDirectoryExcludedFromBackup(directoryURL)');
});

test('the widget store excludes the directory of the snapshot', () => {
  const source = readProjectFile('modules/widget-store/ios/WidgetStoreModule.swift');

  expect(source).toContain(
    'createDirectoryExcludedFromBackup(fileURL.deletingLastPathComponent())',
  );
});
