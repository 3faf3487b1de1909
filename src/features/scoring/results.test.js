import { isPossibleScore } from './results';

test.each([
  [0, 0, { bestOf: null, allowsDraw: true }, true],
  [1, 1, { bestOf: null, allowsDraw: false }, false],
  [999, 0, { bestOf: null, allowsDraw: false }, true],
  [2, 1, { bestOf: 3, allowsDraw: false }, true],
  [0, 2, { bestOf: 3, allowsDraw: false }, true],
  [1, 0, { bestOf: 3, allowsDraw: false }, false],
  [3, 0, { bestOf: 3, allowsDraw: false }, false],
  [1, 1, { bestOf: 3, allowsDraw: true }, false],
  [1, 1, { bestOf: 2, allowsDraw: true }, true],
  [1, 1, { bestOf: 2, allowsDraw: false }, false],
  [2, 1, { bestOf: 2, allowsDraw: true }, false],
])('%i–%i with %j is possible: %s', (scoreA, scoreB, match, expectedIsPossible) => {
  expect(isPossibleScore({ scoreA, scoreB }, match)).toBe(expectedIsPossible);
});
