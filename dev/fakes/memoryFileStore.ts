import { CodedError } from '../../src/domain/errors';
import type { FileStore } from '../../src/services/FileStore';

export interface MemoryFileStoreOptions {
  /** Initial contents by absolute path. */
  files?: Map<string, Uint8Array>;
  /** Awaited after a file is written, and with null after it is deleted. */
  onChange?: (path: string, bytes: Uint8Array | null) => void | Promise<void>;
  createUri?: (path: string, bytes: Uint8Array | undefined) => string;
}

export interface MemoryFileStore extends FileStore {
  readonly files: Map<string, Uint8Array>;
  /** Writes a file and creates its parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createMemoryFileStore({
  files = new Map(),
  onChange,
  createUri = path => `file://${path}`,
}: MemoryFileStoreOptions = {}): MemoryFileStore {
  const directories = new Set(['/library', '/temporary']);

  function addDirectory(path: string) {
    for (let parent = path; parent; parent = getParentPath(parent)) {
      directories.add(parent);
    }
  }
  files.forEach((_bytes, path) => addDirectory(getParentPath(path)));

  function listDescendants(directory: string): string[] {
    return [...directories, ...files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  async function putFile(path: string, bytes: Uint8Array) {
    const parentPath = getParentPath(path);
    if (!directories.has(parentPath)) {
      throw new CodedError('ENOENT', `No directory at ${parentPath}`);
    }
    // APFS allows 255 characters in a name; some file systems allow 255 bytes.
    if (
      new TextEncoder().encode(path.slice(parentPath.length + 1)).length > 255
    ) {
      throw new CodedError('ENAMETOOLONG', `The name of ${path} is too long`);
    }
    files.set(path, bytes);
    await onChange?.(path, bytes);
  }

  async function readBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) {
      throw new CodedError('ENOENT', `No file at ${path}`);
    }
    return bytes;
  }

  async function copyFile(sourcePath: string, destinationPath: string) {
    if (files.has(destinationPath)) {
      throw new CodedError('EEXIST', `A file exists at ${destinationPath}`);
    }
    await putFile(destinationPath, await readBytes(sourcePath));
  }

  async function deletePath(path: string) {
    const descendants = directories.has(path) ? listDescendants(path) : [];
    for (const deletedPath of [path, ...descendants]) {
      directories.delete(deletedPath);
      if (files.delete(deletedPath)) {
        await onChange?.(deletedPath, null);
      }
    }
  }

  return {
    files,
    libraryDirectory: '/library',
    temporaryDirectory: '/temporary',
    readBytes,
    copyFile,
    deletePath,
    async getFileInfo(path) {
      const bytes = files.get(path);
      if (bytes) {
        return { sizeBytes: bytes.length, isDirectory: false };
      }
      return directories.has(path) ? { sizeBytes: 0, isDirectory: true } : null;
    },
    createDirectory: async path => addDirectory(path),
    listDirectory: async directory =>
      listDescendants(directory)
        .filter(path => getParentPath(path) === directory)
        .map(path => path.slice(directory.length + 1)),
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await deletePath(sourcePath);
    },
    writeText: (path, text) => putFile(path, new TextEncoder().encode(text)),
    writeBytes(path, bytes) {
      addDirectory(getParentPath(path));
      return putFile(path, bytes);
    },
    getFileUri: path => createUri(path, files.get(path)),
  };
}
