import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, renderWithProviders } from '../../test/support/render';
import { Text } from '../components';
import ErrorBoundary from './ErrorBoundary';
import { getLinkPath } from './linkPaths';
import { stackRoutes, tabRoutes } from './routes';

const API_URL = 'https://api.roundcall.test';

test.each([
  ['roundcall://e/1?groupId=2', 'e/1?groupId=2'],
  [`${API_URL}/e/1#results`, 'e/1'],
  [`${API_URL}.example.com/e/1`, null],
])('the path of %s is %s', (url, expectedPath) => {
  expect(getLinkPath(url, API_URL)).toBe(expectedPath);
});

test('no two screens have the same path', () => {
  const paths = [...tabRoutes, ...stackRoutes].flatMap(({ path }) => path ?? []);

  expect(new Set(paths).size).toBe(paths.length);
});

test('the launch link opens its screen', async () => {
  await renderApp({ path: '/unsent-scores' });

  expect(await screen.findByText('All scores are sent')).toBeOnTheScreen();
});

test('a link to no screen leaves the app where it is', async () => {
  const { controls } = await renderApp({ path: '/unsent-scores' });
  await screen.findByText('All scores are sent');
  await act(async () => controls.links.receiveUrl('roundcall://no/such/screen'));

  expect(screen.getByText('All scores are sent')).toBeOnTheScreen();
});

describe('a render error', () => {
  const error = new Error('Render failed.');

  const renderCrash = async () => {
    const assertRenderable = jest.fn(() => {
      throw error;
    });
    const Content = () => assertRenderable() ?? <Text>Content</Text>;
    const onError = jest.fn();
    await renderWithProviders(
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>,
    );
    return { assertRenderable, onError };
  };

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('is reported', async () => {
    const { onError } = await renderCrash();

    expect(onError).toHaveBeenCalledWith(error);
  });

  test('offers a way back', async () => {
    const { assertRenderable } = await renderCrash();
    assertRenderable.mockReset();
    fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
