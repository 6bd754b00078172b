import { getErrorCode } from '../domain/errors';
import { withTemporaryDirectory } from '../files/temporaryDirectory';
import type { ZipEntry } from '../services/ZipArchive';
import { assertWithinLimit, ImportError } from './ImportError';
import type { ImportServices } from './importSource';
import { decodeUtf8, parseJson } from './readFile';

export type ArchiveEntry = Pick<ZipEntry, 'name' | 'sizeBytes'>;

export interface Archive {
  path: string;
  /** Only files whose names stay inside the output directory. */
  entriesByName: ReadonlyMap<string, ArchiveEntry>;
}

function isSafeEntryName(name: string): boolean {
  return (
    !name.includes('\0') &&
    name.split(/[/\\]/).every(segment => !['', '.', '..'].includes(segment))
  );
}

function throwAsImportError(error: unknown): never {
  throw getErrorCode(error) === 'invalidArchive'
    ? new ImportError('invalidArchive', 'The archive is not a readable ZIP')
    : error;
}

export async function openArchive(
  { zipArchive }: ImportServices,
  path: string,
): Promise<Archive> {
  const entries = await zipArchive.listEntries(path).catch(throwAsImportError);
  const files = entries.filter(
    entry => !entry.isDirectory && isSafeEntryName(entry.name),
  );
  const entriesByName = new Map(files.map(entry => [entry.name, entry]));
  // A second entry of the same name would be extracted with an unchecked size.
  if (entriesByName.size !== files.length) {
    throw new ImportError('invalidArchive', 'Entry names are not unique');
  }
  return { path, entriesByName };
}

/** Rejects when an extracted size differs from the size that was listed. */
export async function extractEntries(
  { fileStore, zipArchive }: ImportServices,
  archive: Archive,
  entries: readonly ArchiveEntry[],
  outputDirectory: string,
): Promise<void> {
  const entryNames = entries.map(entry => entry.name);
  await zipArchive
    .extractEntries(archive.path, entryNames, outputDirectory)
    .catch(throwAsImportError);

  for (const { name, sizeBytes } of entries) {
    const info = await fileStore.getFileInfo(`${outputDirectory}/${name}`);
    if (info?.sizeBytes !== sizeBytes) {
      throw new ImportError(
        'invalidArchive',
        `An entry listed with ${sizeBytes} bytes has ${info?.sizeBytes}`,
      );
    }
  }
}

export function readJsonEntry(
  services: ImportServices,
  archive: Archive,
  entry: ArchiveEntry,
  maxBytes: number,
): Promise<unknown> {
  assertWithinLimit('fileTooLarge', entry.sizeBytes, maxBytes);
  return withTemporaryDirectory(services, async directory => {
    await extractEntries(services, archive, [entry], directory);
    const path = `${directory}/${entry.name}`;
    const bytes = await services.fileStore.readBytes(path);
    return parseJson(await decodeUtf8(services.utf8Decoder, bytes));
  });
}
