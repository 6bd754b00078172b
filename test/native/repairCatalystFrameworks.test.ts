import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(
  __dirname,
  '../../ios/scripts/repairCatalystFrameworks.js',
);
const CATALYST_SLICE = 'ios-arm64_x86_64-maccatalyst';

let podDirectory: string;

beforeEach(() => {
  podDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pod '));
});

afterEach(() => fs.rmSync(podDirectory, { recursive: true }));

/** Each file's content is its name. */
function createFramework(
  name: string,
  filePaths: string[],
  slice = CATALYST_SLICE,
): string {
  const directory = path.join(
    podDirectory,
    `${name}.xcframework`,
    slice,
    `${name}.framework`,
  );
  for (const filePath of filePaths) {
    const fullPath = path.join(directory, filePath);
    fs.mkdirSync(path.dirname(fullPath), { recursive: true });
    fs.writeFileSync(fullPath, path.basename(filePath));
  }
  return directory;
}

function runRepair() {
  execFileSync(process.execPath, [SCRIPT_PATH, podDirectory]);
}

function listLayout(directory: string, prefix = ''): string[] {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      if (entry.isSymbolicLink()) {
        return `${prefix}${entry.name} -> ${fs.readlinkSync(entryPath)}`;
      }
      return entry.isDirectory()
        ? listLayout(entryPath, `${prefix}${entry.name}/`)
        : prefix + entry.name;
    })
    .sort();
}

const MINIMAL_LAYOUT = [
  'React -> Versions/Current/React',
  'Resources -> Versions/Current/Resources',
  'Versions/A/React',
  'Versions/A/Resources/Info.plist',
  'Versions/Current -> A',
];

test('moves the contents of a flat framework under a version', () => {
  const framework = createFramework('React', [
    'React',
    'Info.plist',
    'Headers/React.h',
    'Modules/module.modulemap',
    'Strings.bundle/en.strings',
  ]);

  runRepair();

  expect(listLayout(framework)).toEqual(
    [
      ...MINIMAL_LAYOUT,
      'Headers -> Versions/Current/Headers',
      'Modules -> Versions/Current/Modules',
      'Versions/A/Headers/React.h',
      'Versions/A/Modules/module.modulemap',
      'Versions/A/Resources/Strings.bundle/en.strings',
    ].sort(),
  );
});

test('replaces copies with symbolic links', () => {
  const framework = createFramework(
    'React',
    ['', 'Versions/A/', 'Versions/Current/'].flatMap(prefix => [
      `${prefix}React`,
      `${prefix}Resources/Info.plist`,
    ]),
  );

  runRepair();

  expect(listLayout(framework)).toEqual(MINIMAL_LAYOUT);
});

test('repairs a framework that has links and a misplaced file', () => {
  const framework = createFramework('React', [
    'Versions/A/React',
    'Info.plist',
  ]);
  fs.symlinkSync('A', path.join(framework, 'Versions/Current'));
  fs.symlinkSync('Versions/Current/React', path.join(framework, 'React'));

  runRepair();

  expect(listLayout(framework)).toEqual(MINIMAL_LAYOUT);
});

test('gives Hermes the version 1', () => {
  const framework = createFramework('hermesvm', ['hermesvm', 'Info.plist']);

  runRepair();

  expect(
    fs.readFileSync(path.join(framework, 'Versions/1/hermesvm'), 'utf8'),
  ).toBe('hermesvm');
});

test('leaves a repaired framework unchanged', () => {
  const framework = createFramework('React', ['React', 'Info.plist']);
  runRepair();

  runRepair();

  expect(listLayout(framework)).toEqual(MINIMAL_LAYOUT);
});

test('leaves the iOS slice flat', () => {
  const framework = createFramework(
    'React',
    ['React', 'Info.plist'],
    'ios-arm64',
  );

  runRepair();

  expect(listLayout(framework)).toEqual(['Info.plist', 'React']);
});
