import 'react-native-gesture-handler/jestSetup';
import './seedPropertyTests';

import { configure } from '@testing-library/react-native';

import { netInfoStore } from '../fakes/fakeNetInfo';

// With a cold cache, the first use of a screen includes transforming its modules.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  ...jest.requireActual('../fakes/fakeCrypto').fakeCrypto,
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('../fakes/fakeNetInfo'));

beforeEach(() => netInfoStore.setState({ isConnected: true }));
