import { applyPatch, createPatch } from './jsonPatch';

test('a patch holds only the values that changed', () => {
  const before = { matches: [{ score: 1 }, { score: null, round: 1 }] };
  const after = { matches: [{ score: 1 }, { score: 2, round: 1 }] };

  expect(createPatch(before, after)).toEqual([{ path: ['matches', '1', 'score'], value: 2 }]);
});

test.each([
  ['an added key', {}, { report: { side: 'A' } }],
  ['a removed key', { report: { side: 'A' } }, {}],
  ['an object that becomes null', { report: { side: 'A' } }, { report: null }],
  ['a longer array', { items: [1] }, { items: [1, 2] }],
  ['a shorter array', { items: [1, 2] }, { items: [2] }],
  ['an array that becomes an object', { items: [] }, { items: {} }],
])('a stored patch reproduces %s', (_name, before, after) => {
  const patch = JSON.parse(JSON.stringify(createPatch(before, after)));

  expect(applyPatch(before, patch)).toEqual(after);
});
