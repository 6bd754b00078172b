import type { UnknownAction } from '@reduxjs/toolkit';
import {
  findDeletedPayloads,
  findRevisionPayload,
  findTombstoneIds,
  listDeletedLicenses,
  listRevisions,
  listUnreviewedConflicts,
  markConflictsReviewed,
  type DeletedLicense,
  type Revision,
} from '../../database/historyRepository';
import { CodedError } from '../../domain/errors';
import { logFailure } from '../../services/logFailure';
import { subscribeToActions, type BackgroundTask } from '../listeners';
import { historyRefreshed } from '../slices/historySlice';
import { recordsChanged } from '../slices/librarySlice';
import type { AppThunk } from '../store';
import { commitLocalChanges } from './commitLocalChanges';

function refreshHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, logger }) => {
    try {
      const conflicts = await database.runTransaction(listUnreviewedConflicts);
      dispatch(historyRefreshed(conflicts));
    } catch (error) {
      logFailure(logger, 'refreshHistory', error);
    }
  };
}

/** Sync can store a revision without changing any license. */
function canChangeHistory(action: UnknownAction): boolean {
  return (
    recordsChanged.match(action) &&
    (action.payload.origin === 'remote' ||
      action.payload.changes.some(change => change.type === 'license'))
  );
}

export function startHistoryUpdates(): BackgroundTask {
  return dispatch => {
    dispatch(refreshHistory());
    return dispatch(
      subscribeToActions(canChangeHistory, () => dispatch(refreshHistory())),
    );
  };
}

export function loadRevisions(
  licenseId: string,
): AppThunk<Promise<Revision[]>> {
  return (_dispatch, _getState, { clock, database }) =>
    database.runTransaction(transaction =>
      listRevisions(transaction, licenseId, clock.getTimeMs()),
    );
}

export function loadDeletedLicenses(): AppThunk<Promise<DeletedLicense[]>> {
  return (_dispatch, _getState, { clock, database }) =>
    database.runTransaction(transaction =>
      listDeletedLicenses(transaction, clock.getTimeMs()),
    );
}

/** The replaced version becomes a revision, so a restore loses nothing. */
export function restoreRevision(revisionId: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    await dispatch(
      commitLocalChanges(async transaction => {
        const payload = await findRevisionPayload(transaction, revisionId);
        if (!payload) {
          throw new CodedError(
            'revisionNotFound',
            `Revision ${revisionId} does not exist`,
          );
        }
        const nowMs = clock.getTimeMs();
        await markConflictsReviewed(transaction, [revisionId], nowMs);
        return [{ type: 'license', id: payload.id, payload }];
      }),
    );
    // A payload equal to the current one dispatches no `recordsChanged`.
    await dispatch(refreshHistory());
  };
}

/** Keeps the current versions, and starts the retention of the losing ones. */
export function reviewConflicts(
  revisionIds: readonly number[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock, database }) => {
    await database.runTransaction(transaction =>
      markConflictsReviewed(transaction, revisionIds, clock.getTimeMs()),
    );
    await dispatch(refreshHistory());
  };
}

/** Leaves alone a license that is live again, or was deleted permanently. */
export function restoreDeletedLicenses(
  licenseIds: readonly string[],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      commitLocalChanges(async transaction => {
        const licenses = await findDeletedPayloads(
          transaction,
          licenseIds,
          clock.getTimeMs(),
        );
        return licenses.map(payload => ({
          type: 'license',
          id: payload.id,
          payload,
        }));
      }),
    );
}

/** Leaves alone a license that another device has restored in the meantime. */
export function purgeDeletedLicenses(
  licenseIds: readonly string[],
): AppThunk<Promise<void>> {
  return commitLocalChanges(async transaction => {
    const tombstoneIds = await findTombstoneIds(transaction, licenseIds);
    return tombstoneIds.map(id => ({
      type: 'license',
      id,
      payload: null,
      purged: true,
    }));
  });
}
