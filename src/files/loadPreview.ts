import type { FileReference } from '../domain/fileReference';
import type { Services } from '../services/Services';
import { getAssetPath } from './assetPaths';

const MAX_TEXT_PREVIEW_BYTES = 500_000;
const DISPLAYABLE_IMAGE_TYPE =
  /^image\/(png|jpeg|gif|webp|heic|heif|tiff|bmp)$/;

export type Preview =
  | { kind: 'pdf' | 'image'; uri: string }
  | { kind: 'text'; text: string }
  | { kind: 'none' };

/** License files have any extension, so text is recognized by its content. */
export async function loadPreview(
  { fileStore, utf8Decoder }: Pick<Services, 'fileStore' | 'utf8Decoder'>,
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
  const text = await utf8Decoder.decode(await fileStore.readBytes(path));
  // Binary content is invalid UTF-8, or has a NUL byte.
  return text && !text.includes('\0')
    ? { kind: 'text', text }
    : { kind: 'none' };
}
