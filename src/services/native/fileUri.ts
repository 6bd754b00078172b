const FILE_SCHEME = 'file://';

/** Encodes each component, since a file name may hold `#`, `?` or `%`. */
export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Ignores the trailing slash of a directory's path. */
export function getLastPathComponent(path: string): string {
  return path.replace(/\/$/, '').replace(/^.*\//s, '');
}
