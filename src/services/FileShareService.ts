export type ShareOutcome = 'completed' | 'cancelled';

/**
 * The recipient sees the last component of `path` as the file name. The file
 * may be deleted once the promise settles.
 */
export interface FileShareService {
  /** Opens the system share sheet. */
  shareFile(path: string): Promise<ShareOutcome>;
  /** Opens the save panel on Mac, and the Files export picker elsewhere. */
  saveFile(path: string): Promise<ShareOutcome>;
}
