import { MAX_TEXT_BYTES } from '../domain/transferLimits';
import type { FileStore } from '../services/FileStore';
import type { Utf8Decoder } from '../services/Utf8Decoder';
import { assertWithinLimit, ImportError } from './ImportError';

/** Refuses a file over the text limit before any of it is read. */
export async function readLimitedBytes(
  fileStore: FileStore,
  path: string,
): Promise<Uint8Array> {
  const info = await fileStore.getFileInfo(path);
  assertWithinLimit('fileTooLarge', info?.sizeBytes ?? 0, MAX_TEXT_BYTES);
  return fileStore.readBytes(path);
}

export function hasZipSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
}

export async function decodeUtf8(
  decoder: Utf8Decoder,
  bytes: Uint8Array,
): Promise<string> {
  const text = await decoder.decode(bytes);
  if (text === null) {
    throw new ImportError('notUtf8', 'bytes is not valid UTF-8');
  }
  return text;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('invalidJson', 'text is not valid JSON');
  }
}
