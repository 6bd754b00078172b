/**
 * Writes the release bundle to build/main.jsbundle, checks that it holds no
 * development code, and compiles it to Hermes bytecode as Xcode would.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentModules } from './findDevelopmentModules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BUNDLE_PATH = 'build/main.jsbundle';
const SOURCE_MAP_PATH = 'build/main.jsbundle.map';
const BYTECODE_PATH = 'build/main.hbc';

function getHermesCompilerPath(): string {
  const platformDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return `node_modules/hermes-compiler/hermesc/${platformDirectory}/hermesc`;
}

function writeBundle() {
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--platform=ios',
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${SOURCE_MAP_PATH}`,
      '--assets-dest=build',
    ],
    { stdio: 'inherit' },
  );
}

function assertNoDevelopmentModules() {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  const modulePaths = findDevelopmentModules(sources, PROJECT_DIRECTORY);
  if (modulePaths.length > 0) {
    throw new Error(
      `${BUNDLE_PATH} holds development modules:\n${modulePaths.join('\n')}`,
    );
  }
}

function compileBytecode() {
  execFileSync(
    getHermesCompilerPath(),
    ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH],
    { stdio: 'inherit' },
  );
}

process.chdir(PROJECT_DIRECTORY);
writeBundle();
assertNoDevelopmentModules();
compileBytecode();
for (const outputPath of [BUNDLE_PATH, BYTECODE_PATH]) {
  console.log(`${outputPath}: ${statSync(outputPath).size} bytes`);
}
