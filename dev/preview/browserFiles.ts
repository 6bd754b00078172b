import { CodedError } from '../../src/domain/errors';
import type { ExternalFile, FilePicker } from '../../src/services/FilePicker';
import type { FileShareService } from '../../src/services/FileShareService';
import type { ImageResizer } from '../../src/services/ImageResizer';
import { createExternalFile } from '../fakes/fakeFileServices';
import type { MemoryFileStore } from '../fakes/memoryFileStore';
import { createBlob } from './browserStorage';

export async function readBrowserFile(
  fileStore: MemoryFileStore,
  file: File,
): Promise<ExternalFile> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return createExternalFile(fileStore, file.name, bytes, file.type || null);
}

export async function encodePng(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/png' });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserFilePicker(
  fileStore: MemoryFileStore,
): FilePicker {
  return {
    async pickFiles({ contentType, allowsMultiple }) {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = contentType === 'image' ? 'image/*' : '';
      input.multiple = allowsMultiple;
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      return Promise.all(
        [...(input.files ?? [])].map(file => readBrowserFile(fileStore, file)),
      );
    },
  };
}

export function createBrowserFileShare(
  fileStore: MemoryFileStore,
): FileShareService {
  async function downloadFile(path: string) {
    const bytes = await fileStore.readBytes(path);
    const link = document.createElement('a');
    // This type keeps the browser from appending an extension to the name.
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: 'application/octet-stream' }),
    );
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    return 'completed' as const;
  }
  return { shareFile: downloadFile, saveFile: downloadFile };
}

export function createCanvasImageResizer(
  fileStore: MemoryFileStore,
): ImageResizer {
  return {
    async resizeImage(sourcePath, maxSidePixels) {
      const blob = createBlob(await fileStore.readBytes(sourcePath));
      const image = await createImageBitmap(blob).catch(cause => {
        throw new CodedError(
          'unsupportedFileType',
          `${sourcePath} is not a decodable image`,
          { cause },
        );
      });
      const scale = Math.min(
        1,
        maxSidePixels / Math.max(image.width, image.height),
      );
      const canvas = new OffscreenCanvas(
        Math.ceil(image.width * scale),
        Math.ceil(image.height * scale),
      );
      canvas
        .getContext('2d')!
        .drawImage(image, 0, 0, canvas.width, canvas.height);

      const path = `${fileStore.temporaryDirectory}/${crypto.randomUUID()}.png`;
      await fileStore.writeBytes(path, await encodePng(canvas));
      return path;
    },
  };
}
