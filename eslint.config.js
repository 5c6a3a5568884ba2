import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const LUCIDE_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.6 MB to the bundle.',
};
const UNSHIPPED_CODE = {
  regex: '^[./]+/(dev|test|e2e|bench)/',
  message: 'Shipped code must not import dev/, test/, e2e/ or bench/.',
};
const PLATFORM_PACKAGES = {
  regex: '^(react|expo|@expo|@react-navigation|styled-components)',
  message: 'This layer runs in plain Node and must not import React, React Native or Expo.',
};
const IO_LAYERS = {
  regex: '^[./]+/(api|storage|services)/',
  message: 'Only src/store/ may call src/api/, src/storage/ and src/services/.',
};
const APP_LAYERS = {
  regex: '^[./]+/(store|contexts|hooks|navigation|screens|components|theme|i18n|config)/',
  message: 'src/domain/ must not import another layer.',
};

function restrictImports(files, patterns) {
  const allPatterns = [LUCIDE_BARREL, UNSHIPPED_CODE, ...patterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] } };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  restrictImports(['index.js', 'App.js'], []),
  restrictImports(['src/**'], [IO_LAYERS]),
  restrictImports(['src/{api,storage,store,i18n}/**'], [PLATFORM_PACKAGES]),
  restrictImports(['src/domain/**'], [PLATFORM_PACKAGES, IO_LAYERS, APP_LAYERS]),
  {
    files: ['{test,e2e,bench,plugins}/**', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
