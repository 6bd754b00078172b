import { getErrorCode } from '../domain/errors';
import type { Logger } from '../services/Logger';

/** Resolves to the result of `work`, or logs its failure and resolves to null. */
export function logFailure<Result>(
  logger: Logger,
  operation: string,
  work: Promise<Result>,
): Promise<Result | null> {
  return work.catch(error => {
    logger.logError({ operation, errorCode: getErrorCode(error) });
    return null;
  });
}
