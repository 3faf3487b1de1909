import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/support/render';
import { QueryState, Text } from '..';

const SERVER_ERROR = { status: 500, code: 'internal_error' };

const renderQuery = (query, props) =>
  renderWithProviders(
    <QueryState query={query} {...props}>
      {(data) => <Text>{data.title}</Text>}
    </QueryState>,
  );

test('shows a skeleton before the first response', async () => {
  await renderQuery({ isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows cached data when a refetch fails', async () => {
  await renderQuery({ currentData: { title: 'Cached' }, isError: true, error: SERVER_ERROR });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('hides erased data during the next refetch, also with keepsPreviousData', async () => {
  await renderQuery(
    { data: { title: 'Cached' }, isFetching: true, error: { status: 404, code: 'not_found' } },
    { keepsPreviousData: true },
  );

  expect(screen.queryByText('Cached')).toBeNull();
});

test('shows the cause of an error', async () => {
  await renderQuery({ isError: true, error: SERVER_ERROR });

  expect(screen.getByText(/having trouble/)).toBeOnTheScreen();
});

test('refetches on Retry', async () => {
  const refetch = jest.fn();
  await renderQuery({ isError: true, error: SERVER_ERROR, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('shows the empty state when isEmpty accepts the data', async () => {
  await renderQuery({ currentData: {} }, { isEmpty: () => true, empty: <Text>Nothing here</Text> });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
