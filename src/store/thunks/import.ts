import { buildUndoChanges } from '../../import/buildUndoChanges';
import { commitImport, type ImportResult } from '../../import/commitImport';
import type { Review } from '../../import/reviewImport';
import type { Task } from '../../services/task';
import { recordsChanged } from '../slices/librarySlice';
import type { AppThunk } from '../store';
import { commitLocalChanges } from './commitLocalChanges';

/** `includedRowNumbers` names the duplicates to import anyway. */
export function importLicenses(
  review: Review,
  includedRowNumbers: ReadonlySet<number>,
  task: Task = {},
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, services) => {
    const result = await commitImport(
      review,
      includedRowNumbers,
      services,
      task,
    );
    dispatch(recordsChanged({ changes: result.changes, origin: 'local' }));
    return result;
  };
}

/** Resolves to the number of licenses that stay, since they were edited. */
export function undoImport(result: ImportResult): AppThunk<Promise<number>> {
  return async dispatch => {
    let keptLicenseCount = 0;
    await dispatch(
      commitLocalChanges(async transaction => {
        const undo = await buildUndoChanges(transaction, result);
        keptLicenseCount = undo.keptLicenseCount;
        return undo.changes;
      }),
    );
    return keptLicenseCount;
  };
}
