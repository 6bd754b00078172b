import { logFailure } from '../services/logFailure';
import type { Services } from '../services/Services';

export type TemporaryDirectoryServices = Pick<
  Services,
  'createUuid' | 'fileStore' | 'logger'
>;

/** Runs `work` in a new directory, which is deleted once `work` settles. */
export async function withTemporaryDirectory<Result>(
  { createUuid, fileStore, logger }: TemporaryDirectoryServices,
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${fileStore.temporaryDirectory}/${createUuid()}`;
  await fileStore.createDirectory(directory);
  try {
    return await work(directory);
  } finally {
    // A failure must not mask the result. The next launch deletes the rest.
    await fileStore
      .deletePath(directory)
      .catch(error => logFailure(logger, 'deleteTemporaryDirectory', error));
  }
}
