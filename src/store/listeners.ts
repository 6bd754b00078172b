import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState } from './store';

/** Starts work that lasts as long as the app, and returns its stop function. */
export type BackgroundTask = AppThunk<() => void>;

/** Calls `effect` after each action for which `predicate` holds. */
export function subscribeToActions(
  predicate: (
    action: UnknownAction,
    state: RootState,
    previousState: RootState,
  ) => boolean,
  effect: () => void,
): BackgroundTask {
  return dispatch =>
    (dispatch as AppDispatch)(
      addListener.withTypes<RootState, AppDispatch>()({ predicate, effect }),
    );
}
