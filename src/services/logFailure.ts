import { getErrorCode } from '../domain/errors';
import type { Logger } from './Logger';

/** Logs the code of a caught `error`, and never its message. */
export function logFailure(
  logger: Logger,
  operation: string,
  error: unknown,
  recordId?: string,
): void {
  logger.logError({ operation, errorCode: getErrorCode(error), recordId });
}

/** Resolves to null, and logs the failure, when `work` rejects. */
export function catchAndLog<Result>(
  logger: Logger,
  operation: string,
  work: Promise<Result>,
): Promise<Result | null> {
  return work.catch(error => {
    logFailure(logger, operation, error);
    return null;
  });
}
