export interface ZipEntry {
  name: string;
  /** The uncompressed size that the archive claims. */
  sizeBytes: number;
  isDirectory: boolean;
}

/** A file that is not a readable ZIP rejects with the code `invalidArchive`. */
export interface ZipArchive {
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Writes each entry to `outputDirectory/<name>`, without a size cap. */
  extractEntries(
    archivePath: string,
    entryNames: string[],
    outputDirectory: string,
  ): Promise<void>;
  /** Entry names are paths relative to `sourceDirectory`. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
}
