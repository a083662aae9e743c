import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The first use of a screen transforms its modules, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 15_000 });
