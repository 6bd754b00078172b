import mime from 'mime';
import { getExtension } from './fileName';

/** Returns `application/octet-stream` for an unknown or missing extension. */
export function getMimeType(fileName: string): string {
  return mime.getType(getExtension(fileName)) ?? 'application/octet-stream';
}
