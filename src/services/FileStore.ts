export interface FileInfo {
  sizeBytes: number;
  isDirectory: boolean;
}

/**
 * Paths are absolute file system paths, not URLs. A write to a full disk
 * rejects with a CodedError whose code is `diskFull`.
 */
export interface FileStore {
  /** Persistent. Its path changes with app updates: store relative paths. */
  readonly libraryDirectory: string;
  readonly temporaryDirectory: string;
  /** Resolves to null when nothing exists at `path`. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to the names of the entries, or to [] if `path` is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Rejects if `destinationPath` exists or its directory does not. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Rejects if `destinationPath` exists or its directory does not. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes `text` as UTF-8, replacing an existing file. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns a URI that `Image` and `PdfViewer` can load. */
  getFileUri(path: string): string;
}
