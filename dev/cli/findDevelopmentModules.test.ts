import { findDevelopmentModules } from './findDevelopmentModules';

const PROJECT_DIRECTORY = '/home/dev/keyfolio';

test.each([
  'dev/fakes/fakeClock.ts',
  'test/support/renderApp.tsx',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/other/node_modules/sql.js/dist/sql-wasm.js',
])('reports %s', relativePath => {
  const sourcePaths = [`${PROJECT_DIRECTORY}/${relativePath}`];

  expect(findDevelopmentModules(sourcePaths, PROJECT_DIRECTORY)).toEqual([
    relativePath,
  ]);
});

test.each([
  '__prelude__',
  `${PROJECT_DIRECTORY}/src/App.tsx`,
  `${PROJECT_DIRECTORY}/node_modules/library/dev/index.js`,
])('accepts %s', sourcePath => {
  expect(findDevelopmentModules([sourcePath], PROJECT_DIRECTORY)).toEqual([]);
});
