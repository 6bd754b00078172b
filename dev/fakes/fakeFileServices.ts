import { CodedError } from '../../src/domain/errors';
import type { ExternalFile } from '../../src/services/FilePicker';
import type { ShareOutcome } from '../../src/services/FileShareService';
import type { ImageResizer } from '../../src/services/ImageResizer';
import type { InstalledApplications } from '../../src/services/InstalledApplications';
import type { MemoryFileStore } from './memoryFileStore';

/** A 1 × 1 pixel PNG. */
export const PNG_BYTES = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mOcO/3lfwAGIgMd1n9V6QAAAABJRU5ErkJggg==',
  ),
  character => character.charCodeAt(0),
);

async function writeTemporaryFile(
  fileStore: MemoryFileStore,
  bytes: Uint8Array,
): Promise<string> {
  const path = `${fileStore.temporaryDirectory}/${crypto.randomUUID()}`;
  await fileStore.writeBytes(path, bytes);
  return path;
}

/** Creates a file outside the app's directories, to pick or to drop. */
export async function createExternalFile(
  fileStore: MemoryFileStore,
  fileName: string,
  content: Uint8Array | string,
  mimeType: string | null = null,
): Promise<ExternalFile> {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const path = `/external/${crypto.randomUUID()}`;
  await fileStore.writeBytes(path, bytes);
  return {
    path,
    fileName,
    mimeType,
    sizeBytes: bytes.length,
    isDirectory: false,
  };
}

export function createFakeFilePicker() {
  const selections: ExternalFile[][] = [];
  return {
    /** Sets what the user picks next. Without it, the user cancels. */
    queueSelection: (...files: ExternalFile[]) => void selections.push(files),
    pickFiles: async () => selections.shift() ?? [],
  };
}

export function createFakeFileShare(fileStore: MemoryFileStore) {
  const sentFiles: { method: string; fileName: string; bytes: Uint8Array }[] =
    [];
  const createSender = (method: 'share' | 'save') => async (path: string) => {
    if (fileShare.outcome === 'completed') {
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      sentFiles.push({
        method,
        fileName,
        bytes: await fileStore.readBytes(path),
      });
    }
    return fileShare.outcome;
  };
  const fileShare: {
    sentFiles: typeof sentFiles;
    outcome: ShareOutcome;
    shareFile(path: string): Promise<ShareOutcome>;
    saveFile(path: string): Promise<ShareOutcome>;
  } = {
    sentFiles,
    outcome: 'completed',
    shareFile: createSender('share'),
    saveFile: createSender('save'),
  };
  return fileShare;
}

/** Accepts files with the PNG signature, and returns them at their own size. */
export function createFakeImageResizer(
  fileStore: MemoryFileStore,
): ImageResizer {
  return {
    async resizeImage(sourcePath) {
      const bytes = await fileStore.readBytes(sourcePath);
      if (PNG_BYTES.slice(0, 8).some((byte, index) => byte !== bytes[index])) {
        throw new CodedError('unsupportedFileType', `${sourcePath} is no PNG`);
      }
      return writeTemporaryFile(fileStore, bytes);
    },
  };
}

export function createFakeInstalledApplications(
  fileStore: MemoryFileStore,
  names: string[] = [],
  createIcon: (index: number) => Promise<Uint8Array> = async () => PNG_BYTES,
): InstalledApplications {
  const applications = names.map(name => ({
    name,
    bundlePath: `/Applications/${name}.app`,
  }));
  return {
    listApplications: async () => applications,
    async exportIcon(bundlePath) {
      const index = applications.findIndex(
        application => application.bundlePath === bundlePath,
      );
      return index === -1
        ? null
        : writeTemporaryFile(fileStore, await createIcon(index));
    },
  };
}
