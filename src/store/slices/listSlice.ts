import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListScope } from '../../domain/listScope';
import { recordsChanged } from './librarySlice';

interface ListState {
  query: string;
  scope: ListScope;
  /** Null outside bulk mode. */
  checkedIds: string[] | null;
}

const initialState: ListState = {
  query: '',
  scope: { kind: 'all' },
  checkedIds: null,
};

const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    queryChanged(state, { payload }: PayloadAction<string>) {
      state.query = payload;
    },
    scopeChanged(state, { payload }: PayloadAction<ListScope>) {
      state.scope = payload;
    },
    /** Shows exactly the licenses of a scope: no query and no bulk mode. */
    listReset: (_state, { payload }: PayloadAction<ListScope>) => ({
      ...initialState,
      scope: payload,
    }),
    checkedIdsChanged(state, { payload }: PayloadAction<string[] | null>) {
      state.checkedIds = payload;
    },
    /** Enters bulk mode if needed. */
    licenseToggled(state, { payload: id }: PayloadAction<string>) {
      const checkedIds = state.checkedIds ?? [];
      state.checkedIds = checkedIds.includes(id)
        ? checkedIds.filter(checkedId => checkedId !== id)
        : [...checkedIds, id];
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsChanged, (state, { payload }) => {
      const categoryId =
        state.scope.kind === 'category' ? state.scope.categoryId : null;
      const isScopeDeleted = payload.changes.some(
        change => change.id === categoryId && change.payload === null,
      );
      if (isScopeDeleted) {
        state.scope = initialState.scope;
      }
    }),
});

export const {
  checkedIdsChanged,
  licenseToggled,
  listReset,
  queryChanged,
  scopeChanged,
} = listSlice.actions;
export const listReducer = listSlice.reducer;
