import fc from 'fast-check';
import { createIncrementalSorter } from './incrementalSort';

const compareNumbers = (left, right) => left - right;

test('each of a series of inputs sorts as a full sort does', () => {
  const inputs = fc.array(fc.uniqueArray(fc.integer({ min: 0, max: 12 })));
  fc.assert(
    fc.property(inputs, series => {
      const sortItems = createIncrementalSorter(compareNumbers);

      expect(series.map(sortItems)).toEqual(
        series.map(items => [...items].sort(compareNumbers)),
      );
    }),
    { seed: 1 },
  );
});

test('replacing one of 1,000 items takes at most 10 comparisons', () => {
  const compare = jest.fn(compareNumbers);
  const sortItems = createIncrementalSorter(compare);
  const items = Array.from({ length: 1000 }, (_item, index) => index);
  sortItems(items);
  compare.mockClear();

  sortItems([...items.filter(item => item !== 500), 250.5]);

  expect(compare.mock.calls.length).toBeLessThanOrEqual(10);
});
