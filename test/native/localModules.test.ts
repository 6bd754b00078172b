import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface LinkedModule {
  packageName: string;
  pods: { podName: string }[];
  modules: { class: string }[];
}

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

const moduleNames = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

const linkedModules: LinkedModule[] = JSON.parse(
  execFileSync(
    'node_modules/.bin/expo-modules-autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    },
  ),
).modules;

function readSources(directory: string, namePattern: RegExp): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => namePattern.test(name))
    .map(name => readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

const adapterSource = readSources(
  path.join(PROJECT_DIRECTORY, 'src/services/native'),
  /(?<!\.test)\.tsx?$/,
);

describe.each(moduleNames)('%s', moduleName => {
  const linkedModule = linkedModules.find(
    ({ packageName }) => packageName === moduleName,
  );
  const directory = path.join(MODULES_DIRECTORY, moduleName);
  const swiftSource = readSources(directory, /\.swift$/);

  test('is autolinked under the name in its podspec', () => {
    const podspec = readSources(directory, /\.podspec$/);

    expect(linkedModule?.pods).toMatchObject([
      { podName: /\.name\s*= '(\w+)'/.exec(podspec)?.[1] },
    ]);
  });

  test('registers the Swift class that it defines', () => {
    const className = /public (?:final )?class (\w+): Module/.exec(
      swiftSource,
    )?.[1];

    expect(linkedModule?.modules).toMatchObject([{ class: className }]);
  });

  test('exports only names that an adapter uses', () => {
    const exportedNames = [
      ...swiftSource.matchAll(
        /\b(?:Name|Events|Prop|(?:Async)?Function)\(("[^)]+)\)/g,
      ),
    ].flatMap(([, argumentList]) => argumentList!.match(/\w+/g)!);

    expect(exportedNames.filter(name => !adapterSource.includes(name))).toEqual(
      [],
    );
  });
});
