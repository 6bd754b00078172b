import type { TFunction } from 'i18next';
import { getErrorCode } from '../domain/errors';
import { ImportError } from './ImportError';

/** Returns the text that the user sees for a failure to read or import. */
export function describeImportFailure(
  error: unknown,
  t: TFunction,
): { title: string; message: string } {
  if (!(error instanceof ImportError)) {
    const isDiskFull = getErrorCode(error) === 'diskFull';
    return {
      title: t('transfer.refusal.failedTitle'),
      message: t(`transfer.refusal.${isDiskFull ? 'diskFull' : 'failed'}`),
    };
  }

  const { rowNumber, limit = 0 } = error.details;
  const isMismatch = limit === 0 && error.code !== 'newerFormat';
  return {
    title: t(`transfer.refusal.${isMismatch ? 'mismatch' : 'failed'}Title`),
    message: t(`transfer.causes.${error.code}`, {
      rowNumber,
      limit,
      megabytes: limit / 1e6,
      gigabytes: limit / 1e9,
    }),
  };
}
