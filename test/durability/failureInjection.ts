import { mapValues } from 'es-toolkit/object';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { CodedError } from '../../src/domain/errors';

/**
 * `error` fails one operation. `crash` also fails every later one, so that no
 * error handler can repair anything, as when the process is terminated.
 */
export const FAILURE_MODES = ['error', 'crash'];

/** These operations fail halfway, and leave a truncated file at the path. */
const OUTPUT_PATH_GETTERS = {
  copyFile: (_sourcePath, destinationPath) => destinationPath,
  writeText: path => path,
  getAsset: (_assetId, destinationPath) => destinationPath,
  extractEntries: (_archivePath, [name], directory) => `${directory}/${name}`,
};

/** Returns services whose ids are the same in every run of a scenario. */
export function createRepeatableServices(idPrefix) {
  let idCount = 0;
  return createFakeServices({ createUuid: () => `${idPrefix}-${++idCount}` });
}

/** Wraps the database, file, archive and cloud operations of `baseServices`. */
export function createFailureInjector(baseServices, errorMessage = 'Injected') {
  const operations = [];
  let plannedFailure = null;

  function isCrashed() {
    return (
      plannedFailure?.mode === 'crash' &&
      operations.length > plannedFailure.index
    );
  }

  function startOperation(name) {
    const shouldFail =
      isCrashed() || operations.length === plannedFailure?.index;
    operations.push(name);
    if (shouldFail) {
      throw new CodedError('injectedFailure', errorMessage);
    }
  }

  function wrapMethod(method, name) {
    return async (...parameters) => {
      const outputPath = OUTPUT_PATH_GETTERS[name]?.(...parameters);
      if (outputPath && operations.length === plannedFailure?.index) {
        void baseServices.fileStore.writeBytes(outputPath, Uint8Array.of(0));
      }
      startOperation(name);
      return method(...parameters);
    };
  }

  function wrapService(service) {
    return mapValues(service, (member, name) =>
      typeof member === 'function' && name !== 'getFileUri'
        ? wrapMethod(member, name)
        : member,
    );
  }

  function runTransaction(work) {
    return baseServices.database.runTransaction(async transaction => {
      startOperation('BEGIN');
      const result = await work({
        async execute(sql, parameters) {
          startOperation(sql.replace(/\s+/g, ' ').slice(0, 60));
          return transaction.execute(sql, parameters);
        },
      });
      startOperation('COMMIT');
      return result;
    });
  }

  return {
    services: {
      ...baseServices,
      database: { runTransaction },
      fileStore: wrapService(baseServices.fileStore),
      syncStore: wrapService(baseServices.syncStore),
      zipArchive: wrapService(baseServices.zipArchive),
    },

    /** `failure` is null, or the `index` and `mode` of the operation to fail. */
    async runAction(action, failure) {
      operations.length = 0;
      plannedFailure = failure;
      const error = await action().then(
        () => null,
        reason => reason,
      );
      plannedFailure = null;
      return { error, operations: [...operations] };
    },
  };
}
