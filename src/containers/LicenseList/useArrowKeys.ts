import type { License } from '../../domain/license';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMenuCommand } from '../../hooks/useMenuCommand';

interface ArrowKeyOptions {
  licenses: readonly License[];
  selectedLicenseId: string | undefined;
  isEnabled: boolean;
}

/** Moves the selection through the visible rows. */
export function useArrowKeys({
  licenses,
  selectedLicenseId,
  isEnabled,
}: ArrowKeyOptions): void {
  const { openRoute } = useAppNavigation();

  function moveSelection(offset: number) {
    const selectedIndex = licenses.findIndex(
      ({ id }) => id === selectedLicenseId,
    );
    const index = selectedIndex === -1 ? 0 : selectedIndex + offset;
    const license = licenses[index];
    if (license) {
      openRoute('Detail', { licenseId: license.id });
    }
  }

  useMenuCommand('selectPrevious', () => moveSelection(-1), isEnabled);
  useMenuCommand('selectNext', () => moveSelection(1), isEnabled);
}
