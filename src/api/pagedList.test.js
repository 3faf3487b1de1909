import { screen } from '@testing-library/react-native';

import { buildFromSchema } from '../../dev/fakeApi/schemas';
import { renderWithProviders } from '../../test/support/render';
import { Text } from '../components';
import { createPagedList } from './pagedList';

const NEXT_CURSORS = { first: 'second', second: 'third', third: null };

const scoreLog = createPagedList('listMatchLog');

const ItemAuthors = (options) => (
  <Text>
    {scoreLog
      .useList({ matchId: 'match' }, options)
      .items.map(({ author }) => author.displayName)
      .join()}
  </Text>
);

const handlers = {
  listMatchLog: ({ query: { cursor = 'first' } }) => ({
    items: [
      buildFromSchema('ScoreChange', {
        author: buildFromSchema('ScoreAuthor', { displayName: cursor }),
      }),
    ],
    nextCursor: NEXT_CURSORS[cursor],
  }),
};

test('a list loads only its first page by default', async () => {
  const { fakeApi } = await renderWithProviders(<ItemAuthors />, { handlers });
  await screen.findByText('first');

  expect(fakeApi.listRequests('listMatchLog')).toHaveLength(1);
});

test('shouldLoadAll follows the cursors to the last page', async () => {
  await renderWithProviders(<ItemAuthors shouldLoadAll />, { handlers });

  expect(await screen.findByText('first,second,third')).toBeOnTheScreen();
});
