const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_FILE_NAME = 'file';

/** Returns '' when `fileName` does not end in a dot and a short suffix. */
export function getExtension(fileName: string): string {
  return /.\.([a-z0-9]{1,16})$/i.exec(fileName)?.[1] ?? '';
}

/** Keeps whole code points. */
function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let result = '';
  for (const character of text) {
    if (encoder.encode(result + character).length > maxBytes) {
      break;
    }
    result += character;
  }
  return result;
}

/** Returns the closest name that is valid as a single path component. */
export function toSafeFileName(fileName: string): string {
  const name = fileName.replace(/[/\0]/g, '_');
  if (['', '.', '..'].includes(name)) {
    return FALLBACK_FILE_NAME;
  }
  const extension = getExtension(name);
  const suffix = extension && `.${extension}`;
  const stem = name.slice(0, name.length - suffix.length);
  return truncateToBytes(stem, MAX_FILE_NAME_BYTES - suffix.length) + suffix;
}
