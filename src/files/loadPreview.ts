import type { FileReference } from '../domain/fileReference';
import type { FileStore } from '../services/FileStore';
import { getAssetPath } from './assetPaths';

const MAX_TEXT_PREVIEW_BYTES = 500_000;
const DISPLAYABLE_IMAGE_TYPE =
  /^image\/(png|jpeg|gif|webp|heic|heif|tiff|bmp)$/;

export type Preview =
  | { kind: 'pdf' | 'image'; uri: string }
  | { kind: 'text'; text: string }
  | { kind: 'none' };

/** Returns null for binary content: invalid UTF-8, or a NUL byte. */
function decodeText(bytes: Uint8Array): string | null {
  if (bytes.includes(0)) {
    return null;
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** License files have any extension, so text is recognized by its content. */
export async function loadPreview(
  fileStore: FileStore,
  file: FileReference,
): Promise<Preview> {
  const path = getAssetPath(fileStore, file.assetId);
  if (file.mimeType === 'application/pdf') {
    return { kind: 'pdf', uri: fileStore.getFileUri(path) };
  }
  if (DISPLAYABLE_IMAGE_TYPE.test(file.mimeType)) {
    return { kind: 'image', uri: fileStore.getFileUri(path) };
  }
  if (file.sizeBytes > MAX_TEXT_PREVIEW_BYTES) {
    return { kind: 'none' };
  }
  const text = decodeText(await fileStore.readBytes(path));
  return text ? { kind: 'text', text } : { kind: 'none' };
}
