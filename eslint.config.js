const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A directory of src may import its own layer and the layers after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['containers'],
  ['hooks'],
  ['store'],
  ['sync', 'import', 'export', 'files', 'lock', 'reminders'],
  ['database'],
  ['services', 'i18n', 'styles'],
  ['domain'],
];

const nativeOnlyPackages = [
  'expo',
  'expo-*',
  '@dr.pogodin/*',
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-picker/*',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-share',
  'react-native-zip-archive',
];

function restrictDirectories(directories) {
  return {
    // Any layer may import the route types.
    regex: `^(\\.\\./)+(${directories.join('|')})/(?!routes$)`,
    message: 'Imports run one way: see docs/architecture.md.',
  };
}

const toolingRestriction = restrictDirectories(['dev', 'test']);
const nativeRestriction = {
  group: [...nativeOnlyPackages, '**/native/*', '!@react-navigation/**'],
  message: 'Only services/native imports native-only code. Use Services.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [toolingRestriction, ...patterns],
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'These draw above the lock screen. Use the overlay.',
            },
          ],
        },
      ],
    },
  };
}

const layerConfigs = layers.flatMap((layer, index) => {
  const upperDirectories = layers.slice(0, index).flat();
  const forbiddenDirectories =
    index > layers.findIndex(([name]) => name === 'hooks')
      ? [...upperDirectories, 'components']
      : upperDirectories;
  return layer.map(directory =>
    restrictImports(`src/${directory}/**`, [
      nativeRestriction,
      ...(index > 0 ? [restrictDirectories(forbiddenDirectories)] : []),
    ]),
  );
});

module.exports = typescript.config(
  { ignores: ['build', 'ios', 'screenshots', 'vendor'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**'],
    ignores: ['src/services/native/**', '**/*.test.*'],
    rules: { 'no-console': 'error' },
  },
  restrictImports('src/**', [nativeRestriction]),
  layerConfigs,
  restrictImports('src/components/**', [
    nativeRestriction,
    restrictDirectories(layers.slice(0, 7).flat()),
  ]),
  restrictImports('src/services/native/**', [
    restrictDirectories(layers.slice(0, 7).flat()),
  ]),
);
