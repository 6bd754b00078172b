import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { License } from '../../domain/license';

interface SelectionScrollOptions {
  licenses: readonly License[];
  selectedLicenseId: string | undefined;
  listRef: RefObject<FlashListRef<License> | null>;
  /** FlashList cannot report its visible rows before `onLoad`. */
  isLoaded: boolean;
}

/** Scrolls to a newly selected row, unless it is already visible. */
export function useSelectionScroll({
  licenses,
  selectedLicenseId,
  listRef,
  isLoaded,
}: SelectionScrollOptions): void {
  const handledLicenseId = useRef<string>(undefined);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || handledLicenseId.current === selectedLicenseId) {
      return;
    }
    handledLicenseId.current = selectedLicenseId;
    const index = licenses.findIndex(({ id }) => id === selectedLicenseId);
    // The first and the last visible row may be cut off.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index !== -1 && (index <= startIndex || index >= endIndex)) {
      list.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }, [isLoaded, licenses, listRef, selectedLicenseId]);
}
