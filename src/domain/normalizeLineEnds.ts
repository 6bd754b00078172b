/** Turns CRLF and CR into LF. */
export function normalizeLineEnds(text: string): string {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}
