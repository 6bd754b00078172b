import { getArcs } from './getArcs';

test('draws a single value as a closed ring', () => {
  expect(getArcs([5], 100)).toEqual([{ start: 0, length: 100 }]);
});

test('leaves a gap between neighboring arcs', () => {
  const [first, second] = getArcs([1, 1], 100);

  expect(second.start).toBeGreaterThan(first.start + first.length);
});

test('keeps a tiny value visible', () => {
  expect(getArcs([1e9, 0.01], 100)[1].length).toBeGreaterThanOrEqual(2);
});

test('draws nothing when every value is zero', () => {
  expect(getArcs([0, 0], 100).map(arc => arc.length)).toEqual([0, 0]);
});
