import { requireNativeModule } from 'expo';
import type { Utf8Decoder } from '../Utf8Decoder';

/**
 * Expo's TextDecoder is JavaScript, and blocks the app for seconds on a large
 * file. The file system libraries replace invalid bytes or guess an encoding.
 */
export function createUtf8Decoder(): Utf8Decoder {
  const nativeModule = requireNativeModule<Utf8Decoder>('Utf8Decoder');

  return {
    async decode(bytes) {
      const text = await nativeModule.decode(bytes);
      return text && text.replace(/^\uFEFF/, '');
    },
  };
}
