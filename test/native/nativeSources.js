import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const SWIFT_DECODABLE_STRUCT = /^struct \w+: Decodable\b(.*?)^}/gms;
const SWIFT_STORED_PROPERTY = /^ {2}(?:let|var) (\w+): [^{\n]+$/gm;
const KOTLIN_JSON_ACCESSOR = /\.(?:get\w*|opt\w*|mapObjects)\("(\w+)"/g;

/** Returns the first capture group of each match of the global `pattern` in `text`. */
export function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Returns the sorted paths, relative to `directory`, of all files that end in `extension`. */
export function listFiles(directory, extension) {
  const filePaths = fs.readdirSync(directory, { recursive: true });
  return filePaths.filter((filePath) => filePath.endsWith(extension)).sort();
}

/** Returns the project-relative paths under modules/ and widgets/ that end in `extension`. */
export function listNativeSourcePaths(extension) {
  return ['modules', 'widgets'].flatMap((directory) => {
    const filePaths = listFiles(path.join(PROJECT_ROOT, directory), extension);
    return filePaths.map((filePath) => path.join(directory, filePath));
  });
}

export function readProjectFile(filePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the concatenated files under the project's `directory` that end in `extension`. */
export function readSources(directory, extension) {
  const filePaths = listFiles(path.join(PROJECT_ROOT, directory), extension);
  return filePaths.map((filePath) => readProjectFile(path.join(directory, filePath))).join('\n');
}

function listSwiftFields() {
  const structs = listCaptures(readSources('widgets/ios', '.swift'), SWIFT_DECODABLE_STRUCT);
  return structs.flatMap((struct) => listCaptures(struct, SWIFT_STORED_PROPERTY));
}

function listKotlinFields() {
  return listCaptures(readSources('widgets/android', '.kt'), KOTLIN_JSON_ACCESSOR);
}

/**
 * Returns the sorted, distinct JSON field names, at any depth, that the widgets of `platform` read.
 * @param {'ios' | 'android'} platform
 */
export function listSnapshotFieldsReadByNativeCode(platform) {
  const listFields = { ios: listSwiftFields, android: listKotlinFields }[platform];
  return [...new Set(listFields())].sort();
}
