import { buildCsv } from '../../export/buildCsv';
import { buildJson, loadLibraryDocument } from '../../export/libraryDocument';
import { writeBackup, type MissingFile } from '../../export/writeBackup';
import { withTemporaryDirectory } from '../../files/temporaryDirectory';
import type { ShareOutcome } from '../../services/FileShareService';
import { throwIfCancelled, type Task } from '../../services/task';
import { selectCategoriesById } from '../selectors/library';
import { selectLicensesByName } from '../selectors/list';
import { selectToday } from '../selectors/session';
import type { AppThunk } from '../store';

export const EXPORT_FORMATS = ['backup', 'csv', 'json'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportOptions {
  task?: Task;
  /** Resolves to whether to send a backup that lacks `files`. */
  confirmMissingFiles: (files: MissingFile[]) => Promise<boolean>;
}

/** Hands the file to the system, and deletes it whatever the outcome. */
export function exportLibrary(
  format: ExportFormat,
  { task = {}, confirmMissingFiles }: ExportOptions,
): AppThunk<Promise<ShareOutcome>> {
  return (_dispatch, getState, services) => {
    const { device, fileShare, fileStore } = services;
    const state = getState();

    async function buildText(): Promise<string> {
      return format === 'csv'
        ? buildCsv(
            selectLicensesByName(state),
            selectCategoriesById(state),
            task,
          )
        : buildJson(await loadLibraryDocument(services));
    }

    return withTemporaryDirectory(services, async directory => {
      const extension = format === 'backup' ? 'zip' : format;
      const path = `${directory}/Keyfolio-${selectToday(state)}.${extension}`;
      let missingFiles: MissingFile[] = [];
      if (format === 'backup') {
        const document = await loadLibraryDocument(services);
        missingFiles = await writeBackup(document, path, services, task);
      } else {
        await fileStore.writeText(path, await buildText());
      }

      throwIfCancelled(task);
      task.onProgress?.(1);
      if (
        missingFiles.length > 0 &&
        !(await confirmMissingFiles(missingFiles))
      ) {
        return 'cancelled';
      }
      return device.isMac
        ? fileShare.saveFile(path)
        : fileShare.shareFile(path);
    });
  };
}
