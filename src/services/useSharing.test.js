import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/support/render';
import { Button } from '../components';
import useSharing from './useSharing';

const ShareButton = () => {
  const { shareText } = useSharing();
  return <Button label="Share" onPress={() => shareText({ text: 'Join us' })} />;
};

test('a share sheet that fails to open shows an error', async () => {
  const share = { shareText: () => Promise.reject(new Error('No activity.')) };
  await renderWithProviders(<ShareButton />, { services: { share } });
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
