import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../../test/support/render';
import FieldFrame from './FieldFrame';

test('a screen reader announces the error of a field', async () => {
  await renderWithProviders(<FieldFrame label="Title" error="Enter a title" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title');
});
