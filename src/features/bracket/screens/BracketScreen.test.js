import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FakeApiError } from '../../../../dev/fakeApi/FakeApiError';
import { buildFromSchema } from '../../../../dev/fakeApi/schemas';
import { buildEliminationBracket } from '../../../../test/support/brackets';
import { renderApp } from '../../../../test/support/render';
import MatchSide from '../components/MatchSide';

// Records each render of a match's side.
jest.mock('../components/MatchSide', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../components/MatchSide').default),
}));

const listRenderedMatchIds = () => [
  ...new Set(MatchSide.mock.calls.map(([props]) => props.matchId)),
];

const openBracket = async (bracket) => {
  const event = buildFromSchema('Event', {
    id: bracket.eventId,
    role: 'viewer',
    status: 'ongoing',
  });
  const handlers = { getEvent: () => event, getBracket: () => bracket };
  const environment = await renderApp({ path: `/e/${event.id}/bracket`, handlers });
  await screen.findAllByText('Player 1');
  return environment;
};

const setFontScale = (fontScale) =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

beforeEach(() => {
  MatchSide.mockClear();
  setFontScale(1);
});

test('a bracket of 512 mounts only the matches near the viewport', async () => {
  await openBracket(buildEliminationBracket(512));

  expect(listRenderedMatchIds().length).toBeLessThan(60);
});

test('with large text the tree shows only the selected round', async () => {
  setFontScale(2);

  await openBracket(buildEliminationBracket(8));

  expect(screen.queryByRole('button', { name: /^Semi-final: / })).toBeNull();
});

test('one score re-renders only the matches that it changed', async () => {
  const bracket = buildEliminationBracket(8);
  const { eventId, groupId, matches, progress } = bracket;
  const { fakeApi } = await openBracket(bracket);
  const changedMatches = [
    { ...matches[0], scoreA: 2, scoreB: 1, winner: 'A', status: 'done', version: 1 },
    { ...matches[4], sideA: matches[0].sideA },
  ];
  MatchSide.mockClear();

  act(() =>
    fakeApi.emit('match:updated', {
      eventId,
      groupId,
      revision: 2,
      matches: changedMatches,
      standings: [],
      competitors: [],
      progress,
    }),
  );

  await screen.findByRole('button', { name: 'Semi-final: Player 1 versus Winner of #2' });
  expect(listRenderedMatchIds()).toEqual(changedMatches.map(({ id }) => id));
});

test.each([
  [
    'a live match and its station',
    { status: 'live', station: '4' },
    'Player 1 versus Player 2, Live, Station 4',
  ],
  ['a forfeit', { status: 'done', forfeitSide: 'B', winner: 'A' }, 'Player 1 W versus Player 2 FF'],
  [
    'a score of zero',
    { status: 'done', scoreA: 1, scoreB: 0, winner: 'A' },
    'Player 1 1 versus Player 2 0',
  ],
  [
    'an unplayed match of a completed event',
    { status: 'void' },
    'Player 1 versus Player 2, Not played',
  ],
])('describes %s', async (title, matchFields, expectedDescription) => {
  const bracket = buildEliminationBracket(2);
  Object.assign(bracket.matches[0], matchFields);

  await openBracket(bracket);

  expect(screen.getByRole('button', { name: `Final: ${expectedDescription}` })).toBeOnTheScreen();
});

test("marks a disqualified competitor's forfeit as DQ", async () => {
  const bracket = buildEliminationBracket(2);
  Object.assign(bracket.matches[0], { status: 'done', forfeitSide: 'B', winner: 'A' });
  bracket.competitors[1].status = 'disqualified';

  await openBracket(bracket);

  expect(screen.getByText('DQ')).toBeOnTheScreen();
});

test('one Retry reloads both the event and the bracket', async () => {
  const bracket = buildEliminationBracket(2);
  const event = buildFromSchema('Event', {
    id: bracket.eventId,
    role: 'viewer',
    status: 'ongoing',
  });
  let isServerDown = true;
  const createHandler = (body) => () => {
    if (isServerDown) {
      throw new FakeApiError(500, 'internal_error');
    }
    return body;
  };
  await renderApp({
    path: `/e/${event.id}/bracket`,
    handlers: { getEvent: createHandler(event), getBracket: createHandler(bracket) },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  isServerDown = false;

  fireEvent.press(retryButton);

  expect(await screen.findByText('Player 1')).toBeOnTheScreen();
});
