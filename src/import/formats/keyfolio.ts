import type { ReadSource } from '../importSource';
import {
  decodeUtf8,
  hasZipSignature,
  parseJson,
  readLimitedBytes,
} from '../readFile';
import { COMMON_SPELLINGS } from '../table/headerSpellings';
import { parseCsvSource } from '../table/readCsvSource';
import { readBackup } from './keyfolioBackup';
import { readJsonExport } from './keyfolioJson';

/** Reads any of Keyfolio's three exports. */
export const readKeyfolioFile: ReadSource = async (file, services, task) => {
  // A backup can exceed the text limit, so it is not read to find its type.
  if (/\.zip$/i.test(file.fileName)) {
    return readBackup(file, services, task);
  }
  const bytes = await readLimitedBytes(services.fileStore, file.path);
  if (hasZipSignature(bytes)) {
    return readBackup(file, services, task);
  }
  const text = await decodeUtf8(services.utf8Decoder, bytes);
  return /^\s*[{[]/.test(text)
    ? readJsonExport(parseJson(text), services, task)
    : parseCsvSource(text, [COMMON_SPELLINGS], task);
};
