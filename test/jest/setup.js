import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// React Native's preset reports a font scale of 2.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
// The first query in a file also waits while the lazily required screens are transpiled.
configure({ asyncUtilTimeout: 30_000 });
