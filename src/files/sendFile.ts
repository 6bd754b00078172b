import type { FileReference } from '../domain/fileReference';
import type {
  FileShareService,
  ShareOutcome,
} from '../services/FileShareService';
import type { Services } from '../services/Services';
import { throwIfCancelled, type Task } from '../services/task';
import { getAssetPath } from './assetPaths';
import { toSafeFileName } from './fileName';
import { withTemporaryDirectory } from './temporaryDirectory';

/** Shares or saves a copy of the asset under the file's original name. */
export function sendFile(
  services: Services,
  file: FileReference,
  method: keyof FileShareService,
  task: Task = {},
): Promise<ShareOutcome> {
  const { fileShare, fileStore } = services;
  return withTemporaryDirectory(services, async directory => {
    const path = `${directory}/${toSafeFileName(file.fileName)}`;
    await fileStore.copyFile(getAssetPath(fileStore, file.assetId), path);
    throwIfCancelled(task);
    return fileShare[method](path);
  });
}
