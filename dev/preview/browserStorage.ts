/// <reference lib="dom.asynciterable" />
import { memoize } from 'es-toolkit/function';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import type { KeyValueStorage } from '../fakes/memoryStorage';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

const DATABASE_PATH = '/database.sqlite';

export function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}/${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${prefix}/${key}`, value),
    deleteItem: async key => localStorage.removeItem(`${prefix}/${key}`),
  };
}

export function createBlob(bytes: Uint8Array): Blob {
  const isPdf = String.fromCharCode(...bytes.subarray(0, 4)) === '%PDF';
  return new Blob([bytes.slice()], { type: isPdf ? 'application/pdf' : '' });
}

const getObjectUrl = memoize((bytes: Uint8Array) =>
  URL.createObjectURL(createBlob(bytes)),
);

async function readFiles(directory: FileSystemDirectoryHandle) {
  const files = new Map<string, Uint8Array>();
  for await (const name of directory.keys()) {
    const file = await (await directory.getFileHandle(name)).getFile();
    files.set(
      decodeURIComponent(name),
      new Uint8Array(await file.arrayBuffer()),
    );
  }
  return files;
}

/** Keeps the database and the files in the origin private file system. */
export async function openPersistentStores(libraryName: string) {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(libraryName, {
    create: true,
  });
  const files = await readFiles(directory);
  const databaseBytes = files.get(DATABASE_PATH);
  files.delete(DATABASE_PATH);

  async function persistFile(path: string, bytes: Uint8Array | null) {
    const name = encodeURIComponent(path);
    if (!bytes) {
      await directory.removeEntry(name);
      return;
    }
    const handle = await directory.getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes.slice());
    await stream.close();
  }

  const database = createSqlJsDatabase({
    bytes: databaseBytes,
    locateFile: fileName => `/assets/node_modules/sql.js/dist/${fileName}`,
    onCommit: bytes => persistFile(DATABASE_PATH, bytes),
  });
  const fileStore = createMemoryFileStore({
    files,
    createUri: (_path, bytes) => (bytes ? getObjectUrl(bytes) : 'data:,'),
    async onChange(path, bytes) {
      if (path.startsWith(`${fileStore.libraryDirectory}/`)) {
        await persistFile(path, bytes);
      }
    },
  });
  return { database, fileStore };
}
