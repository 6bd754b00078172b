import { getAxisMaximum } from './getAxisMaximum';

test.each([
  [0.3, 1],
  [59, 60],
  [100, 100],
  [101, 200],
  [8100, 10000],
])('rounds %d up to %d', (largestValue, expected) => {
  expect(getAxisMaximum(largestValue)).toBe(expected);
});
