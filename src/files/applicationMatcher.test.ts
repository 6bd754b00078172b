import { createApplicationMatcher } from './applicationMatcher';

const findApplication = createApplicationMatcher(
  ['Café Timer', 'Scribe 3', 'Scribe 4', '1Keeper', 'Mixdeck'].map(name => ({
    name,
    bundlePath: `/Applications/${name}.app`,
  })),
);

test.each([
  ['CAFE timer', 'Café Timer'],
  ['Mixdeck 11', 'Mixdeck'],
  ['Mixdeck v2.1', 'Mixdeck'],
  ['Scribe', 'Scribe 4'],
  ['Scribe 3', 'Scribe 3'],
  ['1Keeper 8', '1Keeper'],
])('matches %j to %j', (licenseName, expected) => {
  expect(findApplication(licenseName).name).toBe(expected);
});

test.each(['Mixdeck Pro', 'Mix', 'Keeper', ''])(
  'matches %j to nothing',
  licenseName => {
    expect(findApplication(licenseName)).toBeUndefined();
  },
);
