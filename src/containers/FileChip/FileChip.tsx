import type { FileReference } from '../../domain/fileReference';

export function FileChip(_props: { file: FileReference }) {
  return null;
}
