import type { FileReference } from '../../domain/fileReference';

export function FileRow(_props: { file: FileReference }) {
  return null;
}
