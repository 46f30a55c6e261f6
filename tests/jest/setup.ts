import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

Object.assign(globalThis, globalThis.networkGlobals);

// Long enough for a cold start of several functions on a loaded machine.
configure({ asyncUtilTimeout: 60_000 });

// expo-router installs Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-audio has no mock, and expo-crypto's returns undefined.
jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The date picker requires its Android modules on import. Its own Jest helpers mock `open`.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = { dismiss: async () => false };
}
