import { useAppNavigation } from '../hooks/useAppNavigation';
import { useMenuCommand } from '../hooks/useMenuCommand';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsLockEnabled } from '../store/selectors/lock';
import { lockApp } from '../store/thunks/lock';

/** Registers the menu commands that apply on every screen. */
export function useAppCommands(): void {
  const dispatch = useAppDispatch();
  const { openRoute } = useAppNavigation();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);

  useMenuCommand('newLicense', () => openRoute('Editor'));
  useMenuCommand('import', () => openRoute('ImportExport'));
  useMenuCommand('export', () => openRoute('ImportExport'));
  useMenuCommand('settings', () => openRoute('Settings'));
  useMenuCommand('lock', () => dispatch(lockApp()), isLockEnabled);
}
