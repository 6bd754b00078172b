import type { Task } from '../services/task';
import { readBundleHuntCsv } from './formats/bundleHunt';
import { readKeyfolioFile } from './formats/keyfolio';
import { readKeyKeeperCsv } from './formats/keyKeeper';
import { readOnePasswordFile } from './formats/onePassword';
import { readOtherCsv } from './formats/otherCsv';
import { ImportError } from './ImportError';
import type {
  ImportFile,
  ImportServices,
  ImportSource,
  ReadSource,
} from './importSource';

export const FORMAT_IDS = [
  'bundlehunt',
  'keykeeper',
  '1pux',
  'csv',
  'keyfolio',
] as const;

export type FormatId = (typeof FORMAT_IDS)[number];

const READERS: Record<FormatId, ReadSource> = {
  bundlehunt: readBundleHuntCsv,
  keykeeper: readKeyKeeperCsv,
  '1pux': readOnePasswordFile,
  csv: readOtherCsv,
  keyfolio: readKeyfolioFile,
};

export function findFormatId(text: string | undefined): FormatId | undefined {
  return FORMAT_IDS.find(formatId => formatId === text);
}

export async function readImportSource(
  formatId: FormatId,
  file: ImportFile,
  services: ImportServices,
  task: Task = {},
): Promise<ImportSource> {
  if ((await services.fileStore.getFileInfo(file.path))?.isDirectory) {
    throw new ImportError('isDirectory', 'file.path is a directory');
  }
  return READERS[formatId](file, services, task);
}
