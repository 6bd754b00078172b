import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';
import { CodedError } from '../../domain/errors';
import type { FileStore } from '../FileStore';
import type { ImageResizer } from '../ImageResizer';
import { detectFullDisk } from './diskSpace';
import { getLastPathComponent, toFilePath, toFileUri } from './fileUri';

async function readImageSize(context: ImageManipulatorContext) {
  const image = await context.renderAsync().catch((cause: unknown) => {
    throw new CodedError(
      'unsupportedFileType',
      'sourcePath is not a decodable image',
      { cause },
    );
  });
  const { width, height } = image;
  image.release();
  return { width, height };
}

/** Resolves to the path of the PNG, which is in the caches directory. */
async function savePng(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const { uri } = await detectFullDisk(() =>
      image.saveAsync({ format: SaveFormat.PNG }),
    );
    return toFilePath(uri);
  } finally {
    image.release();
  }
}

export function createImageResizer(
  fileStore: Pick<FileStore, 'temporaryDirectory' | 'moveFile'>,
): ImageResizer {
  return {
    async resizeImage(sourcePath, maxSidePixels) {
      const context = ImageManipulator.manipulate(toFileUri(sourcePath));
      try {
        const { width, height } = await readImageSize(context);
        const scale = maxSidePixels / Math.max(width, height);
        if (scale < 1) {
          context.resize({
            width: Math.max(1, Math.round(width * scale)),
            height: Math.max(1, Math.round(height * scale)),
          });
        }
        const cachedPath = await savePng(context);

        // Cleanup at launch empties the temporary directory, not the caches.
        const outputPath = `${fileStore.temporaryDirectory}/${getLastPathComponent(cachedPath)}`;
        await fileStore.moveFile(cachedPath, outputPath);
        return outputPath;
      } finally {
        context.release();
      }
    },
  };
}
