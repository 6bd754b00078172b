import {
  pick,
  releaseSecureAccess,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { CodedError } from '../../domain/errors';
import type { ExternalFile, FilePicker, PickOptions } from '../FilePicker';
import { isPickerCancellation } from './documentPickerErrors';
import { getLastPathComponent, toFilePath } from './fileUri';

async function pickDocuments({
  contentType,
  allowsMultiple,
}: PickOptions): Promise<DocumentPickerResponse[]> {
  try {
    return await pick({
      mode: 'open',
      type: contentType === 'image' ? types.images : types.allFiles,
      allowMultiSelection: allowsMultiple,
    });
  } catch (error) {
    if (isPickerCancellation(error)) {
      return [];
    }
    throw error;
  }
}

function toExternalFile(document: DocumentPickerResponse): ExternalFile {
  if (document.error) {
    throw new CodedError('fileUnreadable', 'A picked file has no metadata');
  }
  // For a directory or package the library returns `uri` and nothing else.
  const path = toFilePath(document.uri);
  return {
    path,
    fileName: document.name ?? getLastPathComponent(path),
    mimeType: document.type ?? null,
    sizeBytes: document.size ?? 0,
    isDirectory: path.endsWith('/'),
  };
}

/**
 * Files are opened in place, so that an oversized one is never copied. A path
 * is therefore the user's own file: read or copy it, and never move or delete
 * it. Its security scope stays open until the next selection replaces it.
 */
export function createFilePicker(): FilePicker {
  let openUris: string[] = [];

  return {
    async pickFiles(options) {
      const documents = await pickDocuments(options);
      if (documents.length > 0) {
        const pickedUris = documents.map(document => document.uri);
        const replacedUris = openUris.filter(uri => !pickedUris.includes(uri));
        openUris = pickedUris;
        await releaseSecureAccess(replacedUris);
      }
      return documents.map(toExternalFile);
    },
  };
}
