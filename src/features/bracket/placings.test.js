import { findChampion, listPodiumSteps } from './placings';

const listStepRanks = (ranks) =>
  listPodiumSteps(ranks.map((placing) => ({ placing }))).map((step) =>
    step.map(({ placing }) => placing),
  );

test('two losing semi-finalists share the third step', () => {
  expect(listStepRanks([1, 2, 3, 3, 5])).toEqual([[1], [2], [3, 3]]);
});

test('two runners-up take a step each', () => {
  expect(listStepRanks([1, 2, 2, 4])).toEqual([[1], [2], [2]]);
});

test('the third step is empty with two competitors', () => {
  expect(listStepRanks([1, 2])).toEqual([[1], [2], []]);
});

test('several first placings name no champion', () => {
  const placings = ['ada', 'lu'].map((entryId) => ({ placing: 1, competitor: { entryId } }));

  expect(findChampion(placings)).toBeUndefined();
});
