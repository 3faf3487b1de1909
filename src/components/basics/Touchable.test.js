import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import Touchable from './Touchable';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'button'],
  ['android', 'tab'],
])('on %s a tab has the role %s', (platformName, expectedRole) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  render(<Touchable role="tab" label="Home" aria-selected />);

  expect(screen.getByRole(expectedRole, { name: 'Home', selected: true })).toBeOnTheScreen();
});
