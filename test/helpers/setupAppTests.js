import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// React records a stack trace per element in development, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => jest.clearAllMocks());
