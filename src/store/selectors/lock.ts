import type { RootState } from '../store';

export const selectIsLocked = (_state: RootState): boolean => false;
