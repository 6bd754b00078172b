import { getLayout } from './layout';

test.each([
  [699, 'phone'],
  [700, 'split'],
  [1099, 'split'],
  [1100, 'sidebar'],
])('a window of %d points has the %s layout', (width, expectedLayout) => {
  expect(getLayout(width)).toBe(expectedLayout);
});
