import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/support/render';
import { Screen, Text } from '..';

test('the body still follows the keyboard after its footer is removed', async () => {
  await renderWithProviders(<Screen footer={<Text>Composer</Text>} />);

  screen.rerender(<Screen />);

  expect(screen.UNSAFE_getByProps({ behavior: 'padding' }).props.enabled).toBe(true);
});
