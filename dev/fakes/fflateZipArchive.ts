import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import { CodedError } from '../../src/domain/errors';
import type { ZipArchive, ZipEntry } from '../../src/services/ZipArchive';
import type { MemoryFileStore } from './memoryFileStore';

export function createFflateZipArchive(fileStore: MemoryFileStore): ZipArchive {
  async function readArchive(
    archivePath: string,
    filter: (file: UnzipFileInfo) => boolean,
  ) {
    const bytes = await fileStore.readBytes(archivePath);
    try {
      return unzipSync(bytes, { filter });
    } catch (cause) {
      throw new CodedError('invalidArchive', `${archivePath} is no ZIP`, {
        cause,
      });
    }
  }

  return {
    async listEntries(archivePath) {
      const entries: ZipEntry[] = [];
      await readArchive(archivePath, ({ name, originalSize }) => {
        entries.push({
          name,
          sizeBytes: originalSize,
          isDirectory: name.endsWith('/'),
        });
        return false;
      });
      return entries;
    },
    async extractEntries(archivePath, entryNames, outputDirectory) {
      const names = new Set(entryNames);
      const files = await readArchive(archivePath, ({ name }) =>
        names.has(name),
      );
      for (const [name, bytes] of Object.entries(files)) {
        await fileStore.writeBytes(`${outputDirectory}/${name}`, bytes);
      }
    },
    async createArchive(sourceDirectory, archivePath) {
      const prefix = `${sourceDirectory}/`;
      const files = [...fileStore.files]
        .filter(([path]) => path.startsWith(prefix))
        .map(([path, bytes]) => [path.slice(prefix.length), bytes]);
      await fileStore.writeBytes(
        archivePath,
        zipSync(Object.fromEntries(files)),
      );
    },
  };
}
