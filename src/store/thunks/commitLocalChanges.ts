import {
  writeLocalChanges,
  type LocalChange,
} from '../../database/writeLocalChanges';
import type { Transaction } from '../../services/Database';
import { recordsChanged } from '../slices/librarySlice';
import type { AppThunk } from '../store';

/**
 * Builds and writes changes in one transaction, then updates the store.
 * `buildChanges` reads from the transaction, since the store can lag a sync.
 */
export function commitLocalChanges(
  buildChanges: (
    transaction: Transaction,
  ) => LocalChange[] | Promise<LocalChange[]>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const changes = await services.database.runTransaction(async transaction =>
      writeLocalChanges(transaction, await buildChanges(transaction), services),
    );
    if (changes.length > 0) {
      dispatch(recordsChanged({ changes, origin: 'local' }));
    }
  };
}
