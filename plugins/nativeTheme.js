import { colors, opacities } from '../src/theme/theme.js';

const COLOR_NAMES = [
  'surface',
  'border',
  'text',
  'secondary',
  'muted',
  'accent',
  'cheap',
  'medium',
  'expensive',
  'solar',
];
const OPACITY_NAMES = ['tint', 'dimmed'];
const HEADER = 'Generated from src/theme/theme.js by plugins/nativeTheme.js.';

function formatSwiftColor(name) {
  const [red, green, blue] = colors[name].match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  return `  static let ${name} = Color(red: ${red}, green: ${green}, blue: ${blue})`;
}

function formatSwiftOpacity(name) {
  return `  static let ${name}: Double = ${opacities[name]}`;
}

/** Returns the Swift source that declares `ThemeColor` and `ThemeOpacity`. */
export function formatSwiftTheme() {
  return `// ${HEADER}
import SwiftUI

enum ThemeColor {
${COLOR_NAMES.map(formatSwiftColor).join('\n')}
}

enum ThemeOpacity {
${OPACITY_NAMES.map(formatSwiftOpacity).join('\n')}
}
`;
}

function formatAndroidColor(name) {
  return `  <color name="widget_${name}">${colors[name]}</color>`;
}

function formatAndroidOpacity(name) {
  return `  <item type="dimen" name="widget_opacity_${name}" format="float">${opacities[name]}</item>`;
}

/** Returns the resource XML that declares `@color/widget_*` and `@dimen/widget_opacity_*`. */
export function formatAndroidTheme() {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- ${HEADER} -->
<resources>
${COLOR_NAMES.map(formatAndroidColor).join('\n')}
${OPACITY_NAMES.map(formatAndroidOpacity).join('\n')}
</resources>
`;
}
