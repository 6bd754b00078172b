import type { Utf8Decoder } from '../../src/services/Utf8Decoder';

export const webUtf8Decoder: Utf8Decoder = {
  async decode(bytes) {
    try {
      return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
      return null;
    }
  },
};
