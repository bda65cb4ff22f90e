import 'react-native-gesture-handler/jestSetup';
import './seedPropertyTests';

import { configure } from '@testing-library/react-native';

// With a cold cache, the first use of a screen includes transforming its modules.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
