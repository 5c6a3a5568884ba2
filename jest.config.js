import expoPreset from 'jest-expo/jest-preset.js';

// Every test runs with the phone outside the bidding zones' time zones.
process.env.TZ = 'America/Los_Angeles';

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];

const UNTRANSPILED_PACKAGES = [
  'react-native/',
  'react-native-safe-area-context/jest',
  'react-native-gesture-handler',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'color',
  'd3-',
  'internmap',
];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  // Global lookups are slow in Jest's sandbox, and the calculations make millions.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  // Transforms those packages at any nesting depth, and no others.
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ],
};

const APP_TEST_PATTERN = '/test/(acceptance|screens|services)/';

export default {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: [APP_TEST_PATTERN],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      testRegex: `${APP_TEST_PATTERN}.*\\.test\\.js$`,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setupAppTests.js'],
    },
  ],
};
