import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import { historyReducer } from './slices/historySlice';
import { libraryReducer } from './slices/librarySlice';
import { listReducer } from './slices/listSlice';
import { lockReducer } from './slices/lockSlice';
import { remindersReducer } from './slices/remindersSlice';
import { sessionReducer } from './slices/sessionSlice';
import { settingsReducer } from './slices/settingsSlice';
import { syncReducer } from './slices/syncSlice';

const rootReducer = combineReducers({
  history: historyReducer,
  library: libraryReducer,
  list: listReducer,
  lock: lockReducer,
  reminders: remindersReducer,
  session: sessionReducer,
  settings: settingsReducer,
  sync: syncReducer,
});

export function createAppStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: services }).middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createAppStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
