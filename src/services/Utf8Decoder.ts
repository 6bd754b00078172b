export interface Utf8Decoder {
  /** Drops a leading byte order mark. Resolves to null for invalid UTF-8. */
  decode(bytes: Uint8Array): Promise<string | null>;
}
