import { CodedError } from '../domain/errors';
import type { TableSource } from './importSource';

export type RefusalCode =
  | 'emptyFile'
  | 'notUtf8'
  | 'notTable'
  | 'malformedQuotes'
  | 'nameColumnMissing'
  | 'invalidJson'
  | 'notKeyfolio'
  | 'notOnePassword'
  | 'invalidArchive'
  | 'isDirectory'
  | 'newerFormat'
  | 'fileTooLarge'
  | 'archiveTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns';

interface RefusalDetails {
  rowNumber?: number;
  limit?: number;
  /** The table, when the user can still map its columns by hand. */
  source?: TableSource;
}

/** Refuses a whole file. The message never quotes the file's content. */
export class ImportError extends CodedError {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(code, message);
  }
}

export function assertWithinLimit(
  code: RefusalCode,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new ImportError(code, `${value} exceeds the limit of ${limit}`, {
      limit,
    });
  }
}
