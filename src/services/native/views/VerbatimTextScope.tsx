import { requireNativeView } from 'expo';
import type { NativeViews } from '../../NativeViews';

/** Lays out as a View without a style. */
export const VerbatimTextScope: NativeViews['VerbatimTextScope'] =
  requireNativeView('VerbatimText');
