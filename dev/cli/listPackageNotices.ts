import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Notice } from '../../src/screens/Acknowledgments/noticeCompression';

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** These packages also depend on build tools, which the app does not contain. */
const RUNTIME_DEPENDENCIES: Record<string, string[]> = {
  expo: [
    '@expo/dom-webview',
    '@expo/log-box',
    '@ungap/structured-clone',
    'expo-asset',
    'expo-constants',
    'expo-font',
    'expo-keep-awake',
    'expo-modules-core',
    'whatwg-url-minimum',
  ],
  '@expo/log-box': [],
  'expo-asset': [],
  'expo-constants': [],
  'react-native': [
    '@react-native/assets-registry',
    '@react-native/js-polyfills',
    '@react-native/normalize-colors',
    '@react-native/virtualized-lists',
    'abort-controller',
    'base64-js',
    'invariant',
    'memoize-one',
    'metro-runtime',
    'nullthrows',
    'promise',
    'regenerator-runtime',
    'scheduler',
    'stacktrace-parser',
    'whatwg-fetch',
  ],
  'react-native-blob-util': ['base-64'],
  'react-native-reanimated': ['react-native-is-edge-to-edge'],
  'react-native-worklets': [],
};

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Searches as Node does, which `require.resolve` cannot do past `exports`. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) {
    throw new Error(`Package ${name} is not installed. Run npm ci.`);
  }
  return findPackageDirectory(name, parentDirectory);
}

function readNotice(directory: string): Notice {
  const { name, license, author } = readManifest(directory);
  if (!license) {
    throw new Error(`The package.json of ${name} has no license field`);
  }
  const texts = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  const authorName = typeof author === 'object' ? author.name : author;
  const summary = [authorName, `License: ${license}`].filter(Boolean);
  return {
    name,
    license,
    text: (texts.length > 0 ? texts : summary).join('\n\n'),
  };
}

/** Returns the notices of the direct and transitive runtime dependencies. */
export function listPackageNotices(projectDirectory: string): Notice[] {
  const directoriesByName = new Map<string, string>();

  function addDependencies(directory: string) {
    const { name, dependencies = {} } = readManifest(directory);
    for (const dependency of RUNTIME_DEPENDENCIES[name] ??
      Object.keys(dependencies)) {
      if (
        !directoriesByName.has(dependency) &&
        !dependency.startsWith('@types/')
      ) {
        const dependencyDirectory = findPackageDirectory(dependency, directory);
        directoriesByName.set(dependency, dependencyDirectory);
        addDependencies(dependencyDirectory);
      }
    }
  }

  addDependencies(projectDirectory);
  return [...directoriesByName.values()]
    .map(readNotice)
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
}
