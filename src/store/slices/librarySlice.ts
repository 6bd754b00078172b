import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type {
  Library,
  RecordChange,
  RecordPayloads,
  RecordType,
} from '../../domain/records';

export interface RecordsChangedPayload {
  changes: readonly RecordChange[];
  origin: 'local' | 'remote';
}

const initialState: Library = { license: [], category: [], licenseAccess: [] };

/** Immer skips a frozen array, and would otherwise traverse every payload. */
function freezeArray<Item>(items: Item[]): Item[] {
  return Object.freeze(items) as Item[];
}

function applyChanges<Type extends RecordType>(
  type: Type,
  payloads: RecordPayloads[Type][],
  allChanges: readonly RecordChange[],
): RecordPayloads[Type][] {
  const changes = allChanges.filter(change => change.type === type);
  if (changes.length === 0) {
    return payloads;
  }
  const changedIds = new Set(changes.map(change => change.id));
  const newPayloads = changes
    .map(change => change.payload as RecordPayloads[Type] | null)
    .filter(payload => payload !== null);
  return freezeArray(
    payloads.filter(({ id }) => !changedIds.has(id)).concat(newPayloads),
  );
}

const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded: (_state, { payload }: PayloadAction<Library>) => ({
      license: freezeArray(payload.license),
      category: freezeArray(payload.category),
      licenseAccess: freezeArray(payload.licenseAccess),
    }),
    /** Dispatched after each commit. A record appears at most once. */
    recordsChanged(state, action: PayloadAction<RecordsChangedPayload>) {
      const { license, category, licenseAccess } = original(state) as Library;
      const { changes } = action.payload;
      return {
        license: applyChanges('license', license, changes),
        category: applyChanges('category', category, changes),
        licenseAccess: applyChanges('licenseAccess', licenseAccess, changes),
      };
    },
  },
});

export const { libraryLoaded, recordsChanged } = librarySlice.actions;
export const libraryReducer = librarySlice.reducer;
