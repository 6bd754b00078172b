import { configureConnection } from '../../database/configureConnection';
import { migrateDatabase } from '../../database/migrations';
import { loadLibrary } from '../../database/recordRepository';
import { getErrorCode } from '../../domain/errors';
import { cleanUpStorage } from '../../files/cleanUpStorage';
import { catchAndLog, logFailure } from '../../services/logFailure';
import type { BackgroundTask } from '../listeners';
import { selectLicenses } from '../selectors/library';
import { libraryLoaded } from '../slices/librarySlice';
import { launchStatusChanged } from '../slices/sessionSlice';
import type { AppThunk } from '../store';
import { startHistoryUpdates } from './history';
import { initializeLock, startAutoLock } from './lock';
import { startReminders } from './reminders';
import { loadSettings } from './settings';
import { loadMissingAssets, startSync } from './sync';

/** A failure leaves the stored data untouched, and shows in `launchStatus`. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { database, logger } = services;
    dispatch(launchStatusChanged('loading'));
    try {
      await dispatch(loadSettings());
      await dispatch(initializeLock());
      await configureConnection(database);
      await migrateDatabase(database);
      dispatch(libraryLoaded(await database.runTransaction(loadLibrary)));
    } catch (error) {
      const errorCode = getErrorCode(error);
      logFailure(logger, 'launchApp', error);
      dispatch(
        launchStatusChanged(
          errorCode === 'databaseTooNew' ? errorCode : 'failed',
        ),
      );
      return;
    }
    // Awaited, so that it never sees a file that an open editor has staged.
    await catchAndLog(
      logger,
      'cleanUpStorage',
      cleanUpStorage(services, selectLicenses(getState())),
    );
    await catchAndLog(
      logger,
      'loadMissingAssets',
      dispatch(loadMissingAssets()),
    );
    dispatch(launchStatusChanged('ready'));
  };
}

/** Call once the launch is ready. */
export function startBackgroundTasks(): BackgroundTask {
  return dispatch => {
    const stopFunctions = [
      dispatch(startAutoLock()),
      dispatch(startHistoryUpdates()),
      dispatch(startReminders()),
      dispatch(startSync()),
    ];
    return () => stopFunctions.forEach(stopTask => stopTask());
  };
}
