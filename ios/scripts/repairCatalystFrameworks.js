// Usage: node repairCatalystFrameworks.js <pod directory>
//
// The Mac Catalyst slices of React Native's prebuilt frameworks are flat, or
// hold copies in place of symbolic links, and codesign rejects both with
// "bundle format is ambiguous". This script rewrites them in the macOS layout:
//
//   Name.framework/Versions/A/{Name, Headers, Modules, Resources}
//   Name.framework/Versions/Current -> A
//   Name.framework/<entry> -> Versions/Current/<entry>
const fs = require('node:fs');
const path = require('node:path');

const VERSIONED_DIRECTORIES = [
  'Headers',
  'PrivateHeaders',
  'Modules',
  'Resources',
];

function findCatalystFrameworks(directory) {
  const isCatalystSlice = path.basename(directory).endsWith('-maccatalyst');
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      if (!entry.name.endsWith('.framework')) {
        return findCatalystFrameworks(entryPath);
      }
      return isCatalystSlice ? [entryPath] : [];
    });
}

/** Merges directories, and keeps the destination's copy of a duplicate file. */
function moveEntry(sourcePath, destinationPath) {
  const sourceStats = fs.lstatSync(sourcePath);
  if (sourceStats.isSymbolicLink()) {
    fs.unlinkSync(sourcePath);
  } else if (!fs.existsSync(destinationPath)) {
    fs.renameSync(sourcePath, destinationPath);
  } else {
    if (sourceStats.isDirectory()) {
      moveEntries(sourcePath, destinationPath, []);
    }
    fs.rmSync(sourcePath, { recursive: true });
  }
}

function moveEntries(sourceDirectory, destinationDirectory, excludedNames) {
  for (const name of fs.readdirSync(sourceDirectory)) {
    if (!excludedNames.includes(name)) {
      moveEntry(
        path.join(sourceDirectory, name),
        path.join(destinationDirectory, name),
      );
    }
  }
}

/** The version must match the one in the binary's install name. */
function getVersionName(versionsDirectory, binaryName) {
  const existingName = fs
    .readdirSync(versionsDirectory)
    .find(name => name !== 'Current' && !name.startsWith('.'));
  return existingName ?? (binaryName === 'hermesvm' ? '1' : 'A');
}

function repairFramework(frameworkDirectory) {
  const binaryName = path.basename(frameworkDirectory, '.framework');
  const versionsDirectory = path.join(frameworkDirectory, 'Versions');
  fs.mkdirSync(versionsDirectory, { recursive: true });

  const versionName = getVersionName(versionsDirectory, binaryName);
  const versionDirectory = path.join(versionsDirectory, versionName);
  const resourcesDirectory = path.join(versionDirectory, 'Resources');
  const currentPath = path.join(versionsDirectory, 'Current');
  const linkedNames = [binaryName, ...VERSIONED_DIRECTORIES];

  fs.mkdirSync(resourcesDirectory, { recursive: true });
  moveEntries(frameworkDirectory, versionDirectory, ['Versions']);
  if (fs.lstatSync(currentPath, { throwIfNoEntry: false })) {
    moveEntry(currentPath, versionDirectory);
  }
  moveEntries(versionDirectory, resourcesDirectory, [
    ...linkedNames,
    '_CodeSignature',
  ]);

  fs.symlinkSync(versionName, currentPath);
  for (const name of linkedNames) {
    if (fs.existsSync(path.join(versionDirectory, name))) {
      fs.symlinkSync(
        path.join('Versions', 'Current', name),
        path.join(frameworkDirectory, name),
      );
    }
  }
}

/** A valid framework is skipped: other targets may be reading its headers. */
function hasValidLayout(frameworkDirectory) {
  const currentPath = path.join(frameworkDirectory, 'Versions', 'Current');
  return (
    fs.existsSync(path.join(currentPath, 'Resources', 'Info.plist')) &&
    fs.lstatSync(currentPath).isSymbolicLink() &&
    fs
      .readdirSync(frameworkDirectory, { withFileTypes: true })
      .every(entry => entry.name === 'Versions' || entry.isSymbolicLink())
  );
}

const podDirectory = process.argv[2];
if (!podDirectory) {
  throw new Error('Usage: node repairCatalystFrameworks.js <pod directory>');
}
for (const frameworkDirectory of findCatalystFrameworks(podDirectory)) {
  if (!hasValidLayout(frameworkDirectory)) {
    repairFramework(frameworkDirectory);
  }
}
