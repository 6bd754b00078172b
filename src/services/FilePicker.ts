/** A picked or dropped item. */
export interface ExternalFile {
  /**
   * May be the user's original: read or copy it, and never move or delete it.
   * It is unreadable if `isDirectory` or over the size limit.
   */
  path: string;
  fileName: string;
  mimeType: string | null;
  sizeBytes: number;
  isDirectory: boolean;
}

export interface PickOptions {
  contentType: 'any' | 'image';
  allowsMultiple: boolean;
}

export interface FilePicker {
  /** Resolves to [] when the user cancels. */
  pickFiles(options: PickOptions): Promise<ExternalFile[]>;
}
